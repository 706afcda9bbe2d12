import { screen } from '@testing-library/react-native';
import {
  createAlertContext,
  followBeach,
  launchAsFollower,
  listRowLabels,
  setConnected,
} from '../../../../test/alertContext';
import {
  openBeach,
  openTab,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function launchAtBondi(context = createAlertContext()) {
  await renderApp(context);
  await openBeach();
  return context;
}

const queryButton = (name) => screen.queryByRole('button', { name });

test('acceptance check 8: with permission denied, the bell stays off and the Settings toast shows', async () => {
  const { device, alertServer } = await launchAtBondi();
  device.push.setPermission('denied');

  await pressControl('Follow');

  expect(queryButton('Follow')).toBeOnTheScreen();
  expect(alertServer.followedIds.size).toBe(0);
  expect(
    screen.getByText(/allow notifications .* in Settings/),
  ).toBeOnTheScreen();
  await pressControl('Settings');
  expect(device.externalApps.settingsOpenCount).toBe(1);
});

test('following a beach saves it', async () => {
  await launchAsFollower();

  await openBeach();

  expect(queryButton('Remove from Saved')).toBeOnTheScreen();
});

test('unfollowing a beach keeps it saved', async () => {
  const { alertServer } = await launchAsFollower();
  await openBeach();

  await pressControl('Unfollow');

  expect(alertServer.followedIds.size).toBe(0);
  expect(queryButton('Remove from Saved')).toBeOnTheScreen();
});

test('only the first follow explains that alerts can be late', async () => {
  const context = await launchAtBondi();
  await pressControl('Follow');
  expect(screen.getByText('Alerts can be late')).toBeOnTheScreen();

  await renderApp(context);
  await openBeach('Tamarama Beach');
  await pressControl('Follow');

  expect(screen.queryByText('Alerts can be late')).toBeNull();
  expect(screen.getByText('Following Tamarama Beach')).toBeOnTheScreen();
});

test('a follow made offline says that its alerts have not started', async () => {
  const context = await launchAsFollower();
  await setConnected(context, false);

  await followBeach('Tamarama Beach');
  await openTab('Saved');

  expect(screen.getByText(/Alerts start once you reconnect/)).toBeOnTheScreen();
  expect(
    screen.getByText(/^Alerts for Tamarama Beach start/),
  ).toBeOnTheScreen();
});

test('a follow beyond the limit is turned off with an explanation', async () => {
  const { alertServer } = await launchAsFollower();
  alertServer.followLimit = 1;

  await followBeach('Tamarama Beach');
  await openTab('Saved');

  expect(
    screen.getByText("Couldn't turn on alerts for Tamarama Beach"),
  ).toBeOnTheScreen();
  expect(listRowLabels()[1]).not.toContain('Following');
});
