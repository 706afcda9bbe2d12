import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildBeach, buildSession } from '../../../../test/builders';
import { getCard, renderConditions } from '../../../../test/conditionsActions';
import { ConditionsRecords } from '../../../../test/fakeServer/conditionsRecords';
import { serveConditions } from '../../../../test/fakeServer/conditionsRoutes';
import {
  openBeach,
  openTab,
  pressControl,
  setTime,
} from '../../../../test/renderApp';
import { renderSearch, typeQuery } from '../../../../test/searchActions';

const records = new ConditionsRecords();

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

async function openFromFuturePatrol(date) {
  const session = buildSession({
    start: `${date}T09:00:00+11:00`,
    end: `${date}T17:00:00+11:00`,
  });
  const { server } = await renderSearch([
    buildBeach({ patrolSessions: [session] }),
  ]);
  serveConditions(server);
  await pressControl('Future patrol', 'switch');
  await pressControl(/^Date/);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(`${date}T12:00:00`),
  );
  await typeQuery('bondi');
  await openBeach();
  await openTab('Conditions');
}

test("the Overview's card sums up the hour and opens the tab", async () => {
  await renderConditions({ tab: 'Overview' });

  await pressControl(
    'Conditions. 24° · swell 1.2 m · UV 9. 2 things to take care with today',
  );

  expect(screen.getByText('Take care today')).toBeOnTheScreen();
});

test("the Overview's card leaves out offshore swell at a sheltered beach", async () => {
  const beach = buildBeach({ isSheltered: true });
  await renderConditions({ beach, tab: 'Overview' });

  expect(screen.getByText('24° · UV 9')).toBeOnTheScreen();
});

test('the first card of a sheltered beach says that its swell is offshore', async () => {
  await renderConditions({ beach: buildBeach({ isSheltered: true }) });

  expect(
    getCard('current').getByText(/^Swell is the height offshore/),
  ).toBeOnTheScreen();
});

test('opening the tab and choosing a day adds no request to the two of the beach', async () => {
  const { server } = await renderConditions();

  await pressControl(/^Tomorrow/, 'radio');

  expect(server.listRequestUrls(/^\/beaches\/bondi/)).toHaveLength(2);
});

test('the first card shows the weather, swell, wind, water and UV of this hour', async () => {
  await renderConditions();

  const card = getCard('current');
  expect(card.getByText('24°')).toBeOnTheScreen();
  expect(card.getByText('Feels like 26° · 10% rain')).toBeOnTheScreen();
  expect(card.getByLabelText('Swell, 1.2 m, SE · 10 s')).toBeOnTheScreen();
  expect(card.getByLabelText('Wind, SE 12 km/h, onshore')).toBeOnTheScreen();
  expect(card.getByLabelText('Water, 22°, Mild')).toBeOnTheScreen();
  expect(card.getByLabelText('UV, 9, very high')).toBeOnTheScreen();
});

test('choosing a day changes the cautions and the charts', async () => {
  const forecast = records.buildForecast((hour, date) =>
    date === '2027-01-18' && hour === 14 ? { windSpeedMs: 15 } : {},
  );
  await renderConditions({ blocks: { forecast } });

  await pressControl(/^Mon 18 Jan/, 'radio');

  expect(screen.getByText('Take care on Monday')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Strong wind. 2 pm – 3 pm/)).toBeOnTheScreen();
  expect(getCard('Wind').getByText(/^Building to 54 km/)).toBeOnTheScreen();
});

test("today moves on at the beach's midnight", async () => {
  await renderConditions({ now: '2027-01-16T23:59:00+11:00' });

  await setTime('2027-01-17T00:00:00+11:00');

  expect(getSelectedDay()).toHaveTextContent(/^Today17/);
});

test('the tab starts on a Future patrol date inside the forecast', async () => {
  await openFromFuturePatrol('2027-01-22');

  expect(getSelectedDay()).toHaveTextContent(/^Fri22/);
  expect(screen.queryByText(/beyond the forecast/)).toBeNull();
});

test('the tab says when a Future patrol date is beyond the forecast', async () => {
  await openFromFuturePatrol('2027-01-23');

  expect(
    screen.getByText('Sat 23 Jan is beyond the forecast'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Check again from Sun 17 Jan/)).toBeOnTheScreen();
  expect(getSelectedDay()).toHaveTextContent(/^Today/);
});

test.each([
  [/^Around low tide/, 'If you are caught in a rip'],
  [/^Sun protection/, 'Protect your skin'],
])('the caution %s opens its guide article', async (name, heading) => {
  await renderConditions();

  await pressControl(name);

  expect(screen.getByText(heading)).toBeOnTheScreen();
});

test('with no cautions, the card still gives no all-clear', async () => {
  await renderConditions({ now: '2027-01-16T21:00:00+11:00' });

  expect(
    getCard('cautions').getByText(/^A forecast cannot show rips/),
  ).toBeOnTheScreen();
});

test("times carry the abbreviation of a zone that is not the device's", async () => {
  await renderConditions({
    beach: buildBeach({ timezone: 'Australia/Darwin' }),
  });

  expect(getCard('Tide').getByText('Today · ACST')).toBeOnTheScreen();
  expect(screen.getByText('9:30 am – 5:30 pm ACST')).toBeOnTheScreen();
  expect(getCard('tide-table').getByText('ACST')).toBeOnTheScreen();
});

test('a week with a 25-hour day has seven distinct dates', async () => {
  await renderConditions({ now: '2027-04-03T10:00:00+11:00' });

  const dates = screen
    .getAllByRole('radio')
    .map((day) => within(day).getByText(/^\d+$/).props.children);
  expect(dates).toEqual(['3', '4', '5', '6', '7', '8', '9']);
});

test('each credit appears once, and opens its link', async () => {
  const { device } = await renderConditions();

  await pressControl('Tides: Test gauges', 'link');

  expect(
    screen.getByText('Weather and swell: Test provider'),
  ).toBeOnTheScreen();
  expect(device.externalApps.openedUrls).toEqual(['https://tides.example/']);
});

test('a long credit expands to its full text', async () => {
  const credit = { text: 'A long licence. '.repeat(10), url: null };
  await renderConditions({ blocks: { tide: records.buildTide({ credit }) } });

  await pressControl('Show full credits');

  expect(
    screen.getByText(/A long licence/).props.numberOfLines,
  ).toBeUndefined();
});
