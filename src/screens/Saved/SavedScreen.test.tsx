import { fireEvent, screen } from '@testing-library/react-native';
import {
  applyServerChange,
  CLOSURE,
  createAlertContext,
  failWrites,
  followBeach,
  getRow,
  launchAsFollower,
  listRowLabels,
  saveBeach,
  swipeRow,
} from '../../../test/alertContext';
import {
  advanceTime,
  applyChange,
  openBeach,
  openTab,
  pressControl,
  pullToRefresh,
  renderApp,
  setTime,
} from '../../../test/renderApp';
import { FAILURE_RETRY_INTERVAL_MS } from '../../hooks/useFailureRetry';

const EMPTY_TEXT = 'Tap the star on any beach to keep it here.';

async function launchWithBondiSaved() {
  const context = createAlertContext();
  await renderApp(context);
  await saveBeach();
  await openTab('Saved');
  return context;
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 6: a starred beach appears in Saved, and a swipe brings back the empty state', async () => {
  await launchWithBondiSaved();
  expect(getRow()).toBeOnTheScreen();

  await swipeRow();

  expect(listRowLabels()).toEqual([]);
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('marks the followed beaches, and counts them', async () => {
  await launchAsFollower();
  await saveBeach('Tamarama Beach');
  await openTab('Saved');

  expect(listRowLabels()).toEqual([
    expect.stringMatching(/^Bondi Beach.*Following$/),
    expect.not.stringContaining('Following'),
  ]);
  expect(screen.getByText('2 beaches · alerts on for 1')).toBeOnTheScreen();
});

test('the patrol status changes on the open screen', async () => {
  await launchWithBondiSaved();
  expect(getRow()).toHaveTextContent(/Patrolled now/);

  await setTime('2027-01-16T17:00:00+11:00');

  expect(getRow()).toHaveTextContent(/Not patrolled/);
});

test('a closure shows on the open screen', async () => {
  const { alertServer } = await launchWithBondiSaved();
  await advanceTime(500);

  await applyServerChange(() => alertServer.publish(CLOSURE));

  expect(getRow()).toHaveTextContent(/Closed/);
});

test('a closure whose reload failed shows once the server recovers', async () => {
  const { server, alertServer } = await launchAsFollower();
  await openTab('Saved');
  server.setMode('failing', /^\/beaches/);
  await applyServerChange(() => alertServer.publish(CLOSURE));

  server.setMode('ok');
  await advanceTime(FAILURE_RETRY_INTERVAL_MS);

  expect(listRowLabels()).toEqual([expect.stringMatching(/Closed/)]);
});

test('a launch with a cached list requests Nearby once', async () => {
  const context = await launchAsFollower();
  context.server.requests.length = 0;

  await renderApp(context);
  await advanceTime(1000);

  expect(context.server.listRequestUrls(/nearby/)).toHaveLength(1);
});

test('undo restores a beach to its position, and follows it again', async () => {
  const { alertServer } = await launchAsFollower();
  await followBeach('Tamarama Beach');
  await openTab('Saved');
  await swipeRow();
  expect([...alertServer.followedIds]).toEqual(['tamarama']);

  await pressControl('Undo');

  expect(listRowLabels()[0]).toMatch(/^Bondi Beach.*Following$/);
  expect(alertServer.followedIds).toContain('bondi');
});

test('a screen reader removes a beach with an action', async () => {
  await launchWithBondiSaved();
  const [{ name }] = getRow().props.accessibilityActions;

  fireEvent(getRow(), 'accessibilityAction', {
    nativeEvent: { actionName: name },
  });
  await advanceTime();

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a second tap on the star removes the beach', async () => {
  await launchWithBondiSaved();
  await openBeach();

  await pressControl('Remove from Saved');
  await pressControl('Back');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('shows when alerts were last checked', async () => {
  const { server } = await launchAsFollower();
  await openTab('Saved');
  server.setMode('failing');

  await setTime('2027-01-16T11:00:00+11:00');
  await pullToRefresh();

  expect(screen.getByText('Alerts last checked at 10:00 am')).toBeOnTheScreen();
});

test('says when notifications were later turned off, and links to Settings', async () => {
  const { device } = await launchAsFollower();
  await openTab('Saved');

  device.push.setPermission('denied');
  await applyChange(() => device.lifecycle.leaveAndReturn());
  await pressControl('Turn on in Settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(device.externalApps.settingsOpenCount).toBe(1);
});

test('a beach that the server no longer lists stays, and says so', async () => {
  const context = await launchAsFollower();
  context.server.beaches = [];

  await renderApp(context);
  await openTab('Saved');

  expect(listRowLabels()).toEqual([
    'Bondi Beach. Bondi, NSW. No longer listed. Following',
  ]);
});

test('a failed save is shown, and leaves the star off', async () => {
  const context = createAlertContext();
  await renderApp(context);
  await openBeach();
  failWrites(context, /^saved\//);

  await pressControl('Save');

  expect(screen.getByText("Couldn't save that change")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test.each([/^saved\//, /^followQueue\//])(
  'a removal that cannot write %s keeps the beach and its follow',
  async (keyPattern) => {
    const context = await launchAsFollower();
    await openTab('Saved');
    failWrites(context, keyPattern);

    await swipeRow();

    expect(screen.getByText("Couldn't save that change")).toBeOnTheScreen();
    expect(listRowLabels()).toEqual([expect.stringMatching(/Following$/)]);
    expect([...context.alertServer.followedIds]).toEqual(['bondi']);
  },
);

test('an unreadable entry loses no other', async () => {
  const context = await launchAsFollower();
  await saveBeach('Tamarama Beach');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await context.device.storage.setItem('saved/bondi', '{"version": 1, "val');

  await renderApp(context);
  await openTab('Saved');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Tamarama Beach/)]);
});

test('storage that cannot be read is not shown as an empty list', async () => {
  const context = await launchWithBondiSaved();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const getAllKeys = jest
    .spyOn(context.device.storage, 'getAllKeys')
    .mockRejectedValue(new Error('The database is locked'));
  await renderApp(context);
  await openTab('Saved');
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();

  getAllKeys.mockRestore();
  await pressControl('Retry');

  expect(getRow()).toBeOnTheScreen();
});
