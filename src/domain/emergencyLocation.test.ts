import {
  canNameBeach,
  formatFixAccuracy,
  formatFixAge,
} from './emergencyLocation';

const FIX = { accuracyM: 0, timestampMs: 0 };

test('canNameBeach ends at 2 km', () => {
  expect(canNameBeach(FIX, 2, 0)).toBe(true);
  expect(canNameBeach(FIX, 2.01, 0)).toBe(false);
});

test('canNameBeach adds the accuracy to the distance', () => {
  expect(canNameBeach({ ...FIX, accuracyM: 600 }, 1.5, 0)).toBe(false);
});

test('canNameBeach ends two minutes after the fix', () => {
  expect(canNameBeach(FIX, 1, 120_000)).toBe(true);
  expect(canNameBeach(FIX, 1, 120_001)).toBe(false);
});

test.each([
  [-9000, 'just now'],
  [59_999, 'just now'],
  [60_000, '1 min ago'],
  [3_599_999, '59 min ago'],
  [7_200_000, '2 h ago'],
])('formatFixAge gives an age of %d ms as "%s"', (nowMs, expected) => {
  expect(formatFixAge(FIX, nowMs)).toBe(expected);
});

test.each([
  [4.2, '5 m'],
  [6000, '6.0 km'],
])('formatFixAccuracy gives %d m as "%s"', (accuracyM, expected) => {
  expect(formatFixAccuracy({ ...FIX, accuracyM })).toBe(expected);
});
