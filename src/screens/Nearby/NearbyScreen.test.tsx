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
  pressControl,
  renderApp,
  setTime,
} from '../../../test/renderApp';

function listRowNames() {
  return screen
    .queryAllByTestId('beach-row')
    .map((row) => row.props.accessibilityLabel.split('. ')[0]);
}

function getPatrolCard() {
  return within(screen.getByTestId('nearest-patrol-card'));
}

/** Unpatrolled beaches, each 111 m further south than the one before. */
function buildCoast(beachCount) {
  return Array.from({ length: beachCount }, (_, index) =>
    buildUnpatrolledBeach({
      id: `beach-${index}`,
      name: `Beach ${index}`,
      lat: -33.9 - index / 1000,
    }),
  );
}

test('acceptance check 1: up to 20 beaches appear in ascending distance, each with a patrol badge', async () => {
  const coast = buildCoast(25);
  await renderApp(createTestContext([...coast].reverse()));

  expect(listRowNames()).toEqual(coast.slice(0, 20).map(({ name }) => name));
  expect(screen.getAllByText('Not patrolled')).toHaveLength(20);
});

test('acceptance check 4: a 09:00 to 17:00 session reads "Patrolled now" at 10:00, with its provider', async () => {
  await renderApp(createTestContext());

  const row = within(screen.getByTestId('beach-row'));
  expect(row.getByText('Patrolled now')).toBeOnTheScreen();
  expect(row.getByText('Lifeguards to 5 pm')).toBeOnTheScreen();
});

test('the screen makes one request, with the position rounded to three decimals', async () => {
  const context = createTestContext();
  context.device.location.position = { lat: -33.88923, lng: 151.27361 };
  await renderApp(context);

  expect(
    context.server.listRequestUrls(/^\/beaches/).map((url) => url.search),
  ).toEqual(['?lat=-33.889&lng=151.274&patrolledOnly=false']);
});

test('a closed beach shows "Closed" beside its patrol badge', async () => {
  const activeReports = [buildReport({ type: 'closure' })];
  await renderApp(createTestContext([buildBeach({ activeReports })]));

  expect(screen.getByTestId('beach-row')).toHaveTextContent(
    /Closed.*Patrolled now/,
  );
});

test('a beach without a roster says that its times are not published', async () => {
  await renderApp(
    createTestContext([buildUnpatrolledBeach({ rosterEndDate: null })]),
  );

  expect(screen.getByText('Patrol times not published')).toBeOnTheScreen();
});

test("regression case 3: the badge changes at the beach's midnight, on a device in Perth", async () => {
  const patrolSessions = [
    buildSession({
      start: '2027-01-16T22:00:00Z',
      end: '2027-01-17T06:00:00Z',
    }),
  ];
  const context = createTestContext(
    [buildBeach({ patrolSessions })],
    '2027-01-16T07:00:00Z',
  );
  context.device.clock.utcOffsetMinutes = 480;
  await renderApp(context);
  expect(screen.getByText('Not patrolled')).toBeOnTheScreen();

  await setTime('2027-01-16T13:30:00Z');

  expect(screen.getByText('Patrolled later today')).toBeOnTheScreen();
  expect(screen.getByText('Lifeguards from 9 am AEDT')).toBeOnTheScreen();
  expect(context.server.listRequestUrls(/nearby/)).toHaveLength(1);
});

describe('the nearest patrolled beach card', () => {
  test('looks past the 20 rows', async () => {
    const distantBeach = buildBeach({ name: 'Cronulla Beach', lat: -34.05 });
    await renderApp(createTestContext([...buildCoast(20), distantBeach]));

    expect(listRowNames()).not.toContain('Cronulla Beach');
    expect(getPatrolCard().getByText('Cronulla Beach')).toBeOnTheScreen();
  });

  test('names the next patrol when none is on', async () => {
    await renderApp(
      createTestContext([buildBeach()], '2027-01-15T22:00:00+11:00'),
    );

    expect(
      getPatrolCard().getByText('0.4 km · Lifeguards from 9:00 am tomorrow'),
    ).toBeOnTheScreen();
  });

  test('says when no patrol is in range', async () => {
    await renderApp(createTestContext([buildUnpatrolledBeach()]));

    expect(getPatrolCard().getByText('None within 100 km')).toBeOnTheScreen();
  });

  test('moves to another beach when its patrol ends', async () => {
    const patrolSessions = [buildSession({ end: '2027-01-16T19:00:00+11:00' })];
    const distantBeach = buildBeach({
      id: 'cronulla',
      name: 'Cronulla Beach',
      lat: -34.05,
      patrolSessions,
    });
    await renderApp(
      createTestContext([buildBeach(), ...buildCoast(20), distantBeach]),
    );

    await setTime('2027-01-16T17:00:00+11:00');

    expect(getPatrolCard().getByText('Cronulla Beach')).toBeOnTheScreen();
  });

  test('hands the coordinates to the maps app', async () => {
    const context = createTestContext();
    await renderApp(context);

    await pressControl('Directions to Bondi Beach');

    expect(context.device.externalApps.openedUrls).toEqual([
      'https://maps.apple.com/?daddr=-33.8915,151.2767',
    ]);
  });
});

describe('"Patrolled only"', () => {
  test('finds patrolled beaches beyond the first 20', async () => {
    await renderApp(
      createTestContext([...buildCoast(20), buildBeach({ lat: -34.05 })]),
    );

    await pressControl('Patrolled only', 'switch');

    expect(listRowNames()).toEqual(['Bondi Beach']);
  });

  test('filters the last list when offline', async () => {
    const context = createTestContext([buildBeach(), buildUnpatrolledBeach()]);
    await renderApp(context);
    await applyChange(() => context.device.network.setConnected(false));

    await pressControl('Patrolled only', 'switch');

    expect(listRowNames()).toEqual(['Bondi Beach']);
  });

  test('offers every beach again when none is patrolled', async () => {
    await renderApp(createTestContext([buildUnpatrolledBeach()]));
    await pressControl('Patrolled only', 'switch');

    await pressControl('Show all beaches');

    expect(listRowNames()).toEqual(['Tamarama Beach']);
  });
});

test('inland, the screen says that no beach is in range and links to the map', async () => {
  const context = createTestContext();
  context.device.location.position = POSITIONS['Alice Springs'];
  await renderApp(context);
  expect(screen.getByText('No beaches within 100 km')).toBeOnTheScreen();

  await pressControl('Open the map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('nothing is requested while the app is in the background', async () => {
  const context = createTestContext();
  await renderApp(context);
  await applyChange(() => context.device.lifecycle.emit(false));
  const requestCount = context.server.requests.length;

  await advanceTime(3_600_000);

  expect(context.server.requests).toHaveLength(requestCount);
});
