import { screen, within } from '@testing-library/react-native';
import { POSITIONS } from '../../../dev/fakes/positions';
import {
  buildBeach,
  buildReport,
  buildSession,
  buildUnpatrolledBeach,
} from '../../../test/builders';
import {
  advanceTime,
  applyChange,
  createTestContext,
  openBeach,
  pressControl,
  pullToRefresh,
  renderApp,
  setTime,
} from '../../../test/renderApp';
import { PENDING_NOTICE_DELAY_MS } from '../../components/StaleDataNotice';
import {
  FIX_OVERDUE_MS,
  LOCATION_TIMEOUT_MS,
} from '../../stores/LocationStore';

const CLOSED_BEACH = buildBeach({
  activeReports: [buildReport({ type: 'closure' })],
});

async function renderNearby(beaches = [buildBeach()]) {
  const context = createTestContext(beaches);
  await renderApp(context);
  return context;
}

async function returnFromBackground({ device }, instant) {
  await applyChange(() => device.lifecycle.emit(false));
  jest.setSystemTime(Date.parse(instant));
  await applyChange(() => device.lifecycle.emit(true));
}

function disconnectNetwork({ device }) {
  return applyChange(() => device.network.setConnected(false));
}

describe('a slow fix', () => {
  test('does not delay the check for closures', async () => {
    const context = await renderNearby();
    context.server.beaches = [CLOSED_BEACH];
    context.device.location.setMode('noFix');

    await returnFromBackground(context, '2027-01-16T13:00:00+11:00');
    await advanceTime(FIX_OVERDUE_MS);

    expect(screen.getByTestId('beach-row')).toHaveTextContent(/Closed/);
  });

  test('marks the distances as old', async () => {
    const context = await renderNearby();
    context.device.location.setMode('noFix');

    await returnFromBackground(context, '2027-01-16T13:00:00+11:00');
    await advanceTime(FIX_OVERDUE_MS);

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  });

  test('at launch shows the last list without distances or a nearest beach', async () => {
    const context = await renderNearby();
    context.device.location.setMode('noFix');

    await renderApp(context);
    await advanceTime(FIX_OVERDUE_MS);

    expect(screen.getByTestId('beach-row')).not.toHaveTextContent(/km/);
    expect(screen.queryByTestId('nearest-patrol-card')).toBeNull();
  });
});

test('an offline launch with no fix shows the last list with its age', async () => {
  const context = await renderNearby();
  context.device.location.setMode('noFix');
  await disconnectNetwork(context);

  await renderApp(context);
  await advanceTime(LOCATION_TIMEOUT_MS);

  expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated at 10:00 am/)).toBeOnTheScreen();
});

test('an old list shows its age while the reply is slow', async () => {
  const context = await renderNearby();
  context.server.setMode('slow');

  await returnFromBackground(context, '2027-01-16T13:00:00+11:00');
  await advanceTime(PENDING_NOTICE_DELAY_MS);

  expect(screen.getByText(/^Updated at 10:00 am/)).toBeOnTheScreen();
});

describe('a closure that only Beach Detail has fetched', () => {
  async function fetchClosureThenDisconnect() {
    const context = await renderNearby();
    context.server.beaches = [CLOSED_BEACH];
    await openBeach();
    await disconnectNetwork(context);
    return context;
  }

  test('shows in the row', async () => {
    await fetchClosureThenDisconnect();

    await pressControl('Back');

    expect(screen.getByTestId('beach-row')).toHaveTextContent(/Closed/);
  });

  test('stops the beach from being recommended after a relaunch', async () => {
    const context = await fetchClosureThenDisconnect();

    await renderApp(context);

    expect(screen.getByTestId('beach-row')).toBeOnTheScreen();
    expect(screen.queryByTestId('nearest-patrol-card')).toBeNull();
  });
});

describe('offline, the nearest patrolled beach card', () => {
  test('moves to a nearer beach whose patrol has started', async () => {
    const patrolSessions = [
      buildSession({ start: '2027-01-16T11:00:00+11:00' }),
    ];
    const context = await renderNearby([
      buildBeach({ patrolSessions }),
      buildBeach({ id: 'cronulla', name: 'Cronulla Beach', lat: -34.05 }),
    ]);
    await disconnectNetwork(context);

    await setTime('2027-01-16T11:00:00+11:00');

    const card = within(screen.getByTestId('nearest-patrol-card'));
    expect(card.getByText('Bondi Beach')).toBeOnTheScreen();
  });

  test('claims nothing when every known patrol has ended', async () => {
    await disconnectNetwork(await renderNearby());

    await setTime('2027-01-16T17:00:00+11:00');

    expect(screen.queryByTestId('nearest-patrol-card')).toBeNull();
  });
});

describe('with "Patrolled only" on', () => {
  test('an unpatrolled coast does not read as having no beaches', async () => {
    const { device } = await renderNearby([
      buildBeach(),
      buildUnpatrolledBeach(POSITIONS.Darwin),
    ]);
    await pressControl('Patrolled only', 'switch');

    device.location.position = POSITIONS.Darwin;
    await pullToRefresh();

    expect(screen.getByText('Show all beaches')).toBeOnTheScreen();
  });

  test('a closure reaches the list that is cached', async () => {
    const context = await renderNearby();
    await pressControl('Patrolled only', 'switch');
    context.server.beaches = [CLOSED_BEACH];
    await pullToRefresh();
    await disconnectNetwork(context);

    await renderApp(context);

    expect(screen.getByTestId('beach-row')).toHaveTextContent(/Closed/);
  });
});
