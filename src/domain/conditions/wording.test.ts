import { bindUnits, formatMetres, formatTemperature } from './wording';

test.each([
  [-0.62, '−0.62 m'],
  [-0.004, '0.00 m'],
  [1.656, '1.66 m'],
])('formatMetres gives %d as "%s"', (heightM, expectedText) => {
  expect(formatMetres(heightM, 2)).toBe(expectedText);
});

test('formatTemperature does not show null as zero', () => {
  expect(formatTemperature(null)).toBe('–');
});

test('bindUnits joins a number to its unit and to no other word', () => {
  expect(bindUnits('12 km/h by 3 pm, 2 more')).toBe(
    '12\u00A0km/h by 3\u00A0pm, 2 more',
  );
});

test('a duration does not wrap between its hours and minutes', () => {
  expect(bindUnits('in 1 h 15 min')).toBe('in 1\u00A0h\u00A015\u00A0min');
});
