import { createAppLifecycle } from './createAppLifecycle';

function collectNotifications(currentState, nextStates) {
  const appState = {
    currentState,
    addEventListener: (_type, listener) => nextStates.forEach(listener),
  };
  const notifications = [];
  createAppLifecycle(appState).subscribe((value) => notifications.push(value));
  return notifications;
}

test('reports entering and leaving the background once each', () => {
  expect(
    collectNotifications('active', ['inactive', 'background', 'active']),
  ).toEqual([false, true]);
});

test('ignores a system prompt that covers the app', () => {
  expect(collectNotifications('active', ['inactive', 'active'])).toEqual([]);
});

test('reports a launch into the background, and the first opening', () => {
  expect(collectNotifications('background', ['active'])).toEqual([false, true]);
});

test('unsubscribing removes the AppState listener', () => {
  const remove = jest.fn();
  const appState = { addEventListener: () => ({ remove }) };
  const unsubscribe = createAppLifecycle(appState).subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
