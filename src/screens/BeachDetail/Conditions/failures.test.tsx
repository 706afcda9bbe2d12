import { fireEvent, screen } from '@testing-library/react-native';
import {
  getCard,
  getChart,
  renderConditions,
} from '../../../../test/conditionsActions';
import { ConditionsRecords } from '../../../../test/fakeServer/conditionsRecords';
import { CONDITIONS_PATH } from '../../../../test/fakeServer/conditionsRoutes';
import { SLOW_REPLY_MS } from '../../../../test/fakeServer/FakeServer';
import {
  advanceTime,
  applyChange,
  openBeach,
  openTab,
  pressControl,
  renderApp,
  setTime,
} from '../../../../test/renderApp';

const records = new ConditionsRecords();

/** Caches Saturday's response at 16:30, and opens it offline at `instant`. */
async function reopenOffline(instant, tab = 'Conditions') {
  const now = '2027-01-16T16:30:00+11:00';
  const forecast = new ConditionsRecords(now).buildForecast((hour, date) =>
    date === '2027-01-17' && hour === 7 ? { airTempC: 17 } : {},
  );
  const context = await renderConditions({ now, blocks: { forecast } });
  jest.setSystemTime(Date.parse(instant));
  await applyChange(() => context.device.network.setConnected(false));
  await renderApp(context);
  await openBeach();
  await openTab(tab);
}

test('a slow provider shows a skeleton, then the conditions', async () => {
  await renderConditions({ mode: 'slow' });
  expect(screen.getByLabelText('Loading conditions')).toBeOnTheScreen();

  await advanceTime(SLOW_REPLY_MS);

  expect(getChart('Wind')).toBeOnTheScreen();
});

test('a failing provider leaves the tide and the sun times', async () => {
  await renderConditions({ mode: 'failing' });

  expect(screen.getByText("Couldn't load the wind forecast")).toBeOnTheScreen();
  expect(getChart('Tide')).toBeOnTheScreen();
  expect(getCard('Daylight').getByText('6:00 am')).toBeOnTheScreen();
});

test('the cautions name what missing data left unchecked', async () => {
  await renderConditions({ blocks: { swell: { status: 'error' } } });

  expect(
    screen.getByText('Missing data left large waves and low tide unchecked.'),
  ).toBeOnTheScreen();
});

test('a retry loads the failed blocks while the others stay on screen', async () => {
  const { switches } = await renderConditions({ mode: 'failing' });
  switches.mode = 'slow';

  await pressControl('Retry the wind forecast');
  expect(screen.getByLabelText('Loading the wind forecast')).toBeOnTheScreen();
  expect(getChart('Tide')).toBeOnTheScreen();

  await advanceTime(SLOW_REPLY_MS);
  expect(getChart('Wind')).toBeOnTheScreen();
});

test('an empty provider reads as not available, with no retry', async () => {
  await renderConditions({ mode: 'empty' });

  expect(
    getCard('Wind').getByText('Not available for this beach'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a failed request offers a retry', async () => {
  const context = await renderConditions({ mode: 'slow' });
  context.server.setMode('failing', CONDITIONS_PATH);
  await renderApp(context);
  await openBeach();
  await openTab('Conditions');
  context.server.setMode('ok');
  context.switches.mode = 'ok';

  await pressControl('Retry');

  expect(getChart('Tide')).toBeOnTheScreen();
});

test.each([
  ['is unavailable', { status: 'unavailable' }],
  ['has no points', records.buildSwell(() => null)],
])(
  'regression case 6: swell that %s is never shown as 0.0 m',
  async (_name, swell) => {
    await renderConditions({ blocks: { swell } });

    expect(
      getCard('Offshore swell').getByText('Not available for this beach'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/0\.0 m/)).toBeNull();
    expect(getChart('Hourly weather')).toBeOnTheScreen();
    expect(getChart('Tide')).toBeOnTheScreen();
  },
);

test('regression case 6: a finger over a gap reads no data', async () => {
  const swell = records.buildSwell((hour) => (hour === 0 ? null : {}));
  await renderConditions({ blocks: { swell } });

  fireEvent(getChart('Offshore swell'), 'scrub', 0);
  await advanceTime();

  expect(
    getCard('Offshore swell').getByText('No data for this time'),
  ).toBeOnTheScreen();
});

test('points whose values are all null render without numbers', async () => {
  const forecast = records.buildForecast(() => ({
    airTempC: null,
    feelsLikeC: null,
    windSpeedMs: null,
    windGustMs: null,
    windFromDeg: null,
    symbol: 'unknown',
    precipMm: null,
    precipChancePercent: null,
    uvIndex: null,
    isDay: null,
  }));
  await renderConditions({ blocks: { forecast } });

  expect(screen.getByLabelText('Wind, no data')).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|null|^0°|0 km\/h/)).toBeNull();
});

test('a forecast gets its update time once it is over three hours old', async () => {
  await renderConditions({ blocks: { forecast: records.buildForecast() } });

  await setTime('2027-01-16T13:00:00+11:00');
  expect(screen.queryByText(/^Updated at/)).toBeNull();

  await setTime('2027-01-16T13:01:00+11:00');
  expect(getCard('Wind').getByText('Updated at 10:00 am')).toBeOnTheScreen();
  expect(getCard('Tide').queryByText(/^Updated at/)).toBeNull();
});

describe('regression case 8: conditions cached yesterday', () => {
  const SUNDAY_MORNING = '2027-01-17T07:00:00+11:00';

  test("show this hour's forecast with its age, not as current", async () => {
    await reopenOffline(SUNDAY_MORNING);

    const card = getCard('current');
    expect(card.getByText('17°')).toBeOnTheScreen();
    expect(card.getByText('Forecast for 7 am')).toBeOnTheScreen();
    expect(card.getByText('Updated at 4:30 pm yesterday')).toBeOnTheScreen();
  });

  test('give their age on the Overview', async () => {
    await reopenOffline(SUNDAY_MORNING, 'Overview');

    expect(
      screen.getByLabelText(/^Conditions\. 17°.*4:30 pm yesterday$/),
    ).toBeOnTheScreen();
  });

  test('say that they do not cover the seventh day', async () => {
    await reopenOffline(SUNDAY_MORNING);

    await pressControl('Sat 23 Jan', 'radio');

    expect(
      screen.getAllByText('The latest update does not cover this day'),
    ).toHaveLength(5);
  });

  test('expire after 24 hours', async () => {
    await reopenOffline(SUNDAY_MORNING);

    await setTime('2027-01-17T16:31:00+11:00');

    expect(screen.queryByTestId('card-current')).toBeNull();
  });
});
