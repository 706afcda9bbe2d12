import { createNetworkMonitor } from './createNetworkMonitor';

function collectNotifications(connectionStates) {
  const netInfo = {
    configure: jest.fn(),
    addEventListener: (listener) =>
      connectionStates.forEach((isConnected) => listener({ isConnected })),
  };
  const notifications = [];
  createNetworkMonitor(netInfo).subscribe((value) => notifications.push(value));
  return notifications;
}

test('reports the first state and then only changes', () => {
  expect(collectNotifications([true, true, false, false, true])).toEqual([
    true,
    false,
    true,
  ]);
});

test('treats an unknown state as connected', () => {
  expect(collectNotifications([null])).toEqual([true]);
});

test('disables the third-party reachability request', () => {
  const configure = jest.fn();
  createNetworkMonitor({ configure });
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});
