import { MapDriver } from '../e2e/support/map';
import { expect, test } from '../e2e/support/preview';
import { saveScreenshot } from '../e2e/support/saveScreenshot';

async function openMap(preview, options = {}) {
  const map = new MapDriver(preview.page);
  await preview.launch(options);
  await preview.openTab('Map');
  await map.waitUntilIdle();
  return map;
}

const LAUNCH_STATES = [
  { name: 'night', hour: 22 },
  { name: 'approximate', query: 'location=approximate' },
  { name: 'inland', query: 'position=Alice Springs' },
  { name: 'gold-coast', query: 'position=Gold Coast' },
  { name: 'offline-empty', query: 'network=offline' },
];

for (const { name, ...options } of LAUNCH_STATES) {
  test(`map: ${name}`, async ({ page, preview }) => {
    await openMap(preview, options);
    await saveScreenshot(page, `map-${name}`);
  });
}

test('map: pins, card, list and an empty view', async ({ page, preview }) => {
  const map = await openMap(preview);
  await saveScreenshot(page, 'map-pins');
  await map.pressBeach('bondi-beach');
  await saveScreenshot(page, 'map-card');
  await preview.getButton(/\. List$/).click();
  await saveScreenshot(page, 'map-list');
  await preview.getButton('Close list').click();
  await map.dragBy(-280);
  await map.dragBy(-280);
  await expect(preview.getText('No beaches here')).toBeVisible();
  await saveScreenshot(page, 'map-empty');
});

test('map: an expanded cluster', async ({ page, preview }) => {
  const map = await openMap(preview);
  await map.pressBeach('tamarama-beach');
  await map.pressBeach('tamarama-beach');
  await saveScreenshot(page, 'map-cluster-expanded');
});

test('map: location denied', async ({ page, preview }) => {
  await openMap(preview, { query: 'location=denied' });
  await saveScreenshot(page, 'map-country');
  await preview.getButton('Recentre on my location').click();
  await expect(preview.getButton('Settings')).toBeVisible();
  await page.waitForTimeout(600);
  await saveScreenshot(page, 'map-recentre-denied');
});

test('map: offline with a saved beach', async ({ page, preview }) => {
  const map = await openMap(preview);
  await map.pressBeach('bondi-beach');
  await preview.openBeach('Bondi Beach');
  await preview.getButton('Save').click();
  await preview.getButton('Back').click();
  await expect(preview.getText('Bondi Beach saved')).toBeHidden();
  await preview.setOnline(false);
  await expect(preview.getText('Your saved beaches')).toBeVisible();
  await map.waitUntilIdle();
  await saveScreenshot(page, 'map-offline');
  await preview.getButton('Close list').click();
  await saveScreenshot(page, 'map-offline-pins');
});

test('map: loading, then a server failure', async ({ page, preview }) => {
  let releaseReply;
  const replyGate = new Promise((resolve) => (releaseReply = resolve));
  await page.route('**/beaches/in-bounds*', async (route) => {
    await replyGate;
    await route.fulfill({ status: 503, json: {} });
  });
  await preview.launch();
  await preview.openTab('Map');
  await expect(page.locator('[data-idle=true]')).toBeVisible();
  await saveScreenshot(page, 'map-loading');
  releaseReply();
  await expect(preview.getText("Couldn't load beaches")).toBeVisible();
  await saveScreenshot(page, 'map-failure');
});

test('map: large text', async ({ page, preview }) => {
  const map = await openMap(preview);
  await map.pressBeach('bondi-beach');
  await preview.doubleTextSize();
  await saveScreenshot(page, 'map-large-text');
});

test('map: no token', async ({ page, preview }) => {
  await preview.launch({ query: 'map=none' });
  await preview.openTab('Map');
  await expect(preview.getText("The map isn't available")).toBeVisible();
  await saveScreenshot(page, 'map-no-token');
});
