import { screen } from '@testing-library/react-native';
import { buildBeach, buildReport } from '../../../../test/builders';
import {
  openTab,
  renderBeachDetail,
  setTime,
} from '../../../../test/renderApp';

async function renderHazardsTab(overrides) {
  const context = await renderBeachDetail([buildBeach(overrides)]);
  await openTab('Hazards');
  return context;
}

test('a report shows its type, note and time', async () => {
  await renderHazardsTab({ activeReports: [buildReport()] });

  expect(screen.getByTestId('hazard-report')).toHaveTextContent(
    /Rip current9:12 amStrong rip beside the northern rocks\./,
  );
});

test('a report shows its photo from the server', async () => {
  const { server } = await renderHazardsTab({
    activeReports: [buildReport({ photoUrl: '/hazard-photos/a.jpg' })],
  });

  expect(
    screen.getByLabelText('Photo from the patrol: Rip current'),
  ).toHaveProp('source', {
    uri: `${server.apiUrl}/hazard-photos/a.jpg`,
  });
});

test('a minor report raises no banner', async () => {
  await renderHazardsTab({ activeReports: [buildReport()] });

  expect(screen.queryByTestId('alert-banner')).toBeNull();
});

test('a major report raises the banner', async () => {
  await renderHazardsTab({
    activeReports: [buildReport({ type: 'shark', severity: 'major' })],
  });

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Major hazard/);
});

test('the empty state says that hazards can exist without a report', async () => {
  await renderHazardsTab({});

  expect(
    screen.getByText(/Hazards can exist without a report/),
  ).toBeOnTheScreen();
});

test('a beach that reopened today says when', async () => {
  await renderHazardsTab({ reopenedAt: '2027-01-16T08:30:00+11:00' });

  expect(screen.getByText('Reopened at 8:30 am')).toBeOnTheScreen();
});

test('the reopening is no longer mentioned on the next day', async () => {
  await renderHazardsTab({ reopenedAt: '2027-01-16T08:30:00+11:00' });

  await setTime('2027-01-17T00:00:00+11:00');

  expect(screen.queryByText(/Reopened/)).toBeNull();
});
