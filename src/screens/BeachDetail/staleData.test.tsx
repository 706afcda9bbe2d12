import { screen } from '@testing-library/react-native';
import {
  buildBeach,
  buildReport,
  buildUnpatrolledBeach,
} from '../../../test/builders';
import {
  advanceTime,
  applyChange,
  createTestContext,
  openBeach,
  pressControl,
  renderApp,
  renderBeachDetail,
  setTime,
} from '../../../test/renderApp';
import { PENDING_NOTICE_DELAY_MS } from '../../components/StaleDataNotice';
import { FAILURE_RETRY_INTERVAL_MS } from '../../hooks/useFailureRetry';

const DETAIL_PATH = /^\/beaches\/bondi$/;

async function openUncachedBeach(mode, pattern = DETAIL_PATH) {
  const context = createTestContext();
  await renderApp(context);
  context.server.setMode(mode, pattern);
  await openBeach();
  return context;
}

test('a patrol that the tapped row has dropped does not return from the cached detail', async () => {
  const { server } = await renderBeachDetail();
  server.beaches = [buildBeach({ patrolSessions: [] })];
  await pressControl('Back');
  server.setMode('unreachable');

  await openBeach();

  expect(screen.getByTestId('patrol-card')).toHaveTextContent(
    /^\W*Not patrolled/,
  );
});

test('an old detail shows its age while the reply is slow', async () => {
  const { server } = await renderBeachDetail();
  await pressControl('Back');
  await setTime('2027-01-16T13:00:00+11:00');
  server.setMode('slow');

  await openBeach();
  await advanceTime(PENDING_NOTICE_DELAY_MS);

  expect(screen.getByText(/^Updated at 10:00 am/)).toBeOnTheScreen();
});

test("a tapped row's status says that closures could not be checked", async () => {
  await openUncachedBeach('failing');

  expect(
    screen.getByText('Hazards and closures could not be checked'),
  ).toBeOnTheScreen();
});

test("a tapped row's status expires after 24 hours", async () => {
  await openUncachedBeach('failing');

  await setTime('2027-01-17T10:01:00+11:00');

  expect(screen.queryByTestId('patrol-card')).toBeNull();
});

test.each([{ type: 'closure' }, { type: 'shark', severity: 'major' }])(
  'a beach is no longer offered once its own detail has a $type report',
  async (report) => {
    const tamarama = buildUnpatrolledBeach();
    const { server, device } = await renderBeachDetail([
      tamarama,
      buildBeach(),
    ]);
    server.beaches = [
      tamarama,
      buildBeach({ activeReports: [buildReport(report)] }),
    ];
    await pressControl(/^Nearest open, patrolled beach/);
    await applyChange(() => device.network.setConnected(false));

    await pressControl('Back');

    expect(screen.queryByText('Nearest open, patrolled beach')).toBeNull();
  },
);

test('the detail loads unaided when the server recovers from a 5xx', async () => {
  const { server } = await openUncachedBeach('failing');

  server.setMode('ok');
  await advanceTime(FAILURE_RETRY_INTERVAL_MS);

  expect(screen.getByText('Hazard rating')).toBeOnTheScreen();
});

test('one unreachable route does not cause a loop of requests', async () => {
  const context = createTestContext();
  await renderApp(context);
  const { server } = context;
  server.setMode('unreachable', DETAIL_PATH);
  server.addRoute('GET', /conditions$/, async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return {};
  });

  await openBeach();
  await advanceTime(2000);

  expect(server.listRequestUrls(DETAIL_PATH)).toHaveLength(1);
});
