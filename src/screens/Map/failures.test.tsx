import { screen } from '@testing-library/react-native';
import { PINS_PATH } from '../../../test/fakeServer/mapRoutes';
import {
  COTTESLOE_CAMERA,
  createMapContext,
  listPinIds,
  openMapTab,
  panTo,
  renderMap,
} from '../../../test/mapScreen';
import {
  advanceTime,
  applyChange,
  openBeach,
  pressControl,
  renderApp,
  setTime,
} from '../../../test/renderApp';
import { FAILURE_RETRY_INTERVAL_MS } from '../../hooks/useFailureRetry';

test.each(['failing', 'html', 'empty', 'truncated'] as const)(
  'a first load from a server in mode=%s can be retried',
  async (mode) => {
    const context = createMapContext();
    context.server.setMode(mode, PINS_PATH);
    await renderMap(context);
    expect(screen.getByText("Couldn't load beaches")).toBeOnTheScreen();
    context.server.setMode('ok');

    await pressControl('Retry');

    expect(listPinIds()).toEqual(['bondi', 'tamarama']);
  },
);

test('a failed load is retried without a press', async () => {
  const context = createMapContext();
  context.server.setMode('failing', PINS_PATH);
  await renderMap(context);
  context.server.setMode('ok');

  await advanceTime(FAILURE_RETRY_INTERVAL_MS);

  expect(listPinIds()).toEqual(['bondi', 'tamarama']);
});

test('a failed reload keeps the pins and gives their age', async () => {
  const { server } = await renderMap();
  server.setMode('failing', PINS_PATH);

  await panTo(COTTESLOE_CAMERA);

  expect(listPinIds()).toEqual(['bondi', 'tamarama']);
  expect(screen.getByText(/^Updated at 10:00 am/)).toBeOnTheScreen();
});

test('offline, the tab says so and lists the cached saved beaches', async () => {
  const context = createMapContext();
  await renderApp(context);
  await openBeach('Bondi Beach');
  await pressControl('Save');
  await applyChange(() => context.device.network.setConnected(false));
  await renderApp(context);

  await openMapTab();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByTestId('beach-row')).toHaveTextContent(/Bondi Beach/);
});

test('an unreachable server counts as offline', async () => {
  const { server } = await renderMap();
  server.setMode('unreachable');

  await panTo(COTTESLOE_CAMERA);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('offline, the last pins still open their cards and show their age', async () => {
  const { device } = await renderMap();
  await applyChange(() => device.network.setConnected(false));

  await pressControl('Bondi Beach pin');

  expect(screen.getByTestId('beach-row')).toHaveTextContent(/Bondi Beach/);
  expect(screen.getByText(/^Pins are from 10:00 am/)).toBeOnTheScreen();
});

test('offline, the pin card expires with the pins after 24 hours', async () => {
  const { device } = await renderMap();
  await applyChange(() => device.network.setConnected(false));
  await pressControl('Bondi Beach pin');

  await setTime('2027-01-17T10:01:00+11:00');

  expect(listPinIds()).toEqual([]);
  expect(screen.queryByTestId('beach-row')).toBeNull();
});

test('reconnecting loads the view that was chosen offline', async () => {
  const { device } = await renderMap();
  await applyChange(() => device.network.setConnected(false));
  await panTo(COTTESLOE_CAMERA);

  await applyChange(() => device.network.setConnected(true));

  expect(listPinIds()).toEqual(['cottesloe']);
  expect(screen.queryByText("You're offline")).toBeNull();
});
