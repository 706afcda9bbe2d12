import {
  CLOSURE_TITLE,
  listShownTitles,
  listVisibleTitles,
  publishReport,
  sendHeartbeat,
} from '../../test/alertActions';
import { CLOSURE, failWrites } from '../../test/alertContext';
import { buildBeach, buildReport } from '../../test/builders';
import { SLOW_REPLY_MS } from '../../test/fakeServer/FakeServer';
import {
  restartStores,
  runTimers,
  startAsFollower,
  startStores,
} from '../../test/startStores';
import { MAX_RETRY_DELAY_MS } from '../services/RetryTimer';

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('regression case 12: two registrations and three publications notify once', async () => {
  const stores = await restartStores(await startAsFollower());

  await publishReport(stores, CLOSURE);
  await publishReport(stores, CLOSURE);
  await publishReport(stores, {
    ...CLOSURE,
    expiresAt: '2027-01-16T18:00:00+11:00',
  });
  await sendHeartbeat(stores);
  await restartStores(stores);

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('regression case 12: a minor report notifies only once it is raised to major', async () => {
  const stores = await startAsFollower();
  await publishReport(stores, buildReport());
  expect(listShownTitles(stores)).toEqual([]);

  await publishReport(stores, buildReport({ severity: 'major' }));

  expect(listShownTitles(stores)).toEqual([
    'Major hazard: rip current at Bondi Beach',
  ]);
});

test('regression case 12: a report that has already expired does not notify', async () => {
  const stores = await startAsFollower();

  await publishReport(stores, {
    ...CLOSURE,
    expiresAt: '2027-01-16T09:59:00+11:00',
  });

  expect(listShownTitles(stores)).toEqual([]);
});

test('an escalation to a closure notifies again, in place of the first notification', async () => {
  const stores = await startAsFollower();

  await publishReport(
    stores,
    buildReport({ severity: 'major', type: 'algae' }),
  );
  await publishReport(stores, CLOSURE);
  await sendHeartbeat(stores);

  expect(listShownTitles(stores)).toEqual([
    'Major hazard at Bondi Beach',
    CLOSURE_TITLE,
  ]);
  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('a withdrawn report notifies again under a new key', async () => {
  const stores = await startAsFollower();
  await publishReport(stores, CLOSURE);
  await sendHeartbeat(stores);
  const [alert] = stores.saved.alerts.listedAlerts;
  stores.alertServer.lift(CLOSURE);

  stores.alertServer.openSockets[0].emit({
    type: 'alert',
    alert: { ...alert, key: 'new-key' },
  });
  await runTimers();

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE, CLOSURE_TITLE]);
  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('an alert updates the saved list although no screen shows it', async () => {
  const stores = await startAsFollower();

  await publishReport(stores, CLOSURE);
  await sendHeartbeat(stores);

  const [{ snapshot }] = stores.saved.statuses.rows;
  expect(snapshot.data.activeReports).toEqual([CLOSURE]);
});

test('lifting a report withdraws its notification', async () => {
  const stores = await startAsFollower();
  await publishReport(stores, CLOSURE);

  stores.alertServer.lift(CLOSURE);
  await runTimers();

  expect(listVisibleTitles(stores)).toEqual([]);
});

test('a heartbeat withdraws the notification of an expired report', async () => {
  const stores = await startAsFollower();
  await publishReport(stores, {
    ...CLOSURE,
    expiresAt: '2027-01-16T10:00:30+11:00',
  });
  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);

  await runTimers(30_000);
  await sendHeartbeat(stores);

  expect(listVisibleTitles(stores)).toEqual([]);
});

test('a device that was offline gets the alerts that are still active', async () => {
  const stores = await startAsFollower();
  const liftedReport = buildReport({ id: 'r2', severity: 'major' });
  stores.device.network.setConnected(false);
  await publishReport(stores, CLOSURE);
  await publishReport(stores, liftedReport);
  stores.alertServer.lift(liftedReport);

  stores.device.network.setConnected(true);
  await runTimers();

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('an alert arrives once although the response to the follow was lost', async () => {
  const stores = await startStores();
  stores.alertServer.dropsFollowResponses = true;
  await stores.saved.list.setFollowed(buildBeach(), true);
  await runTimers();

  await publishReport(stores, CLOSURE);
  stores.alertServer.dropsFollowResponses = false;
  await runTimers(MAX_RETRY_DELAY_MS);

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('a beach whose unfollow is still queued does not alert', async () => {
  const stores = await startAsFollower();
  await stores.saved.list.setFollowed(stores.server.beaches[1], true);
  await runTimers();
  stores.server.setMode('failing', /^\/follows/);
  await stores.saved.list.remove('bondi');

  await publishReport(stores, CLOSURE);
  await sendHeartbeat(stores);

  expect(listShownTitles(stores)).toEqual([]);
});

test('unfollowing withdraws an alert, and following again does not repeat it', async () => {
  const stores = await startAsFollower();
  await publishReport(stores, CLOSURE);

  for (const followed of [false, true]) {
    await stores.saved.list.setFollowed(buildBeach(), followed);
    await runTimers();
  }

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
  expect(listVisibleTitles(stores)).toEqual([]);
});

test('a slow response does not withdraw an alert that was published after it', async () => {
  const stores = await startAsFollower();
  stores.server.setMode('slow', /^\/alerts/);
  await sendHeartbeat(stores);

  await publishReport(stores, CLOSURE);
  await runTimers(SLOW_REPLY_MS);

  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('an alert does not wait for a check whose request hangs', async () => {
  const stores = await startAsFollower();
  stores.server.setMode('frozen', /^\/alerts/);
  await sendHeartbeat(stores);

  await publishReport(stores, CLOSURE);

  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('a slow response does not show an alert that was lifted after it', async () => {
  const stores = await startAsFollower();
  stores.alertServer.dropsEvents = true;
  await publishReport(stores, CLOSURE);
  stores.server.setMode('slow', /^\/alerts/);
  await sendHeartbeat(stores);

  stores.alertServer.dropsEvents = false;
  stores.alertServer.lift(CLOSURE);
  await runTimers(2 * SLOW_REPLY_MS);

  expect(listShownTitles(stores)).toEqual([]);
});

test('a late repeat of a major report does not replace its closure', async () => {
  const stores = await startAsFollower();
  const majorReport = buildReport({ severity: 'major' });
  await publishReport(stores, majorReport);
  await publishReport(stores, CLOSURE);

  await publishReport(stores, majorReport);

  expect(listVisibleTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('checks that are requested during a check share one request', async () => {
  const stores = await startAsFollower();
  stores.server.setMode('slow', /^\/alerts/);
  await sendHeartbeat(stores);
  stores.server.requests.length = 0;

  await sendHeartbeat(stores);
  await sendHeartbeat(stores);
  await runTimers(3 * SLOW_REPLY_MS);

  expect(stores.server.listRequestUrls(/^\/alerts/)).toHaveLength(1);
});

test('alerts resume in the foreground after the storage was locked at launch', async () => {
  const stores = await startAsFollower();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(stores.device.storage, 'getAllKeys')
    .mockRejectedValue(new Error('The database is locked'));
  await restartStores(stores);
  await publishReport(stores, CLOSURE);

  jest.restoreAllMocks();
  stores.device.lifecycle.leaveAndReturn();
  await runTimers();

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('an alert that was blocked shows once notifications are allowed again', async () => {
  const stores = await startAsFollower();
  stores.device.push.setPermission('denied');
  await publishReport(stores, CLOSURE);
  expect(listShownTitles(stores)).toEqual([]);

  stores.device.push.setPermission('granted');
  stores.device.lifecycle.leaveAndReturn();
  await runTimers();

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});

test('an alert does not repeat while the storage is full', async () => {
  const stores = await startAsFollower();
  failWrites(stores, /^alerts\//);

  await publishReport(stores, CLOSURE);
  await sendHeartbeat(stores);

  expect(listShownTitles(stores)).toEqual([CLOSURE_TITLE]);
});
