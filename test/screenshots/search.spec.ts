import { expect, test } from '../e2e/support/preview';
import { saveScreenshot } from '../e2e/support/saveScreenshot';
import {
  chooseFutureDate,
  KEYBOARD_HEIGHT,
  searchFor,
} from '../e2e/support/search';

test.beforeEach(async ({ preview }) => {
  await preview.launch();
  await preview.openTab('Search');
});

test('search: suggestions', async ({ page, preview }) => {
  await expect(preview.getText('Popular coasts')).toBeVisible();
  await saveScreenshot(page, 'search-suggestions');
});

test('search: results, also above a keyboard', async ({ page, preview }) => {
  await searchFor(preview, 'coogee');
  await expect(preview.getText(/Coogee, WA/)).toBeVisible();
  await saveScreenshot(page, 'search-results');

  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await saveScreenshot(page, 'search-keyboard');
});

test('search: a place, today and in the future', async ({ page, preview }) => {
  await preview.getButton(/^Beaches near Byron Bay/).click();
  await expect(preview.getText('nearest first')).toBeVisible();
  await saveScreenshot(page, 'search-place');

  await chooseFutureDate(preview, 12);
  await preview.getButton(/^Time/).click();
  await page.getByLabel('Picked time').fill('14:00');
  await saveScreenshot(page, 'search-picker');
  await preview.getButton('Done').click();
  await expect(preview.getText(/patrolled on .* at 2:00 pm/)).toBeVisible();
  await saveScreenshot(page, 'search-future');

  await preview.doubleTextSize();
  await saveScreenshot(page, 'search-large-text');
});

test('search: no match', async ({ page, preview }) => {
  await searchFor(preview, 'qqqq');
  await expect(preview.getText('No beaches match')).toBeVisible();
  await saveScreenshot(page, 'search-empty');
});

test('search: no roster for the date', async ({ page, preview }) => {
  await chooseFutureDate(preview, 12);
  await searchFor(preview, 'mackenzies bay');
  await expect(preview.getText('No beaches match')).toBeVisible();
  await saveScreenshot(page, 'search-unpublished');
});

test('search: loading', async ({ page, preview }) => {
  await page.route('**/search?*', () => undefined);
  await searchFor(preview, 'lorne');
  await expect(page.getByLabel('Searching')).toBeVisible();
  await saveScreenshot(page, 'search-loading');
});

test('search: server failure', async ({ page, preview }) => {
  await page.route('**/search?*', (route) =>
    route.fulfill({ status: 503, json: {} }),
  );
  await searchFor(preview, 'lorne');
  await expect(preview.getText("Couldn't load results")).toBeVisible();
  await saveScreenshot(page, 'search-failure');
});

test('search: offline', async ({ page, preview }) => {
  await preview.openTab('Nearby');
  await preview.openBeach('Bondi Beach');
  await preview.getButton(/^Save/).click();
  await preview.getButton('Back').click();
  await preview.openTab('Search');
  await preview.setOnline(false);
  await expect(preview.getText('Your saved beaches')).toBeVisible();
  await saveScreenshot(page, 'search-offline');
});
