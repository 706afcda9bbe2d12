import { buildZone, NOW_MS } from '../../../test/builders';
import { ConditionsRecords } from '../../../test/fakeServer/conditionsRecords';
import { getConditionsBlocks } from './blocks';
import {
  formatCautionsHeading,
  getCautionLabels,
  summarizeCautions,
} from './cautionLabels';
import { checkCautions } from './cautions';
import { getDay } from './day';

const records = new ConditionsRecords();

/** The beach faces east, so a wind from 270° is directly offshore. */
function buildCautionReport({
  forecast = undefined,
  swell = undefined,
  blocks = {},
  exposure = {},
  nowMs = NOW_MS,
}) {
  const day = getDay(buildZone(), '2027-01-16', nowMs);
  const conditions = records.buildConditions({
    forecast: records.buildForecast(forecast),
    swell: records.buildSwell(swell),
    ...blocks,
  });
  const report = checkCautions(getConditionsBlocks(conditions, false), day, {
    facingDeg: 90,
    isSheltered: false,
    ...exposure,
  });
  const labels = Object.fromEntries(
    report.cautions.map((each) => [each.kind, getCautionLabels(each, day)]),
  );
  return { ...report, labels };
}

test.each([
  ['sun', { uvIndex: 2.49 }, { uvIndex: 2.5 }],
  ['thunderstorm', { symbol: 'heavyRain' }, { symbol: 'thunderstorm' }],
  ['strongWind', { windSpeedMs: 13.3 }, { windSpeedMs: 13.4 }],
  [
    'offshoreWind',
    { windSpeedMs: 5.4, windFromDeg: 270 },
    { windSpeedMs: 5.6, windFromDeg: 270 },
  ],
  [
    'offshoreWind',
    { windSpeedMs: 8, windFromDeg: 316 },
    { windSpeedMs: 8, windFromDeg: 315 },
  ],
])('%s does not apply at %j and applies at %j', (kind, below, atThreshold) => {
  expect(
    buildCautionReport({ forecast: () => below }).labels,
  ).not.toHaveProperty(kind);
  expect(
    buildCautionReport({ forecast: () => atThreshold }).labels,
  ).toHaveProperty(kind);
});

test.each([
  ['largeWaves', 2.09, 2.1],
  ['lowTide', 0.59, 0.6],
])(
  '%s does not apply in a sea of %d m and applies at %d m',
  (kind, belowM, thresholdM) => {
    const checkSea = (waveHeightM) =>
      buildCautionReport({ swell: () => ({ waveHeightM }) });

    expect(checkSea(belowM).labels).not.toHaveProperty(kind);
    expect(checkSea(thresholdM).labels).toHaveProperty(kind);
  },
);

test('a sheltered beach has no wave or tide cautions', () => {
  const { labels } = buildCautionReport({
    swell: () => ({ waveHeightM: 3 }),
    exposure: { isSheltered: true },
  });

  expect(Object.keys(labels)).toEqual(['sun']);
});

test('a beach of unknown shelter counts as exposed', () => {
  const { labels } = buildCautionReport({
    swell: () => ({ waveHeightM: 3 }),
    exposure: { isSheltered: null },
  });

  expect(Object.keys(labels)).toEqual(['largeWaves', 'lowTide', 'sun']);
});

test('a large swell raises the caution when the total sea is missing', () => {
  const { labels } = buildCautionReport({
    swell: () => ({ heightM: 2.4, waveHeightM: null }),
  });

  expect(labels.largeWaves.advice).toMatch(/^Up to 2.4 m/);
});

test('only a daytime low counts, for an hour on each side', () => {
  const { labels } = buildCautionReport({
    nowMs: Date.parse('2027-01-16T01:00:00+11:00'),
  });

  expect(labels.lowTide.hours).toBe('4:50 pm – 6:50 pm');
});

test.each([
  [[14], '2 pm – 3 pm'],
  [[11, 12, 16], '11 am – 1 pm and 4 pm – 5 pm'],
  [[2, 22, 23], 'From 10 pm'],
  [[...Array(12).keys()], 'Until 12 pm'],
  [[...Array(24).keys()], 'All day'],
])('at 10 am, thunderstorms in hours %j read "%s"', (hours, expectedText) => {
  const { labels } = buildCautionReport({
    forecast: (hour) =>
      hours.includes(hour) ? { symbol: 'thunderstorm' } : {},
  });

  expect(labels.thunderstorm.hours).toBe(expectedText);
});

test('a caution leaves the list when its last hour ends', () => {
  const checkAt = (time) =>
    buildCautionReport({ nowMs: Date.parse(`2027-01-16T${time}+11:00`) });

  expect(checkAt('16:59').labels).toHaveProperty('sun');
  expect(checkAt('17:00').labels).not.toHaveProperty('sun');
});

test('the peak leaves out hours that have passed', () => {
  const { labels } = buildCautionReport({
    forecast: (hour) => (hour === 9 ? { uvIndex: 12 } : {}),
  });

  expect(labels.sun.advice).toMatch(/^UV up to 9, very high/);
});

test.each([
  ['complete data', {}, []],
  [
    'a failed forecast',
    { blocks: { forecast: { status: 'error' } } },
    ['thunderstorm', 'strongWind', 'offshoreWind', 'sun'],
  ],
  [
    'no swell',
    { blocks: { swell: { status: 'unavailable' } } },
    ['largeWaves', 'lowTide'],
  ],
  ['no tide', { blocks: { tide: { status: 'unavailable' } } }, ['lowTide']],
  [
    'a gap ahead',
    { swell: (hour) => (hour === 13 ? null : {}) },
    ['largeWaves'],
  ],
  ['a gap that has passed', { swell: (hour) => (hour === 3 ? null : {}) }, []],
  ['null UV by day', { forecast: () => ({ uvIndex: null }) }, ['sun']],
  [
    'a symbol from a newer server',
    { forecast: () => ({ symbol: 'dustStorm' }) },
    ['thunderstorm'],
  ],
  [
    'a fresh wind and an unknown facing',
    { forecast: () => ({ windSpeedMs: 8 }), exposure: { facingDeg: null } },
    ['offshoreWind'],
  ],
  ['a light wind and an unknown facing', { exposure: { facingDeg: null } }, []],
])('uncheckedKinds with %s', (_name, options, expectedKinds) => {
  expect(buildCautionReport(options).uncheckedKinds).toEqual(expectedKinds);
});

test('the summary of no cautions tells missing data from complete data', () => {
  expect(summarizeCautions({ cautions: [], uncheckedKinds: ['sun'] })).toBe(
    "Some of today's conditions could not be checked",
  );
  expect(summarizeCautions({ cautions: [], uncheckedKinds: [] })).toBe(
    'See tide, wind and swell before you go in',
  );
});

test.each([
  ['2027-01-16', 'Take care today'],
  ['2027-01-17', 'Take care tomorrow'],
  ['2027-01-18', 'Take care on Monday'],
])('the heading for %s is "%s"', (date, expectedText) => {
  expect(formatCautionsHeading(getDay(buildZone(), date, NOW_MS))).toBe(
    expectedText,
  );
});

test('a count of cautions is a minimum when data is missing', () => {
  const report = buildCautionReport({ blocks: { swell: { status: 'error' } } });

  expect(summarizeCautions(report)).toBe(
    'At least 1 thing to take care with today',
  );
});
