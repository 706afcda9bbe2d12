import { screen, within } from '@testing-library/react-native';
import { buildBeach } from '../../../../test/builders';
import { pressControl, renderBeachDetail } from '../../../../test/renderApp';

function getRatingCard() {
  return within(screen.getByTestId('hazard-rating-card'));
}

test('acceptance check 12: a beach rated 8 reads "High"', async () => {
  await renderBeachDetail([
    buildBeach({ hazardRating: 8, hazardLabel: 'high' }),
  ]);

  expect(getRatingCard().getByText('8/10')).toBeOnTheScreen();
  expect(getRatingCard().getByText('High')).toBeOnTheScreen();
});

test('an unrated beach is to be treated as hazardous', async () => {
  await renderBeachDetail([
    buildBeach({ hazardRating: null, hazardLabel: null }),
  ]);

  expect(getRatingCard().getByText('Not rated')).toBeOnTheScreen();
  expect(getRatingCard().getByText(/Treat it as hazardous/)).toBeOnTheScreen();
});

test('the sheet says what the rating leaves out', async () => {
  await renderBeachDetail();

  await pressControl('What the rating means');

  expect(
    screen.getByText(/leaves out sharks, stingers and crocodiles/),
  ).toBeOnTheScreen();
});

test('a standing hazard opens the article that helps', async () => {
  await renderBeachDetail([buildBeach({ standingHazards: ['rips'] })]);

  await pressControl('Rips: read the safety advice');

  expect(
    screen.getByRole('heading', { name: 'Rip currents' }),
  ).toBeOnTheScreen();
});

test('the summary shows its sections once it is expanded', async () => {
  await renderBeachDetail([
    buildBeach({
      summary: 'A long beach.',
      summarySurfing: 'Best in a southerly swell.',
    }),
  ]);
  expect(screen.queryByText('Best in a southerly swell.')).toBeNull();

  await pressControl('Read more');

  expect(screen.getByText('Best in a southerly swell.')).toBeOnTheScreen();
});

test('the summary names its source and review date', async () => {
  await renderBeachDetail([
    buildBeach({
      summary: 'A long beach.',
      summarySource: 'Sample data',
      summaryReviewedOn: '2027-01-03',
    }),
  ]);

  expect(
    screen.getByText('Source: Sample data · Reviewed 3 Jan 2027'),
  ).toBeOnTheScreen();
});

test('a beach with no summary says so', async () => {
  await renderBeachDetail();

  expect(screen.getByText(/No summary has been published/)).toBeOnTheScreen();
});

test('unknown facilities are not shown as absent', async () => {
  await renderBeachDetail([buildBeach({ facilities: null })]);

  expect(
    screen.getByText(/Facilities haven't been recorded/),
  ).toBeOnTheScreen();
});

test('a facility from a newer server is left out, and the rest remain', async () => {
  await renderBeachDetail([buildBeach({ facilities: ['helipad', 'toilets'] })]);

  expect(screen.getByText('Toilets')).toBeOnTheScreen();
  expect(screen.queryByText(/helipad/i)).toBeNull();
});
