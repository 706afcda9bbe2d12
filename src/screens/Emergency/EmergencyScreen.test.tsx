import { screen } from '@testing-library/react-native';
import { POSITIONS } from '../../../dev/fakes/positions';
import {
  advanceTime,
  applyChange,
  createTestContext,
  openBeach,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { LOCATION_TIMEOUT_MS } from '../../stores/LocationStore';
import { FIX_INTERVAL_MS } from './useFreshFix';

async function openEmergency() {
  await openTab('Safety');
  await pressControl(/^Emergency\? Call 000/);
}

async function launchApp(configureDevice = () => {}) {
  const context = createTestContext();
  configureDevice(context.device);
  await renderApp(context);
  return context;
}

test('Call 000 dials', async () => {
  const { device } = await launchApp();
  await openEmergency();
  await pressControl('Call 000');
  expect(device.externalApps.openedUrls).toEqual(['tel:000']);
});

test('it is one tap from Beach Detail', async () => {
  await launchApp();
  await openBeach();
  await pressControl(/^Emergency/);
  expect(screen.getByText('Read out your location')).toBeVisible();
});

test('a fresh install offline shows coordinates, age, accuracy and advice', async () => {
  await launchApp((device) => device.network.setConnected(false));
  await openEmergency();
  expect(screen.getByText('33.8892° S')).toBeVisible();
  expect(screen.getByText('151.2735° E')).toBeVisible();
  expect(
    screen.getByText('Found just now · accurate to about 12 m'),
  ).toBeVisible();
  expect(screen.getByText('No phone coverage?')).toBeVisible();
  expect(screen.getByText(/take something that floats/)).toBeVisible();
});

test('the beach is named offline after a relaunch, from the cached list', async () => {
  const context = await launchApp();
  await applyChange(() => context.device.network.setConnected(false));
  await renderApp(context);
  await openEmergency();
  expect(screen.getByText('Near Bondi Beach')).toBeVisible();
});

test('opening takes a new fix, and names no beach over 2 km from it', async () => {
  const { device } = await launchApp();
  device.location.position = { ...POSITIONS.Bondi, lat: -33.87 };
  await openEmergency();
  expect(screen.getByText('33.8700° S')).toBeVisible();
  expect(screen.queryByText(/^Near /)).toBeNull();
});

test('a satellite fix replaces the quick one', async () => {
  const { device } = await launchApp();
  jest
    .spyOn(device.location, 'getCurrentFix')
    .mockImplementation(async (accuracy) => ({
      status: 'located',
      fix: {
        ...POSITIONS.Bondi,
        accuracyM: accuracy === 'best' ? 4 : 90,
        timestampMs: Date.now(),
      },
    }));
  await openEmergency();
  expect(screen.getByText(/accurate to about 4 m/)).toBeVisible();
});

test('the fix follows the device while the screen is open', async () => {
  const { device } = await launchApp();
  await openEmergency();
  device.location.position = POSITIONS.Hobart;
  await advanceTime(FIX_INTERVAL_MS);
  expect(screen.getByText('42.8826° S')).toBeVisible();
});

test('an old fix shows its age and names no beach', async () => {
  const { device } = await launchApp();
  await openEmergency();
  device.location.setMode('noFix');
  await advanceTime(190_000);
  expect(screen.getByText(/^Found 3 min ago/)).toBeVisible();
  expect(screen.getByText('This is an old position')).toBeVisible();
  expect(screen.queryByText(/^Near /)).toBeNull();
});

test('the warning about an old fix precedes its coordinates', async () => {
  const { device } = await launchApp();
  await openEmergency();
  device.location.setMode('noFix');
  await advanceTime(190_000);
  const [firstText] = screen.getAllByText(/an old position|° S$/);
  expect(firstText).toHaveTextContent('This is an old position');
});

test('an approximate fix names no beach', async () => {
  await launchApp((device) => device.location.setMode('approximate'));
  await openEmergency();
  expect(screen.getByText(/accurate to about 6.0 km/)).toBeVisible();
  expect(screen.queryByText(/^Near /)).toBeNull();
});

test('with location denied it says how to describe the place, and still calls', async () => {
  const { device } = await launchApp(({ location }) =>
    location.setMode('denied'),
  );
  await openEmergency();
  expect(screen.getByText(/nearest road or beach marker/)).toBeVisible();
  await pressControl('Call 000');
  expect(device.externalApps.openedUrls).toEqual(['tel:000']);
});

test('Retry locates again after a timeout', async () => {
  const { device } = await launchApp(({ location }) =>
    location.setMode('noFix'),
  );
  await openEmergency();
  await advanceTime(LOCATION_TIMEOUT_MS);
  device.location.setMode('granted');
  await pressControl('Retry');
  expect(screen.getByText('33.8892° S')).toBeVisible();
});

test('the CPR link opens the article', async () => {
  await launchApp();
  await openEmergency();
  await pressControl(/^How to give CPR/);
  expect(
    screen.getByText('Start CPR: 30 compressions, then 2 breaths'),
  ).toBeVisible();
});
