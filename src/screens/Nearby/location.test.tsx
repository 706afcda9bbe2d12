import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  applyChange,
  createTestContext,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { LOCATION_TIMEOUT_MS } from '../../stores/LocationStore';

const DENIED_TEXT = 'Location is off. Search for a place instead';

async function renderWithLocationMode(mode) {
  const context = createTestContext();
  context.device.location.setMode(mode);
  await renderApp(context);
  return context;
}

test('acceptance check 2: denying location shows the message with Search and Settings buttons', async () => {
  await renderWithLocationMode('denied');

  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('the Settings button opens the system settings', async () => {
  const { device } = await renderWithLocationMode('denied');

  await pressControl('Settings');

  expect(device.externalApps.settingsOpenCount).toBe(1);
});

test('the Search button opens the Search tab', async () => {
  await renderWithLocationMode('denied');

  await pressControl('Search');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

test('the list appears on return from Settings, without another prompt', async () => {
  const { device } = await renderWithLocationMode('denied');

  device.location.setMode('granted');
  await applyChange(() => device.lifecycle.leaveAndReturn());

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  expect(device.location.promptCount).toBe(1);
});

test('the list goes when permission is withdrawn', async () => {
  const { device } = await renderWithLocationMode('granted');

  device.location.setMode('denied');
  await applyChange(() => device.lifecycle.leaveAndReturn());

  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
});

test('a permission request that fails still leads to a fix', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const context = createTestContext();
  context.device.location.requestPermission = () =>
    Promise.reject(new Error('No activity is attached'));

  await renderApp(context);

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  warn.mockRestore();
});

test('an unanswered prompt never times out', async () => {
  await renderWithLocationMode('unanswered');

  await advanceTime(2 * LOCATION_TIMEOUT_MS);

  expect(
    screen.getByText('Find the nearest patrolled beach'),
  ).toBeOnTheScreen();
});

test('regression case 10a: a 6,000 m fix shows the list with "Approximate location"', async () => {
  await renderWithLocationMode('approximate');

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  expect(screen.getByText('Approximate location')).toBeOnTheScreen();
});

test('regression case 10b: a 5,000 m fix shows the list with no note', async () => {
  const context = createTestContext();
  context.device.location.accuracyM = 5000;
  await renderApp(context);

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  expect(screen.queryByText('Approximate location')).toBeNull();
});

test('regression case 10c: no fix in time offers Retry and Search, not "Location is off"', async () => {
  await renderWithLocationMode('noFix');

  await advanceTime(LOCATION_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

test('a later timeout keeps the list and says that the position is old', async () => {
  const { device } = await renderWithLocationMode('granted');

  device.location.setMode('noFix');
  await applyChange(() => device.lifecycle.leaveAndReturn());
  await advanceTime(LOCATION_TIMEOUT_MS);

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't update your location")).toBeOnTheScreen();
});
