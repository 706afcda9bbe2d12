import {
  CLOSURE_TITLE,
  listShownTitles,
  listVisibleTitles,
  publishReport,
  sendHeartbeat,
} from '../../test/alertActions';
import { CLOSURE, failWrites } from '../../test/alertContext';
import { SLOW_REPLY_MS } from '../../test/fakeServer/FakeServer';
import {
  runTimers,
  startAsFollower,
  startStores,
} from '../../test/startStores';
import { checkAlertsInBackground } from './checkAlertsInBackground';

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('background fetches do not repeat an alert while the storage is full', async () => {
  const stores = await startAsFollower();
  stores.stop();
  failWrites(stores, /^alerts\//);
  await publishReport(stores, CLOSURE);

  await checkAlertsInBackground(stores.services);
  await checkAlertsInBackground(stores.services);

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('a slow background fetch does not withdraw an alert that the app showed since', async () => {
  const stores = await startAsFollower();
  stores.server.setMode('slow', /^\/alerts/);
  void checkAlertsInBackground(stores.services);
  await runTimers();

  await publishReport(stores, CLOSURE);
  await runTimers(2 * SLOW_REPLY_MS);

  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('the app does not repeat an alert that the headless task showed', async () => {
  const stores = await startAsFollower();
  stores.stop();
  await publishReport(stores, CLOSURE);

  await checkAlertsInBackground(stores.services);
  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
  await startStores(stores);

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('a background fetch that overlaps the return to the app notifies once', async () => {
  const stores = await startAsFollower();
  stores.device.lifecycle.emit(false);
  await publishReport(stores, CLOSURE);
  stores.server.setMode('slow', /^\/alerts/);

  void checkAlertsInBackground(stores.services);
  stores.device.lifecycle.emit(true);
  await runTimers(5 * SLOW_REPLY_MS);

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test("a suspended request of the app's neither blocks nor undoes the background fetch", async () => {
  const stores = await startAsFollower();
  stores.server.setMode('slow', /^\/alerts/);
  await sendHeartbeat(stores);
  stores.device.lifecycle.emit(false);
  stores.server.setMode('ok');
  await publishReport(stores, CLOSURE);

  await checkAlertsInBackground(stores.services);
  await runTimers(SLOW_REPLY_MS);

  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('the background fetch alerts for a beach that was merged since the last launch', async () => {
  const stores = await startAsFollower();
  stores.stop();
  stores.alertServer.merge('bondi', 'tamarama');
  await publishReport(stores, { ...CLOSURE, beachId: 'tamarama' });

  await checkAlertsInBackground(stores.services);

  expect(listShownTitles(stores)).toEqual(['Tamarama Beach is closed']);
});

test('a device that follows nothing never sends its push ID', async () => {
  const { services, server, alertServer } = await startStores();

  await checkAlertsInBackground(services);

  expect(server.listRequestUrls(/^\/alerts/)).toEqual([]);
  expect(alertServer.openSockets[0].pushId).toBeNull();
});
