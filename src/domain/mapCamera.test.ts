import { getVisibleBounds, isSameView, MIN_ZOOM } from './mapCamera';

test('a 512-point square at zoom 0 is the whole Web Mercator world', () => {
  const bounds = getVisibleBounds(
    { lat: 0, lng: 0, zoom: 0 },
    { width: 512, height: 512 },
  );

  expect(bounds).toEqual({
    south: expect.closeTo(-85.0511, 4),
    west: -180,
    north: expect.closeTo(85.0511, 4),
    east: 180,
  });
});

test('regression case 13: across 180°, east stays greater than west', () => {
  const bounds = getVisibleBounds(
    { lat: -28, lng: 170, zoom: 3 },
    { width: 512, height: 512 },
  );

  expect(bounds).toMatchObject({ west: 147.5, east: 192.5 });
});

test('a tall view of the pole stays within valid latitudes', () => {
  const bounds = getVisibleBounds(
    { lat: -85, lng: 0, zoom: MIN_ZOOM },
    { width: 1024, height: 1366 },
  );

  expect(bounds.south).toBeGreaterThanOrEqual(-90);
});

test('longitudes 360° apart are the same view', () => {
  const camera = { lat: -28, lng: 190, zoom: 5 };

  expect(isSameView(camera, { ...camera, lng: -170 })).toBe(true);
});
