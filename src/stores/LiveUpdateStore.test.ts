import { CLOSURE, createAlertContext } from '../../test/alertContext';
import {
  runTimers,
  startAsFollower,
  startStores,
} from '../../test/startStores';
import { MINUTE_MS } from '../domain/durations';
import { IDLE_TIMEOUT_MS } from '../services/EventConnection';
import { MAX_RETRY_DELAY_MS } from '../services/RetryTimer';

async function startWatching(beachIds = ['bondi']) {
  const stores = await startStores();
  const onChange = jest.fn();
  const stopWatching = stores.saved.liveUpdates.watch(beachIds, onChange);
  await runTimers();
  return { ...stores, onChange, stopWatching };
}

afterEach(() => jest.clearAllTimers());

test('a burst of changes causes one reload', async () => {
  const { alertServer, onChange } = await startWatching(['bondi', 'tamarama']);

  alertServer.publish(CLOSURE);
  alertServer.publish({ ...CLOSURE, id: 'r2', beachId: 'tamarama' });
  await runTimers();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a change to another beach causes no reload', async () => {
  const { saved, alertServer, onChange } = await startWatching();
  saved.liveUpdates.watch(['tamarama'], () => {});
  await runTimers();

  alertServer.publish({ ...CLOSURE, beachId: 'tamarama' });
  await runTimers();

  expect(onChange).not.toHaveBeenCalled();
});

test('the server learns that a beach is no longer watched', async () => {
  const { alertServer, stopWatching } = await startWatching();

  stopWatching();
  await runTimers();

  expect(alertServer.openSockets[0].beachIds).toEqual([]);
});

test('watches no more beaches than the server accepts', async () => {
  const beachIds = Array.from({ length: 501 }, (_, index) => `beach-${index}`);

  const { alertServer } = await startWatching(beachIds);

  expect(alertServer.openSockets[0].beachIds).toHaveLength(500);
});

test('after a lost socket, it reconnects and reloads what is watched', async () => {
  const { alertServer, onChange } = await startWatching();

  alertServer.openSockets[0].close();
  await runTimers(2000);

  expect(alertServer.openSockets[0].beachIds).toEqual(['bondi']);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a socket with no heartbeat is replaced', async () => {
  const { alertServer } = await startStores();

  await runTimers(IDLE_TIMEOUT_MS + 2000);

  expect(alertServer.sockets.map(({ isOpen }) => isOpen)).toEqual([
    false,
    true,
  ]);
});

test('reconnection slows down while the server refuses', async () => {
  const context = createAlertContext();
  context.alertServer.refusesSockets = true;

  await startStores(context);
  await runTimers(2 * MINUTE_MS);

  expect(context.alertServer.sockets.length).toBeGreaterThanOrEqual(8);
  expect(context.alertServer.sockets.length).toBeLessThanOrEqual(13);
});

test('alerts arrive on a network that blocks sockets', async () => {
  const { alertServer, device } = await startAsFollower();
  alertServer.refusesSockets = true;
  alertServer.openSockets[0].close();
  await runTimers(MINUTE_MS);

  alertServer.publish(CLOSURE);
  await runTimers(MAX_RETRY_DELAY_MS + 500);

  expect(device.push.shownNotifications).toHaveLength(1);
});

test('the background has no socket and no timers', async () => {
  const { alertServer, device } = await startAsFollower();

  device.lifecycle.emit(false);
  await runTimers();

  expect(alertServer.openSockets).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test.each(['{"type": "newFeature"}', '{"type": "alert"}', '<html>'])(
  'the message %s is ignored',
  async (text) => {
    const { alertServer, device } = await startAsFollower();

    alertServer.openSockets[0].listeners.onMessage(text);
    alertServer.publish(CLOSURE);
    await runTimers();

    expect(alertServer.sockets).toHaveLength(1);
    expect(device.push.shownNotifications).toHaveLength(1);
  },
);

test('a change that preceded the watch causes a reload', async () => {
  const { saved, alertServer } = await startStores();
  const onChange = jest.fn();
  alertServer.publish(CLOSURE);

  saved.liveUpdates.watch(['bondi'], onChange);
  await runTimers();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a return from the background adds no reload to that of the screen', async () => {
  const { device, onChange } = await startWatching();

  device.lifecycle.leaveAndReturn();
  await runTimers();

  expect(onChange).not.toHaveBeenCalled();
});

test('a change while the socket is connecting causes a reload', async () => {
  const { device, alertServer, onChange } = await startWatching();

  device.lifecycle.leaveAndReturn();
  alertServer.publish(CLOSURE);
  await runTimers();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a first socket that needed a retry reloads what is watched', async () => {
  const { device, alertServer, onChange } = await startWatching();
  alertServer.refusesSockets = true;
  device.lifecycle.leaveAndReturn();

  alertServer.refusesSockets = false;
  await runTimers(2000);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a catch-up on an established socket reloads what is watched', async () => {
  const { alertServer, onChange } = await startWatching();

  alertServer.openSockets[0].emit({ type: 'catchUp' });
  await runTimers();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a closure and its lifting that only heartbeats find cause one reload each', async () => {
  const { saved, alertServer } = await startAsFollower();
  const onChange = jest.fn();
  saved.liveUpdates.watch(['bondi'], onChange);
  alertServer.dropsEvents = true;
  const reloadCounts = [];

  for (const action of ['publish', 'publish', 'lift']) {
    alertServer[action](CLOSURE);
    alertServer.openSockets[0].emit({ type: 'heartbeat' });
    await runTimers();
    reloadCounts.push(onChange.mock.calls.length);
  }

  expect(reloadCounts).toEqual([1, 1, 2]);
});
