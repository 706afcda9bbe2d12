import { formatDistance, getDistanceKm } from './position';

test('one degree of latitude is 111.195 km', () => {
  expect(
    getDistanceKm({ lat: -33, lng: 151 }, { lat: -34, lng: 151 }),
  ).toBeCloseTo(111.195, 3);
});

test('distance is measured across the antimeridian', () => {
  expect(
    getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }),
  ).toBeCloseTo(111.195, 3);
});

test.each([
  [0.44, '0.4 km'],
  [9.96, '10 km'],
  [290.2, '290 km'],
  [3290.4, '3,290 km'],
])('formatDistance gives %f as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
