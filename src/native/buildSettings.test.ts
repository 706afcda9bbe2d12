import { parseBuildSettings } from './buildSettings';

const RELEASE = { isRelease: true };
const apiUrl = 'https://api.flagside.example';

test('removes a trailing slash from apiUrl', () => {
  const settings = parseBuildSettings({ apiUrl: `${apiUrl}/v1/` }, RELEASE);
  expect(settings.apiUrl).toBe(`${apiUrl}/v1`);
});

test('defaults mapboxAccessToken to null', () => {
  expect(parseBuildSettings({ apiUrl }, RELEASE).mapboxAccessToken).toBeNull();
});

test('names API_URL when it is missing', () => {
  expect(() => parseBuildSettings({}, RELEASE)).toThrow('API_URL is required');
});

test.each([
  'http://api.flagside.example',
  'api.flagside.example',
  'https://',
  `${apiUrl}?version=1`,
])('rejects apiUrl %s in a release build', (url) => {
  expect(() => parseBuildSettings({ apiUrl: url }, RELEASE)).toThrow(
    'API_URL must be an https:// URL',
  );
});

test('accepts cleartext HTTP in a debug build', () => {
  const value = { apiUrl: 'http://localhost:8000' };
  expect(parseBuildSettings(value, { isRelease: false })).toMatchObject(value);
});

test('rejects a secret Mapbox token without printing it', () => {
  expect(() =>
    parseBuildSettings({ apiUrl, mapboxAccessToken: 'sk.secret' }, RELEASE),
  ).toThrow(
    new Error(
      'Invalid build settings: MAPBOX_ACCESS_TOKEN must be a public (pk.) token',
    ),
  );
});
