import { buildDirectionsUrl } from './mapLinks';

const BEACH = { name: 'Rye (Ocean) & Back', lat: -38.41, lng: 144.8 };

test('iOS gets an Apple Maps route', () => {
  expect(buildDirectionsUrl(BEACH, 'ios')).toBe(
    'https://maps.apple.com/?daddr=-38.41,144.8',
  );
});

test('Android gets a geo URI whose label is escaped', () => {
  expect(buildDirectionsUrl(BEACH, 'android')).toBe(
    'geo:-38.41,144.8?q=-38.41,144.8(Rye%20Ocean%20%26%20Back)',
  );
});
