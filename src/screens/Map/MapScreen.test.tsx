import { screen } from '@testing-library/react-native';
import {
  buildBeach,
  buildReport,
  buildSession,
  buildUnpatrolledBeach,
} from '../../../test/builders';
import { FakeAlertServer } from '../../../test/fakeServer/alertRoutes';
import {
  COTTESLOE_CAMERA,
  createMapContext,
  getMapProps,
  listPinIds,
  panTo,
  renderMap,
} from '../../../test/mapScreen';
import {
  advanceTime,
  applyChange,
  openBeach,
  openTab,
  pressControl,
  renderApp,
  setTime,
} from '../../../test/renderApp';

const CLOSURE = buildReport({ type: 'closure', severity: 'major' });

describe('pins', () => {
  test.each([
    ['now', {}],
    [
      'laterToday',
      {
        patrolSessions: [buildSession({ start: '2027-01-16T11:00:00+11:00' })],
      },
    ],
    ['none', { patrolSessions: [] }],
    ['closed', { activeReports: [CLOSURE] }],
  ])('a pin has kind=%s', async (kind, overrides) => {
    await renderMap(createMapContext([buildBeach(overrides)]));

    expect(getMapProps().pins).toMatchObject([{ id: 'bondi', kind }]);
  });

  test('a major hazard marks a patrolled pin', async () => {
    const activeReports = [buildReport({ type: 'shark', severity: 'major' })];
    await renderMap(createMapContext([buildBeach({ activeReports })]));

    expect(getMapProps().pins).toMatchObject([{ kind: 'now', hasAlert: true }]);
  });

  test('a pin changes when its patrol ends', async () => {
    await renderMap(createMapContext([buildBeach()]));

    await setTime('2027-01-16T17:00:00+11:00');

    expect(getMapProps().pins[0].kind).toBe('none');
  });

  test('a clock tick that changes no status does not redraw', async () => {
    await renderMap();
    const { pins } = getMapProps();

    await setTime('2027-01-16T10:01:00+11:00');

    expect(getMapProps().pins).toBe(pins);
  });

  test('a published closure turns the pin red without a gesture', async () => {
    const context = createMapContext([buildBeach()]);
    const alertServer = new FakeAlertServer(context.server);
    await renderMap(context);
    await advanceTime(2000);

    await applyChange(() => alertServer.publish(CLOSURE));
    await advanceTime(5000);

    expect(getMapProps().pins[0].kind).toBe('closed');
  });

  test('more than 200 matches are labelled as partial', async () => {
    const beaches = Array.from({ length: 230 }, (_, index) =>
      buildBeach({ id: `beach-${index}` }),
    );
    await renderMap(createMapContext(beaches));

    expect(screen.getByText('Showing 200 of 230')).toBeOnTheScreen();
  });
});

describe('the pin card', () => {
  test('shows the name, patrol status and rating', async () => {
    await renderMap();

    await pressControl('Bondi Beach pin');

    expect(screen.getByTestId('beach-row')).toHaveTextContent(
      /Bondi Beach.*0\.4 km.*Patrolled now.*High/,
    );
  });

  test('opens Beach Detail', async () => {
    await renderMap();
    await pressControl('Bondi Beach pin');

    await openBeach('Bondi Beach');

    expect(screen.getByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
  });

  test('gives way to the legend after a press on the map', async () => {
    await renderMap();
    await pressControl('Bondi Beach pin');

    await applyChange(getMapProps().onBackgroundPress);

    expect(screen.queryByTestId('beach-row')).toBeNull();
    expect(screen.getByLabelText(/^Legend: /)).toBeOnTheScreen();
  });

  test('does not rule out patrols beyond the 24 hours of a pin', async () => {
    await renderMap();

    await pressControl('Tamarama Beach pin');

    expect(screen.getByText('None for the rest of today')).toBeOnTheScreen();
  });

  test('survives a reload that leaves its beach out', async () => {
    await renderMap();
    await pressControl('Bondi Beach pin');

    await panTo(COTTESLOE_CAMERA);

    expect(screen.getByTestId('beach-row')).toHaveTextContent(/Bondi Beach/);
    expect(listPinIds()).toEqual(['cottesloe', 'bondi']);
  });

  test.each([
    ['in view', { lat: -33.89, lng: 151.27, zoom: 11 }],
    ['out of view', COTTESLOE_CAMERA],
  ])('learns of a closure while its beach is %s', async (_name, camera) => {
    const { server } = await renderMap();
    await pressControl('Bondi Beach pin');
    server.beaches[0] = buildBeach({ activeReports: [CLOSURE] });

    await panTo(camera);

    expect(screen.getByTestId('beach-row')).toHaveTextContent(/Closed/);
  });
});

describe('the list', () => {
  test('has the beaches in view, closest first', async () => {
    await renderMap(createMapContext([buildUnpatrolledBeach(), buildBeach()]));

    await pressControl('2 beaches. List');

    const [firstRow, secondRow] = screen.getAllByTestId('beach-row');
    expect(firstRow).toHaveTextContent(/Bondi Beach/);
    expect(secondRow).toHaveTextContent(/Tamarama Beach/);
  });

  test('names the source of its patrol times', async () => {
    await renderMap();

    await pressControl('2 beaches. List');

    expect(screen.getByText(/^Patrol times: Test data/)).toBeOnTheScreen();
  });

  test('widens the view without a gesture', async () => {
    const manly = buildBeach({ id: 'manly', name: 'Manly Beach', lat: -33.8 });
    await renderMap(createMapContext([buildBeach(), manly]));
    await pressControl('1 beach. List');

    await pressControl('Zoom out');

    expect(screen.getByText('Manly Beach')).toBeOnTheScreen();
  });
});

test('a build without a Mapbox token explains itself and offers Search', async () => {
  await renderApp(createMapContext(), { BeachMap: null });
  await openTab('Map');
  expect(screen.getByText("The map isn't available")).toBeOnTheScreen();

  await pressControl('Search');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});
