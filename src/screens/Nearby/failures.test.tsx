import { screen } from '@testing-library/react-native';
import { POSITIONS } from '../../../dev/fakes/positions';
import {
  advanceTime,
  applyChange,
  createTestContext,
  pressControl,
  pullToRefresh,
  renderApp,
} from '../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../api/ApiClient';
import { FAILURE_RETRY_INTERVAL_MS } from '../../hooks/useFailureRetry';
import { SERVER_PROBE_INTERVAL_MS } from '../../stores/RootStore';

async function renderWithServerMode(mode) {
  const context = createTestContext();
  context.server.setMode(mode);
  await renderApp(context);
  return context;
}

async function relaunchOffline(context, instant) {
  screen.unmount();
  jest.setSystemTime(Date.parse(instant));
  context.device.network.setConnected(false);
  await renderApp(context);
}

test('a slow reply shows a skeleton', async () => {
  await renderWithServerMode('slow');

  expect(screen.getByLabelText('Loading beaches')).toBeOnTheScreen();
});

test.each(['failing', 'empty', 'html', 'truncated'])(
  'a reply that is %s shows a failure that Retry clears',
  async (mode) => {
    const { server } = await renderWithServerMode(mode);
    expect(screen.getByText("Couldn't load beaches")).toBeOnTheScreen();

    server.setMode('ok');
    await pressControl('Retry');

    expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  },
);

test('a server that never answers counts as offline after the timeout', async () => {
  await renderWithServerMode('frozen');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('the list loads unaided when an unreachable server returns', async () => {
  const { server } = await renderWithServerMode('unreachable');

  server.setMode('ok');
  await advanceTime(SERVER_PROBE_INTERVAL_MS);

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
});

test('the list loads unaided when the server recovers from a 5xx', async () => {
  const { server } = await renderWithServerMode('failing');

  server.setMode('ok');
  await advanceTime(FAILURE_RETRY_INTERVAL_MS);

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
});

test('the list loads when the device reconnects', async () => {
  const context = createTestContext();
  context.device.network.setConnected(false);
  await renderApp(context);

  await applyChange(() => context.device.network.setConnected(true));

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
});

test('a failed refresh keeps the list', async () => {
  const { server } = await renderWithServerMode('ok');

  server.setMode('failing');
  await pullToRefresh();

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't refresh")).toBeOnTheScreen();
});

test('an offline launch shows the last list with its age and a current status', async () => {
  const context = await renderWithServerMode('ok');

  await relaunchOffline(context, '2027-01-17T07:00:00+11:00');

  expect(screen.getByText('Not patrolled')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'Updated at 10:00 am yesterday. Hazards and closures could not be checked.',
    ),
  ).toBeOnTheScreen();
});

test('a list that is over 24 hours old is not shown', async () => {
  const context = await renderWithServerMode('ok');

  await relaunchOffline(context, '2027-01-17T10:01:00+11:00');

  expect(screen.queryByTestId('beach-row')).toBeNull();
});

test('a cached list from far away does not claim that no beach is near', async () => {
  const context = await renderWithServerMode('ok');

  context.device.location.position = POSITIONS.Darwin;
  await relaunchOffline(context, '2027-01-16T18:00:00+11:00');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('No beaches within 100 km')).toBeNull();
});
