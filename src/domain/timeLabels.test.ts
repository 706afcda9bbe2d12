import { buildZone, NOW_MS } from '../../test/builders';
import { formatTime, formatTimeAndDay, formatTimeRange } from './timeLabels';

const INSTANT_MS = Date.parse('2027-01-15T22:30:00Z');
const LONDON_OFFSET_MINUTES = 0;
const HOBART_OFFSET_MINUTES = 660;

test.each([
  ['Australia/Sydney', '9:30 am AEDT'],
  ['Australia/Adelaide', '9:00 am ACDT'],
  ['Australia/Brisbane', '8:30 am AEST'],
  ['Australia/Darwin', '8:00 am ACST'],
  ['Australia/Eucla', '7:15 am +0845'],
  ['Australia/Perth', '6:30 am AWST'],
])(
  'regression case 2: a device in London shows %s as %s',
  (timezone, expected) => {
    expect(
      formatTime(buildZone(timezone, LONDON_OFFSET_MINUTES), INSTANT_MS),
    ).toBe(expected);
  },
);

test('regression case 2: a device in Hobart shows Sydney without an abbreviation', () => {
  expect(
    formatTime(
      buildZone('Australia/Sydney', HOBART_OFFSET_MINUTES),
      INSTANT_MS,
    ),
  ).toBe('9:30 am');
});

test('a range names a foreign zone once', () => {
  const endMs = Date.parse('2027-01-16T17:00:00+08:00');

  expect(formatTimeRange(buildZone('Australia/Perth'), INSTANT_MS, endMs)).toBe(
    '6:30 am – 5 pm AWST',
  );
});

test.each([
  ['2027-01-16T23:59:00+11:00', '11:59 pm'],
  ['2027-01-15T16:30:00+11:00', '4:30 pm yesterday'],
  ['2027-01-17T00:00:00+11:00', '12:00 am tomorrow'],
  ['2027-01-23T09:00:00+11:00', '9:00 am on Sat 23 Jan'],
])('formatTimeAndDay gives %s as "%s"', (instant, expected) => {
  expect(formatTimeAndDay(buildZone(), Date.parse(instant), NOW_MS)).toBe(
    expected,
  );
});
