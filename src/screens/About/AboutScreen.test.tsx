import { screen } from '@testing-library/react-native';
import {
  createTestContext,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openAbout() {
  const context = createTestContext();
  await renderApp(context);
  await openTab('Safety');
  await pressControl(/^About Flagside/);
  return context;
}

test('About shows the version, limits, privacy and credits', async () => {
  const { services } = await openAbout();
  expect(screen.getByText(`Version ${services.appVersion}`)).toBeVisible();
  expect(screen.getByText('Alerts can be late')).toBeVisible();
  expect(screen.getByText('Stored on your phone')).toBeVisible();
  expect(screen.getByText(/Open Database Licence/)).toBeVisible();
});

test('a credit opens its source', async () => {
  const { device } = await openAbout();
  await pressControl('GeoNames');
  expect(device.externalApps.openedUrls).toEqual(['https://www.geonames.org/']);
});
