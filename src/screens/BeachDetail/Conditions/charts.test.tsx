import { fireEvent, screen } from '@testing-library/react-native';
import {
  getCard,
  getChart,
  renderConditions,
} from '../../../../test/conditionsActions';
import { ConditionsRecords } from '../../../../test/fakeServer/conditionsRecords';
import { advanceTime, pressControl } from '../../../../test/renderApp';
import { HOUR_MS } from '../../../domain/durations';

const records = new ConditionsRecords();

/** The middle of a chart in Jest's 750 pt window. */
const NOON_X = 343;

function listArrowRotations(card) {
  return card
    .getAllByTestId('icon-navigation')
    .map(({ props }) => props.style[1].transform[0].rotate);
}

test("today's wind chart labels the strongest gust still to come", async () => {
  const gustsMs = { 0: 20, 15: 10 };
  const forecast = records.buildForecast((hour) => ({
    windGustMs: gustsMs[hour] ?? 5,
  }));
  await renderConditions({ blocks: { forecast } });

  expect(getCard('Wind').getByText(/^Gusts \d/)).toHaveTextContent('Gusts 36');
});

test("only today's charts mark the present", async () => {
  await renderConditions();
  expect(getCard('Tide').getByText('Now')).toBeOnTheScreen();

  await pressControl(/^Tomorrow/, 'radio');

  expect(getCard('Tide').queryByText('Now')).toBeNull();
});

test('a finger on one chart shows the values of all four until it lifts', async () => {
  await renderConditions();

  fireEvent(getChart('Wind'), 'scrub', NOON_X);
  await advanceTime();
  const [tide, wind, swell, weather] = screen.getAllByTestId('chart-readout');
  expect(tide).toHaveTextContent('12 pm · 1.65 mFalling');
  expect(wind).toHaveTextContent('12 pm · SE 12 km/hOnshore · gusts 18 km/h');
  expect(swell).toHaveTextContent(/^12 pm · 1.2 m/);
  expect(weather).toHaveTextContent(/^12 pm · 24° · Partly cloudy/);

  fireEvent(getChart('Wind'), 'scrub', null);
  await advanceTime();
  expect(screen.queryByTestId('chart-readout')).toBeNull();
});

test('only the edge of the screen swipes back, so a drag on a chart does not', async () => {
  await renderConditions();

  let ancestor = getChart('Wind');
  while (ancestor.type !== 'RNSScreen') {
    ancestor = ancestor.parent;
  }

  expect(String(ancestor.props.fullScreenSwipeEnabled)).toBe('false');
});

test("a chart's screen-reader label has its values through the day", async () => {
  await renderConditions();

  expect(getChart('Wind')).toHaveAccessibleName(/3 pm: SE 12 km\/h, Onshore/);
});

test('regression case 5: wind and swell from 90° have arrows that point west', async () => {
  const forecast = records.buildForecast(() => ({
    windSpeedMs: 10,
    windFromDeg: 90,
  }));
  const swell = records.buildSwell(() => ({ fromDeg: 90 }));
  await renderConditions({ blocks: { forecast, swell } });

  expect(getCard('current').getByText('E 36 km/h')).toBeOnTheScreen();
  for (const name of ['current', 'Wind', 'Offshore swell']) {
    expect(new Set(listArrowRotations(getCard(name)))).toEqual(
      new Set(['270deg']),
    );
  }
});

test('regression case 7: gauge heights name the station, its distance and chart datum', async () => {
  await renderConditions();

  const card = getCard('Tide');
  expect(card.getAllByText('0.33 m')).toHaveLength(2);
  expect(card.getByText('1.66 m')).toBeOnTheScreen();
  expect(
    card.getByText(
      /^Fort Denison gauge, 6.2 km away. Heights above chart datum/,
    ),
  ).toBeOnTheScreen();
});

test('regression case 7: an estimate keeps its values and names mean sea level', async () => {
  const tide = records.buildTide({
    lowM: -0.62,
    highM: 0.71,
    source: {
      kind: 'estimate',
      stationName: null,
      distanceKm: null,
      datum: 'meanSeaLevel',
    },
  });
  await renderConditions({ blocks: { tide } });

  const card = getCard('Tide');
  expect(card.getAllByText('−0.62 m')).toHaveLength(2);
  expect(card.getByText('0.71 m')).toBeOnTheScreen();
  expect(card.getByText(/^Estimate.*above mean sea level/)).toBeOnTheScreen();
});

test.each([
  [24, 'Today. Low 5:30 am, 0.33 m'],
  [12, 'Today. Low 5:30 am, 0.33 m. High 5:30 pm, 1.66 m'],
  [8, 'Today. Low 5:30 am, 0.33 m. High 1:30 pm, 1.66 m. Low 9:30 pm, 0.33 m'],
])(
  'regression case 7: events %d hours apart are listed as "%s"',
  async (hours, label) => {
    const tide = records.buildTide({ halfPeriodMs: hours * HOUR_MS });
    await renderConditions({ blocks: { tide } });

    expect(getCard('tide-table').getByLabelText(label)).toBeOnTheScreen();
    expect(getCard('Tide').getAllByText(/^\d\.\d\d m$/)).toHaveLength(
      24 / hours,
    );
  },
);
