import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildBeach, buildSession } from '../../../../test/builders';
import {
  getCard,
  getChart,
  renderConditions,
} from '../../../../test/conditionsActions';
import { ConditionsRecords } from '../../../../test/fakeServer/conditionsRecords';
import { serveConditions } from '../../../../test/fakeServer/conditionsRoutes';
import {
  advanceTime,
  openBeach,
  openTab,
  press,
  setTime,
} from '../../../../test/renderApp';
import { renderSearch, typeQuery } from '../../../../test/searchActions';
import { HOUR_MS } from '../../../domain/durations';

const records = new ConditionsRecords();

/** The middle of a chart in Jest's 750 pt window. */
const NOON_X = 343;

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

function listArrowRotations(card) {
  return card
    .getAllByTestId('icon-navigation')
    .map(({ props }) => props.style[1].transform[0].rotate);
}

async function openFromFuturePatrol(date) {
  const session = buildSession({
    start: `${date}T09:00:00+11:00`,
    end: `${date}T17:00:00+11:00`,
  });
  const { server } = await renderSearch([
    buildBeach({ patrolSessions: [session] }),
  ]);
  serveConditions(server);
  await press('Future patrol', 'switch');
  await press(/^Date/);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(`${date}T12:00:00`),
  );
  await typeQuery('bondi');
  await openBeach();
  await openTab('Conditions');
}

test("the Overview's card sums up the hour and opens the tab", async () => {
  await renderConditions({ tab: 'Overview' });

  await press(
    'Conditions. 24° · swell 1.2 m · UV 9. 2 things to take care with today',
  );

  expect(screen.getByText('Take care today')).toBeOnTheScreen();
});

test("the Overview's card leaves out offshore swell at a sheltered beach", async () => {
  const beach = buildBeach({ isSheltered: true });
  await renderConditions({ beach, tab: 'Overview' });

  expect(screen.getByText('24° · UV 9')).toBeOnTheScreen();
});

test('the first card of a sheltered beach says that its swell is offshore', async () => {
  await renderConditions({ beach: buildBeach({ isSheltered: true }) });

  expect(
    getCard('current').getByText(/^Swell is the height offshore/),
  ).toBeOnTheScreen();
});

test("today's wind chart labels the strongest gust still to come", async () => {
  const gustsMs = { 0: 20, 15: 10 };
  const forecast = records.buildForecast((hour) => ({
    windGustMs: gustsMs[hour] ?? 5,
  }));
  await renderConditions({ blocks: { forecast } });

  expect(getCard('Wind').getByText(/^Gusts \d/)).toHaveTextContent('Gusts 36');
});

test('opening the tab and choosing a day adds no request to the two of the beach', async () => {
  const { server } = await renderConditions();

  await press(/^Tomorrow/, 'radio');

  expect(server.listRequestUrls(/^\/beaches\/bondi/)).toHaveLength(2);
});

test('the first card shows the weather, swell, wind, water and UV of this hour', async () => {
  await renderConditions();

  const card = getCard('current');
  expect(card.getByText('24°')).toBeOnTheScreen();
  expect(card.getByText('Feels like 26° · 10% rain')).toBeOnTheScreen();
  expect(card.getByLabelText('Swell, 1.2 m, SE · 10 s')).toBeOnTheScreen();
  expect(card.getByLabelText('Wind, SE 12 km/h, onshore')).toBeOnTheScreen();
  expect(card.getByLabelText('Water, 22°, Mild')).toBeOnTheScreen();
  expect(card.getByLabelText('UV, 9, very high')).toBeOnTheScreen();
});

test('choosing a day changes the cautions and the charts', async () => {
  const forecast = records.buildForecast((hour, date) =>
    date === '2027-01-18' && hour === 14 ? { windSpeedMs: 15 } : {},
  );
  await renderConditions({ blocks: { forecast } });

  await press(/^Mon 18 Jan/, 'radio');

  expect(screen.getByText('Take care on Monday')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Strong wind. 2 pm – 3 pm/)).toBeOnTheScreen();
  expect(getCard('Wind').getByText(/^Building to 54 km/)).toBeOnTheScreen();
});

test("only today's charts mark the present", async () => {
  await renderConditions();
  expect(getCard('Tide').getByText('Now')).toBeOnTheScreen();

  await press(/^Tomorrow/, 'radio');

  expect(getCard('Tide').queryByText('Now')).toBeNull();
});

test("today moves on at the beach's midnight", async () => {
  await renderConditions({ now: '2027-01-16T23:59:00+11:00' });

  await setTime('2027-01-17T00:00:00+11:00');

  expect(getSelectedDay()).toHaveTextContent(/^Today17/);
});

test('the tab starts on a Future patrol date inside the forecast', async () => {
  await openFromFuturePatrol('2027-01-22');

  expect(getSelectedDay()).toHaveTextContent(/^Fri22/);
  expect(screen.queryByText(/beyond the forecast/)).toBeNull();
});

test('the tab says when a Future patrol date is beyond the forecast', async () => {
  await openFromFuturePatrol('2027-01-23');

  expect(
    screen.getByText('Sat 23 Jan is beyond the forecast'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Check again from Sun 17 Jan/)).toBeOnTheScreen();
  expect(getSelectedDay()).toHaveTextContent(/^Today/);
});

test.each([
  [/^Around low tide/, 'If you are caught in a rip'],
  [/^Sun protection/, 'Protect your skin'],
])('the caution %s opens its guide article', async (name, heading) => {
  await renderConditions();

  await press(name);

  expect(screen.getByText(heading)).toBeOnTheScreen();
});

test('with no cautions, the card still gives no all-clear', async () => {
  await renderConditions({ now: '2027-01-16T21:00:00+11:00' });

  expect(
    getCard('cautions').getByText(/^A forecast cannot show rips/),
  ).toBeOnTheScreen();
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

test("times carry the abbreviation of a zone that is not the device's", async () => {
  await renderConditions({
    beach: buildBeach({ timezone: 'Australia/Darwin' }),
  });

  expect(getCard('Tide').getByText('Today · ACST')).toBeOnTheScreen();
  expect(screen.getByText('9:30 am – 5:30 pm ACST')).toBeOnTheScreen();
  expect(getCard('tide-table').getByText('ACST')).toBeOnTheScreen();
});

test('a week with a 25-hour day has seven distinct dates', async () => {
  await renderConditions({ now: '2027-04-03T10:00:00+11:00' });

  const dates = screen
    .getAllByRole('radio')
    .map((day) => within(day).getByText(/^\d+$/).props.children);
  expect(dates).toEqual(['3', '4', '5', '6', '7', '8', '9']);
});

test('each credit appears once, and opens its link', async () => {
  const { device } = await renderConditions();

  await press('Tides: Test gauges', 'link');

  expect(
    screen.getByText('Weather and swell: Test provider'),
  ).toBeOnTheScreen();
  expect(device.externalApps.openedUrls).toEqual(['https://tides.example/']);
});

test('a long credit expands to its full text', async () => {
  const credit = { text: 'A long licence. '.repeat(10), url: null };
  await renderConditions({ blocks: { tide: records.buildTide({ credit }) } });

  await press('Show full credits');

  expect(
    screen.getByText(/A long licence/).props.numberOfLines,
  ).toBeUndefined();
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
