import { screen, within } from '@testing-library/react-native';
import {
  buildBeach,
  buildReport,
  buildSession,
  buildUnpatrolledBeach,
} from '../../../test/builders';
import {
  applyChange,
  createTestContext,
  openBeach,
  openTab,
  pressControl,
  renderApp,
  renderBeachDetail,
} from '../../../test/renderApp';

const CLOSURE = buildReport({ type: 'closure', note: 'Dangerous surf' });
const DETAIL_PATH = /^\/beaches\/bondi$/;

test('the header shows at once from the row that was tapped', async () => {
  const context = createTestContext();
  await renderApp(context);
  context.server.setMode('slow');

  await openBeach();

  expect(screen.getByText('Bondi, NSW · 0.4 km')).toBeOnTheScreen();
  expect(screen.getByText('33.8915° S, 151.2767° E')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading beach details')).toBeOnTheScreen();
});

test('opening a beach takes two requests', async () => {
  const { server } = await renderBeachDetail();

  expect(server.listRequestUrls(/bondi/).map((url) => url.pathname)).toEqual([
    '/beaches/bondi',
    '/beaches/bondi/conditions',
  ]);
});

test('the patrol card names the provider and the end of the patrol', async () => {
  await renderBeachDetail();

  const card = within(screen.getByTestId('patrol-card'));
  expect(card.getByText('Patrolled now')).toBeOnTheScreen();
  expect(card.getByText('Lifeguards until 5:00 pm')).toBeOnTheScreen();
});

test('the week tells a day without a patrol from a day without a roster', async () => {
  await renderBeachDetail([buildBeach({ rosterEndDate: '2027-01-17' })]);

  expect(screen.getByLabelText('Sun: Not patrolled')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Mon: Patrol times not published'),
  ).toBeOnTheScreen();
});

test.each(['Overview', 'Conditions', 'Hazards'])(
  'the closure banner shows on the %s tab',
  async (tab) => {
    await renderBeachDetail([buildBeach({ activeReports: [CLOSURE] })]);

    await openTab(tab);

    expect(screen.getByTestId('alert-banner')).toHaveTextContent(
      /Beach closed.*Dangerous surf · reported 9:12 am/,
    );
  },
);

test('a closure in the tapped row shows even if the cached detail predates it', async () => {
  const { server, device } = await renderBeachDetail();
  server.beaches = [buildBeach({ activeReports: [CLOSURE] })];
  await pressControl('Back');
  await applyChange(() => device.network.setConnected(false));

  await openBeach();

  expect(screen.getByTestId('alert-banner')).toBeOnTheScreen();
});

test.each([
  { state: 'patrolled', overrides: {}, flagCount: 1 },
  { state: 'closed', overrides: { activeReports: [CLOSURE] }, flagCount: 0 },
  { state: 'unpatrolled', overrides: { patrolSessions: [] }, flagCount: 0 },
])(
  'the scene of a $state beach has $flagCount pair of flags',
  async ({ overrides, flagCount }) => {
    await renderBeachDetail([buildBeach(overrides)]);

    expect(
      screen.queryAllByTestId('scene-flags', { includeHiddenElements: true }),
    ).toHaveLength(flagCount);
  },
);

test.each([
  { state: 'unpatrolled', overrides: {} },
  {
    state: 'closed',
    overrides: { patrolSessions: [buildSession()], activeReports: [CLOSURE] },
  },
])(
  'a beach that is $state offers the nearest open, patrolled one',
  async ({ overrides }) => {
    await renderBeachDetail([buildUnpatrolledBeach(overrides), buildBeach()]);

    await pressControl(/Nearest open, patrolled beach: Bondi Beach · 1.2 km/);

    expect(
      screen.getByRole('heading', { name: 'Bondi Beach' }),
    ).toBeOnTheScreen();
  },
);

test("an unpatrolled beach's own status comes before the offer of another", async () => {
  await renderBeachDetail([buildUnpatrolledBeach(), buildBeach()]);

  expect(screen.getByTestId('patrol-card')).toHaveTextContent(
    /Not patrolled.*Nearest open, patrolled beach/,
  );
});

test('Directions hands the coordinates to the maps app', async () => {
  const { device } = await renderBeachDetail();

  await pressControl('Directions');

  expect(device.externalApps.openedUrls).toEqual([
    expect.stringContaining('-33.8915,151.2767'),
  ]);
});

test('Share hands text about the beach to the share sheet', async () => {
  const { device } = await renderBeachDetail();

  await pressControl('Share');

  expect(device.externalApps.sharedTexts).toEqual([
    expect.stringContaining('Bondi Beach, Bondi, NSW'),
  ]);
});

test('a failed detail keeps the patrol status and offers Retry', async () => {
  const context = createTestContext();
  await renderApp(context);
  context.server.setMode('failing', DETAIL_PATH);
  await openBeach();
  expect(screen.getByText('Lifeguards until 5:00 pm')).toBeOnTheScreen();

  context.server.setMode('ok');
  await pressControl('Retry');

  expect(screen.getByText('Hazard rating')).toBeOnTheScreen();
});

test('a beach that the server has dropped says so', async () => {
  const context = createTestContext();
  await renderApp(context);
  context.server.beaches = [];

  await openBeach();

  expect(screen.getByText('This beach is no longer listed')).toBeOnTheScreen();
});
