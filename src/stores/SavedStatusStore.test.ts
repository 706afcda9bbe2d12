import { CLOSURE, createAlertContext } from '../../test/alertContext';
import { buildBeach, NOW_MS } from '../../test/builders';
import {
  restartStores,
  runTimers,
  startAsFollower,
  startStores,
} from '../../test/startStores';
import { PREFETCH_AGE_MS } from './SavedBeachPrefetcher';

const DETAIL_PATH = /^\/beaches\/[^/]+$/;

/** Saves `beachCount` beaches offline, so that none has been fetched. */
async function startWithSavedBeaches(beachCount) {
  const beaches = Array.from({ length: beachCount }, (_, index) =>
    buildBeach({ id: `beach-${index}` }),
  );
  const stores = await startStores(createAlertContext(beaches));
  stores.device.network.setConnected(false);
  await Promise.all(beaches.map((beach) => stores.saved.list.save(beach)));
  return stores;
}

async function reconnectNetwork({ device }) {
  device.network.setConnected(true);
  await runTimers();
}

afterEach(() => jest.clearAllTimers());

test('loads more saved beaches than one request takes', async () => {
  const stores = await startWithSavedBeaches(201);
  stores.server.setMode('failing', DETAIL_PATH);

  await reconnectNetwork(stores);

  const { rows } = stores.saved.statuses;
  expect(rows.filter(({ snapshot }) => snapshot !== null)).toHaveLength(201);
  expect(stores.server.listRequestUrls(/^\/beaches$/)).toHaveLength(3);
});

test('a merged beach takes its new id and name, and stays followed', async () => {
  const stores = await startAsFollower();
  stores.alertServer.merge('bondi', 'tamarama');

  const { saved, alertServer } = await restartStores(stores);

  expect(saved.list.beaches).toMatchObject([
    { beachId: 'tamarama', name: 'Tamarama Beach', followed: true },
  ]);
  expect([...alertServer.followedIds]).toEqual(['tamarama']);
});

test('two saved beaches that were merged become one, which keeps the follow', async () => {
  const stores = await startAsFollower();
  await stores.saved.list.save(stores.server.beaches[1]);
  stores.alertServer.merge('tamarama', 'bondi');

  const { saved } = await restartStores(stores);

  expect(saved.list.beaches).toMatchObject([
    { beachId: 'bondi', followed: true },
  ]);
});

test('a follow that was queued under a merged id still reaches the server', async () => {
  const { saved, server, alertServer } = await startStores();
  server.setMode('failing', /^\/follows/);
  alertServer.merge('bondi', 'tamarama');
  await saved.list.setFollowed(buildBeach(), true);
  await runTimers();

  server.setMode('ok');
  await runTimers(30_000);

  expect([...alertServer.followedIds]).toEqual(['tamarama']);
});

test('a cached detail does not hide a closure after the clock has moved back', async () => {
  const { saved, alertServer } = await startAsFollower();
  jest.setSystemTime(NOW_MS - 60_000);
  alertServer.publish(CLOSURE);

  await saved.statuses.load();

  expect(saved.statuses.rows[0].snapshot.data.activeReports).toEqual([CLOSURE]);
});

test('caches the detail and conditions of every saved beach', async () => {
  const stores = await startWithSavedBeaches(3);

  await reconnectNetwork(stores);

  expect(stores.server.listRequestUrls(DETAIL_PATH)).toHaveLength(3);
  expect(stores.server.listRequestUrls(/conditions$/)).toHaveLength(3);
});

test.each(['slow', 'failing'])(
  'caches one beach at a time from a %s server',
  async (mode) => {
    const stores = await startWithSavedBeaches(3);
    stores.server.setMode(mode, DETAIL_PATH);

    await reconnectNetwork(stores);

    expect(stores.server.listRequestUrls(DETAIL_PATH)).toHaveLength(1);
  },
);

test('caches a beach again only once its copy is six hours old', async () => {
  const stores = await startWithSavedBeaches(1);
  await reconnectNetwork(stores);
  const restartedStores = await restartStores(stores);
  expect(stores.server.listRequestUrls(DETAIL_PATH)).toHaveLength(1);

  jest.setSystemTime(NOW_MS + PREFETCH_AGE_MS + 1000);
  await restartStores(restartedStores);

  expect(stores.server.listRequestUrls(DETAIL_PATH)).toHaveLength(2);
});
