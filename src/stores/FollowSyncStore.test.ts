import { buildBeach, buildUnpatrolledBeach } from '../../test/builders';
import { SLOW_REPLY_MS } from '../../test/fakeServer/FakeServer';
import {
  restartStores,
  runTimers,
  startAsFollower,
  startStores,
} from '../../test/startStores';
import { MINUTE_MS } from '../domain/durations';
import { MAX_RETRY_DELAY_MS } from '../services/RetryTimer';
import { checkAlertsInBackground } from './checkAlertsInBackground';

const BONDI = buildBeach();
const FOLLOWS = /^\/follows/;

afterEach(() => jest.clearAllTimers());

test('an acknowledged follow leaves the queue', async () => {
  const { saved, alertServer } = await startAsFollower();

  expect([...alertServer.followedIds]).toEqual(['bondi']);
  expect(saved.list.queuedIds).toEqual([]);
  expect(saved.list.getBeach('bondi').lastSyncedFollow).toBe(true);
});

test('a follow made offline syncs on reconnection', async () => {
  const { saved, device, alertServer } = await startStores();
  device.network.setConnected(false);
  await saved.list.setFollowed(BONDI, true);
  await runTimers();
  expect(alertServer.followedIds.size).toBe(0);

  device.network.setConnected(true);
  await runTimers();

  expect([...alertServer.followedIds]).toEqual(['bondi']);
});

test('a beach removed offline is unregistered after a restart', async () => {
  const stores = await startAsFollower();
  stores.device.network.setConnected(false);
  await stores.saved.list.remove('bondi');
  await restartStores(stores);

  stores.device.network.setConnected(true);
  await runTimers();

  expect(stores.alertServer.followedIds.size).toBe(0);
});

test('a follow whose response was lost is sent again', async () => {
  const { saved, alertServer } = await startStores();
  alertServer.dropsFollowResponses = true;
  await saved.list.setFollowed(BONDI, true);
  await runTimers();
  expect(saved.list.queuedIds).toEqual(['bondi']);

  alertServer.dropsFollowResponses = false;
  await runTimers(MAX_RETRY_DELAY_MS);

  expect(saved.list.queuedIds).toEqual([]);
});

test('an unfollow reaches the server although the follow was never acknowledged', async () => {
  const { saved, alertServer } = await startStores();
  alertServer.dropsFollowResponses = true;
  await saved.list.setFollowed(BONDI, true);
  await runTimers();
  expect(alertServer.followedIds.size).toBe(1);

  await saved.list.setFollowed(BONDI, false);
  await runTimers(MAX_RETRY_DELAY_MS);

  expect(alertServer.followedIds.size).toBe(0);
});

test.each([2, 3, 10, 11])(
  '%i quick toggles end in the last choice',
  async (toggleCount) => {
    const { saved, server, alertServer } = await startStores();
    server.setMode('slow', FOLLOWS);

    for (let index = 0; index < toggleCount; index += 1) {
      void saved.list.setFollowed(BONDI, index % 2 === 0);
      await runTimers(index % 3 === 0 ? 700 : 0);
    }
    await runTimers(3 * SLOW_REPLY_MS);

    expect(alertServer.followedIds.has('bondi')).toBe(toggleCount % 2 === 1);
    expect(saved.list.queuedIds).toEqual([]);
  },
);

test('retries slow down while the server fails', async () => {
  const { saved, server } = await startStores();
  server.setMode('failing', FOLLOWS);

  await saved.list.setFollowed(BONDI, true);
  await runTimers(2 * MINUTE_MS);

  const requestCount = server.listRequestUrls(FOLLOWS).length;
  expect(requestCount).toBeGreaterThanOrEqual(8);
  expect(requestCount).toBeLessThanOrEqual(13);
});

test('follows are registered again at launch', async () => {
  const stores = await startAsFollower();
  stores.alertServer.followedIds.clear();

  await restartStores(stores);

  expect([...stores.alertServer.followedIds]).toEqual(['bondi']);
});

test('a follow of an unknown beach does not block the queue', async () => {
  const { saved, alertServer } = await startStores();

  void saved.list.setFollowed(buildBeach({ id: 'unknown' }), true);
  void saved.list.setFollowed(buildUnpatrolledBeach(), true);
  await runTimers();

  expect([...alertServer.followedIds]).toEqual(['tamarama']);
  expect(saved.list.isFollowed('unknown')).toBe(false);
  expect(saved.list.queuedIds).toEqual([]);
});

test('the background fetch sends a follow that was made offline', async () => {
  const { saved, device, services, alertServer, stop } = await startStores();
  device.network.setConnected(false);
  await saved.list.setFollowed(BONDI, true);
  stop();
  device.network.setConnected(true);

  await checkAlertsInBackground(services);

  expect([...alertServer.followedIds]).toEqual(['bondi']);
});
