import { screen } from '@testing-library/react-native';
import {
  applyServerChange,
  CLOSURE,
  createAlertContext,
  getRow,
  listRowLabels,
  saveBeach,
  setConnected,
} from '../../../test/alertContext';
import { buildBeach, buildReport } from '../../../test/builders';
import {
  openBeach,
  openTab,
  pressControl,
  pullToRefresh,
  renderApp,
  setTime,
} from '../../../test/renderApp';

async function launchAndSave(context = createAlertContext()) {
  await renderApp(context);
  await saveBeach();
  return context;
}

async function relaunchOffline(context, now) {
  await setConnected(context, false);
  jest.setSystemTime(Date.parse(now));
  await renderApp(context);
  await openTab('Saved');
}

test('acceptance check 9: in airplane mode, a viewed beach reopens from Saved with its update time', async () => {
  const beach = buildBeach({ summary: 'A wide bay with permanent rips.' });
  const context = await launchAndSave(createAlertContext([beach]));

  await relaunchOffline(context, '2027-01-16T12:00:00+11:00');
  await openBeach();

  expect(screen.getByText(beach.summary)).toBeOnTheScreen();
  expect(screen.getByText(/^Updated at 10:00 am\./)).toBeOnTheScreen();
});

test('acceptance check 11: a report one minute from expiry is gone after a wait and a refresh', async () => {
  const report = buildReport({ expiresAt: '2027-01-16T10:01:00+11:00' });
  await renderApp(
    createAlertContext([buildBeach({ activeReports: [report] })]),
  );
  await openBeach();
  await pressControl(/^Hazards/, 'tab');
  expect(screen.getByText(report.note)).toBeOnTheScreen();

  await setTime(report.expiresAt);
  await pullToRefresh();

  expect(screen.queryByText(report.note)).toBeNull();
  expect(screen.getByText('No hazard reports')).toBeOnTheScreen();
});

describe('a beach cached on Saturday at 16:30', () => {
  const saveOnSaturday = () =>
    launchAndSave(createAlertContext(undefined, '2027-01-16T16:30:00+11:00'));

  test('regression case 8: on Sunday it is not "Patrolled now", and shows its age', async () => {
    await relaunchOffline(await saveOnSaturday(), '2027-01-17T07:00:00+11:00');
    expect(getRow()).toHaveTextContent(/Not patrolled/);

    await openBeach();

    expect(screen.queryByText('Patrolled now')).toBeNull();
    expect(
      screen.getByText(
        'Updated at 4:30 pm yesterday. Hazards and closures could not be checked.',
      ),
    ).toBeOnTheScreen();
  });

  test('regression case 8: after 24 hours it is still in Saved, and claims no status', async () => {
    await relaunchOffline(await saveOnSaturday(), '2027-01-17T16:31:00+11:00');

    expect(listRowLabels()).toEqual([
      'Bondi Beach. Bondi, NSW. Status unknown',
    ]);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('regression case 8: after 24 hours its detail has expired', async () => {
    await relaunchOffline(await saveOnSaturday(), '2027-01-17T16:31:00+11:00');

    await openBeach();

    expect(screen.queryByText(/^Updated at/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('cached reports, offline at 14:01', () => {
  const closure = { ...CLOSURE, expiresAt: '2027-01-16T14:00:00+11:00' };
  const endlessReport = buildReport({ id: 'r2', severity: 'major' });
  const newTypeReport = buildReport({
    id: 'r3',
    severity: 'major',
    type: 'algae',
    note: 'Algal bloom.',
  });

  async function launchAndExpireClosure(activeReports) {
    const context = createAlertContext([buildBeach({ activeReports })]);
    await relaunchOffline(
      await launchAndSave(context),
      '2027-01-16T13:59:00+11:00',
    );
    expect(getRow()).toHaveTextContent(/Closed/);
    await setTime('2027-01-16T14:01:00+11:00');
  }

  test('regression case 9: an expired closure leaves the row, the banner and the list', async () => {
    await launchAndExpireClosure([closure]);
    expect(listRowLabels()).toEqual([
      expect.not.stringMatching(/Closed|hazard reported/i),
    ]);

    await openBeach();
    await pressControl(/^Hazards/, 'tab');

    expect(screen.queryByTestId('alert-banner')).toBeNull();
    expect(screen.queryByText(closure.note)).toBeNull();
  });

  test('regression case 9: reports with no expiry or an unknown type remain', async () => {
    await launchAndExpireClosure([closure, endlessReport, newTypeReport]);

    await openBeach();
    await pressControl(/^Hazards/, 'tab');

    expect(screen.getByTestId('alert-banner')).toHaveTextContent(
      /Major hazard/,
    );
    expect(screen.getByText(endlessReport.note)).toBeOnTheScreen();
    expect(screen.getByText(newTypeReport.note)).toBeOnTheScreen();
    expect(screen.getByText('Hazard')).toBeOnTheScreen();
    expect(screen.queryByText(/1970|until/)).toBeNull();
  });
});

test('an unreachable server counts as offline', async () => {
  const context = await launchAndSave();
  context.server.setMode('unreachable');

  await renderApp(context);
  await openTab('Saved');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getRow()).toHaveTextContent(/Patrolled now/);
});

test('a beach saved offline takes its status from the cached detail', async () => {
  const context = createAlertContext();
  await renderApp(context);
  await openBeach();
  await setConnected(context, false);
  await pressControl('Save');

  await relaunchOffline(context, '2027-01-16T12:00:00+11:00');

  expect(getRow()).toHaveTextContent(/Patrolled now/);
});

test('a closure last seen on Beach Detail shows in the offline list', async () => {
  const context = await launchAndSave();
  await applyServerChange(() => context.alertServer.publish(CLOSURE));
  await openBeach();

  await relaunchOffline(context, '2027-01-16T12:00:00+11:00');

  expect(getRow()).toHaveTextContent(/Closed/);
});
