import { screen } from '@testing-library/react-native';
import { buildBeach, buildUnpatrolledBeach } from '../../../test/builders';
import { SLOW_REPLY_MS } from '../../../test/fakeServer/FakeServer';
import {
  advanceTime,
  applyChange,
  openBeach,
  pressControl,
} from '../../../test/renderApp';
import { renderSearch, typeQuery } from '../../../test/searchActions';
import { FAILURE_RETRY_INTERVAL_MS } from '../../hooks/useFailureRetry';

test('acceptance check 3: one letter sends no request; two letters and a 300 ms pause show results', async () => {
  const { server } = await renderSearch();

  await typeQuery('b', 1000);
  await typeQuery('bo', 299);
  expect(server.listRequestUrls(/search/)).toEqual([]);

  await advanceTime(1);
  expect(screen.getByText('Bondi Beach')).toBeOnTheScreen();
});

test('continuous typing sends one request', async () => {
  const { server } = await renderSearch();

  await typeQuery('bo', 200);
  await typeQuery('bon', 200);
  await typeQuery('bond');

  expect(server.listRequestUrls(/search/).map((url) => url.search)).toEqual([
    '?query=bond',
  ]);
});

test('a slow earlier response never replaces a later one', async () => {
  const { server } = await renderSearch([
    buildBeach(),
    buildUnpatrolledBeach(),
  ]);
  server.setMode('slow');
  await typeQuery('bondi');
  server.setMode('ok');
  await typeQuery('tama');

  await advanceTime(SLOW_REPLY_MS);

  expect(screen.getByTestId('beach-row')).toHaveTextContent(/Tamarama Beach/);
});

test('no match shows the empty text', async () => {
  await renderSearch();

  await typeQuery('zzz');

  expect(
    screen.getByText('No beaches match. Try a nearby town.'),
  ).toBeOnTheScreen();
});

test('regression case 14: beaches with one name each show their area and state', async () => {
  await renderSearch([
    buildBeach({ id: 'a', name: 'Shelly Beach', area: 'Manly' }),
    buildBeach({
      id: 'b',
      name: 'Shelly Beach',
      area: 'Caloundra',
      state: 'QLD',
    }),
  ]);

  await typeQuery('shelly');

  expect(screen.getByText(/Manly, NSW/)).toBeOnTheScreen();
  expect(screen.getByText(/Caloundra, QLD/)).toBeOnTheScreen();
});

test("a place lists its beaches with their distance from the place's centre", async () => {
  await renderSearch();
  await typeQuery('syd');

  await pressControl(/Beaches near Sydney/);

  expect(screen.getByText('Within 25 km of Sydney')).toBeOnTheScreen();
  expect(screen.getByText('6.9 km · Bondi')).toBeOnTheScreen();
});

test('going back from a place restores the typed text', async () => {
  await renderSearch();
  await typeQuery('syd');
  await pressControl(/Beaches near Sydney/);

  await pressControl('Back to search');

  expect(screen.getByDisplayValue('syd')).toBeOnTheScreen();
});

test('a suggested region requests its beaches', async () => {
  const { server } = await renderSearch();

  await pressControl(/Beaches near Gold Coast/);

  expect(server.listRequestUrls(/places/)[0].pathname).toBe(
    '/places/gold-coast-qld/beaches',
  );
});

test("a failed search does not show an earlier search's results", async () => {
  const { server } = await renderSearch();
  await typeQuery('bondi');
  server.setMode('failing');

  await typeQuery('tama');

  expect(screen.getByText("Couldn't load results")).toBeOnTheScreen();
  expect(screen.queryByTestId('beach-row')).toBeNull();
});

test('a failed search is retried without a press', async () => {
  const { server } = await renderSearch();
  server.setMode('failing', /search/);
  await typeQuery('bondi');
  server.setMode('ok');

  await advanceTime(FAILURE_RETRY_INTERVAL_MS);

  expect(screen.getByTestId('beach-row')).toHaveTextContent(/Bondi Beach/);
});

test('offline, the screen says so and lists the saved beaches', async () => {
  const { device } = await renderSearch();
  await typeQuery('bondi');
  await openBeach();
  await pressControl(/^Save/);
  await pressControl('Back');
  await pressControl('Clear search');

  await applyChange(() => device.network.setConnected(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Bondi Beach')).toBeOnTheScreen();
});

test('a search that was typed offline runs on reconnection', async () => {
  const { device } = await renderSearch();
  await applyChange(() => device.network.setConnected(false));
  await typeQuery('bondi');

  await applyChange(() => device.network.setConnected(true));

  expect(screen.getByText('Bondi Beach')).toBeOnTheScreen();
});
