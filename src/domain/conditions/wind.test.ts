import { getArrowRotationDeg, getCompassAbbreviation } from './compass';
import { formatWind, getShoreRelation } from './wind';

test('regression case 5: 10 m/s from 90° reads "E 36 km/h"', () => {
  expect(formatWind({ windSpeedMs: 10, windFromDeg: 90 })).toBe('E 36 km/h');
});

test('regression case 5: the arrow of a wind from 90° is rotated 270°', () => {
  expect(getArrowRotationDeg(90)).toBe(270);
});

test.each([0, 22, 350, 360])('regression case 5: %d° reads "N"', (fromDeg) => {
  expect(getCompassAbbreviation(fromDeg)).toBe('N');
});

test('a null speed is not shown as calm', () => {
  expect(formatWind({ windSpeedMs: null, windFromDeg: 90 })).toBeNull();
});

test.each([
  [10, 'onshore'],
  [325, 'onshore'],
  [324, 'cross-shore'],
  [144, 'cross-shore'],
  [145, 'offshore'],
  [235, 'offshore'],
  [null, null],
])('at a beach facing 10°, wind from %s is %s', (windFromDeg, expected) => {
  expect(getShoreRelation({ windFromDeg }, 10)).toBe(expected);
});
