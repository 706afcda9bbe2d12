import { buildZone, NOW, NOW_MS } from '../../../test/builders';
import { ConditionsRecords } from '../../../test/fakeServer/conditionsRecords';
import { DAY_MS, HOUR_MS } from '../durations';
import { getDay } from './day';
import { describeSwell } from './swell';
import { describeTide } from './tide';
import { describeWeather, summarizeDay } from './weather';
import { describeWind } from './wind';

const records = new ConditionsRecords();
const today = getDay(buildZone(), '2027-01-16', NOW_MS);
const tomorrow = getDay(buildZone(), '2027-01-17', NOW_MS);

describe('describeWind', () => {
  test.each([
    [{}, 'From now: steady, up to 12 km/h from the south-east (onshore).'],
    [
      { 3: 20 },
      'From now: steady, up to 12 km/h from the south-east (onshore).',
    ],
    [
      { 15: 10 },
      'From now: building to 36 km/h from the south-east (onshore) by 3 pm.',
    ],
    [
      { 10: 10 },
      'From now: up to 36 km/h from the south-east (onshore), easing to 12 km/h by 11 am.',
    ],
    [
      { 10: 9, 18: 10 },
      'From now: building to 36 km/h from the south-east (onshore) by 6 pm.',
    ],
    [
      { 10: 5, 11: 6.5 },
      'From now: up to 23 km/h from the south-east (onshore), easing to 12 km/h by 12 pm.',
    ],
  ])('at 10 am, speeds by hour of %j give "%s"', (speedsMs, expectedText) => {
    const { items } = records.buildForecast((hour) => ({
      windSpeedMs: speedsMs[hour] ?? 3.3,
    }));

    expect(describeWind(items, today, 140)).toBe(expectedText);
  });

  test.each([
    ['no point', null],
    ['no speed', { windSpeedMs: null }],
  ])('says when an hour ahead has %s', (_name, changes) => {
    const { items } = records.buildForecast((hour) =>
      hour === 15 ? changes : {},
    );

    expect(describeWind(items, today, 140)).toMatch(
      /Some hours have no forecast\.$/,
    );
  });

  test('names no shore relation when the facing is unknown', () => {
    expect(describeWind(records.buildForecast().items, today, null)).toBe(
      'From now: steady, up to 12 km/h from the south-east.',
    );
  });
});

describe('describeSwell', () => {
  test('gives the trend, direction and period', () => {
    const { items } = records.buildSwell((hour) =>
      hour > 18 ? { heightM: 1.8 } : {},
    );

    expect(describeSwell(items, today)).toBe(
      'From now: building to 1.8 m from the south-east (10 seconds apart) by 7 pm.',
    );
  });

  test('adds the total sea when it is well above the swell', () => {
    const { items } = records.buildSwell((hour) =>
      hour === 15 ? { waveHeightM: 2.6 } : {},
    );

    expect(describeSwell(items, today)).toMatch(
      /steady, up to 1.2 m.* Up to 2.6 m with wind waves\.$/,
    );
  });

  test('says when the data ends before the day does', () => {
    const { items } = records.buildSwell((hour) => (hour < 11 ? {} : null));

    expect(describeSwell(items, tomorrow)).toMatch(
      /Some hours have no forecast\.$/,
    );
  });

  test('leaves out a null direction and period', () => {
    const { items } = records.buildSwell(() => ({
      fromDeg: null,
      periodS: null,
    }));

    expect(describeSwell(items, today)).toBe('From now: steady, up to 1.2 m.');
  });

  test('ignores the last half hour of a response in a half-hour zone', () => {
    const { items } = new ConditionsRecords(
      NOW,
      'Australia/Darwin',
    ).buildSwell();
    const eighthDay = getDay(
      buildZone('Australia/Darwin'),
      '2027-01-23',
      NOW_MS + DAY_MS,
    );

    expect(describeSwell(items, eighthDay)).toBeNull();
  });
});

describe('describeTide', () => {
  test('counts down to the next event today', () => {
    expect(describeTide(records.buildTide(), today)).toBe(
      'Rising to high tide at 11:40 am, in 1 h 40 min.',
    );
  });

  test('does not count down across a gap, which may hide a turn', () => {
    const tide = records.buildTide();
    // Indexes 22 to 25 are 11 am to 12:30 pm, around the 11:40 am high.
    tide.curve.heightsM.fill(null, 22, 26);
    tide.items.splice(1, 1);

    expect(describeTide(tide, today)).toBe('Low at 5:30 am and 5:50 pm.');
  });

  test("looks into tomorrow after today's last event", () => {
    const evening = { ...today, nowMs: NOW_MS + 13 * HOUR_MS };

    expect(describeTide(records.buildTide(), evening)).toBe(
      'Rising to high tide at 12:00 am tomorrow, in 1 h.',
    );
  });

  test.each([
    [8, 'High at 1:30 pm; low at 5:30 am and 9:30 pm.'],
    [12, 'High at 5:30 pm; low at 5:30 am.'],
    [24, 'High at 5:30 am.'],
    [48, 'No high or low tide on this day.'],
  ])(
    'regression case 7: events %d hours apart give "%s"',
    (hours, expectedText) => {
      const tide = records.buildTide({ halfPeriodMs: hours * HOUR_MS });
      const day = hours === 8 ? { ...today, nowMs: NOW_MS - DAY_MS } : tomorrow;

      expect(describeTide(tide, day)).toBe(expectedText);
    },
  );

  test('does not describe the day after the curve by its one stray event', () => {
    const eighthDay = getDay(buildZone(), '2027-01-23', NOW_MS + DAY_MS);

    expect(describeTide(records.buildTide(), eighthDay)).toBeNull();
  });
});

describe('the weather of a day', () => {
  test('names the hour when rain is most likely', () => {
    const { items } = records.buildForecast((hour) =>
      hour === 15 ? { precipChancePercent: 60 } : {},
    );

    expect(describeWeather(items, today)).toBe(
      'Partly cloudy, 19° to 24°. From now: chance of rain peaks at 60% around 3 pm.',
    );
  });

  test('does not call the present hour the peak of a wetter morning', () => {
    const { items } = records.buildForecast((hour) => ({
      precipChancePercent: 70 - 3 * hour,
    }));

    expect(describeWeather(items, today)).toBe(
      'Partly cloudy, 19° to 24°. From now: chance of rain up to 40%.',
    );
  });

  test.each([
    [{ 22: 'thunderstorm' }, 'thunderstorm'],
    [{ 13: 'showers', 14: 'showers' }, 'showers'],
    [{ 13: 'showers' }, 'partlyCloudy'],
    [{ 1: 'rain', 2: 'rain' }, 'partlyCloudy'],
  ])('symbols by hour of %j sum up as %s', (symbols, expectedSymbol) => {
    const { items } = records.buildForecast((hour) => ({
      symbol: symbols[hour] ?? 'partlyCloudy',
    }));

    expect(summarizeDay(items, today).symbol).toBe(expectedSymbol);
  });

  test('has no temperature range when the data ends in the morning', () => {
    const { items } = records.buildForecast((hour) => (hour < 7 ? {} : null));

    expect(summarizeDay(items, tomorrow)).toEqual({
      symbol: null,
      minTempC: null,
      maxTempC: null,
    });
  });
});
