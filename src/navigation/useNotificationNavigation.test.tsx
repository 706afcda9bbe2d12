import { screen } from '@testing-library/react-native';
import {
  applyServerChange,
  CLOSURE,
  launchAsFollower,
} from '../../test/alertContext';
import {
  applyChange,
  openBeach,
  pressControl,
  renderApp,
} from '../../test/renderApp';

const TAP = { beachId: 'bondi', reportId: CLOSURE.id };

function expectClosureOnHazardsTab() {
  expect(screen.getByRole('tab', { name: /^Hazards/ })).toBeSelected();
  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Beach closed/);
}

async function expectBackToReachNearby() {
  await pressControl('Back');
  expect(screen.getByRole('tab', { name: 'Nearby' })).toBeSelected();
}

async function launchFromTap() {
  const context = await launchAsFollower();
  screen.unmount();
  context.alertServer.publish(CLOSURE);
  context.device.push.tapNotification(TAP);
  await renderApp(context);
  return context;
}

test('acceptance check 7: a closure notifies a follower, and the tap opens Hazards with the red banner', async () => {
  const { device, alertServer } = await launchAsFollower();

  await applyServerChange(() => alertServer.publish(CLOSURE));
  const [notification] = device.push.visibleNotifications;
  await applyChange(() => device.push.tapNotification(notification));

  expect(notification.title).toBe('Bondi Beach is closed');
  expectClosureOnHazardsTab();
});

test('regression case 11: a tap before launch opens the beach once, from a fresh request', async () => {
  await launchFromTap();

  expectClosureOnHazardsTab();
  await expectBackToReachNearby();
});

test('regression case 11: the next ordinary launch opens Nearby', async () => {
  await renderApp(await launchFromTap());

  expect(screen.getByRole('tab', { name: 'Nearby' })).toBeSelected();
});

test('a tap from the background opens Hazards', async () => {
  const { device, alertServer } = await launchAsFollower();
  await applyChange(() => device.lifecycle.emit(false));
  alertServer.publish(CLOSURE);

  await applyChange(() => device.push.tapNotification(TAP));
  await applyChange(() => device.lifecycle.emit(true));

  expectClosureOnHazardsTab();
});

test('a tap for the open beach reloads it in place', async () => {
  const { device, server } = await launchAsFollower();
  await openBeach();
  server.beaches[0].activeReports = [CLOSURE];

  await applyChange(() => device.push.tapNotification(TAP));

  expectClosureOnHazardsTab();
  await expectBackToReachNearby();
});

test('a tap for another beach opens it above the current one', async () => {
  const { device } = await launchAsFollower();
  await openBeach('Tamarama Beach');

  await applyChange(() => device.push.tapNotification(TAP));
  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Overview' })).toBeSelected();
});
