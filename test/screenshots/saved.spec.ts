import type { Preview } from '../e2e/support/preview';
import { expect, test, type SavedDriver } from '../e2e/support/saved';
import { saveScreenshot } from '../e2e/support/saveScreenshot';

const TOAST_ANIMATION_MS = 700;

/** Saves three beaches and follows one, then relaunches to clear the toast. */
async function openFullList(preview: Preview, saved: SavedDriver) {
  await saved.followFirstBeach('Bondi Beach');
  await saved.saveBeach('Tamarama Beach');
  await saved.saveBeach('Bronte Beach');
  await preview.launch();
  await preview.openTab('Saved');
  await expect(preview.getText(/^Alerts last checked/)).toBeVisible();
  await expect(preview.getText('Patrolled now')).toBeVisible();
}

async function captureState(
  preview: Preview,
  text: string | RegExp,
  name: string,
) {
  await expect(preview.getText(text)).toBeVisible();
  await preview.page.waitForTimeout(TOAST_ANIMATION_MS);
  await saveScreenshot(preview.page, `saved-${name}`);
}

test.beforeEach(({ preview }) => preview.launch());

test('saved: empty', async ({ preview }) => {
  await preview.openTab('Saved');
  await captureState(preview, 'No saved beaches yet', 'empty');
});

test('saved: list, swipe and undo', async ({ page, preview, saved }) => {
  await openFullList(preview, saved);
  await captureState(preview, '3 beaches', 'list');
  await saved.dragRow('Tamarama Beach', 110);
  await captureState(preview, /^Remove$/, 'swipe');
  await page.mouse.move(10, 300, { steps: 4 });
  await page.mouse.up();
  await captureState(preview, 'Tamarama Beach removed', 'undo');
});

test('saved: notices', async ({ page, preview, saved }) => {
  await openFullList(preview, saved);
  await page.route('**/beaches?*', (route) =>
    route.fulfill({ status: 503, json: {} }),
  );
  await page.evaluate(
    `flagside.device.push.setPermission('denied'); flagside.device.lifecycle.leaveAndReturn()`,
  );
  await captureState(
    preview,
    "Couldn't refresh",
    'failure-and-notifications-off',
  );
});

test('saved: offline, then expired', async ({ page, preview, saved }) => {
  await openFullList(preview, saved);
  await preview.setOnline(false);
  await captureState(preview, "You're offline", 'offline');
  await page.evaluate(
    'flagside.device.clock.offsetMs += 25 * 3_600_000; flagside.device.lifecycle.leaveAndReturn()',
  );
  await captureState(preview, 'Status unknown', 'expired');
});

test('saved: no longer listed', async ({ page, preview, saved }) => {
  await saved.saveBeach('Bondi Beach');
  await page.route('**/beaches?*', (route) =>
    route.fulfill({ json: { beaches: [], mergedIds: {}, timezones: {} } }),
  );
  await preview.openTab('Saved');
  await captureState(preview, 'No longer listed', 'unlisted');
});

test('saved: notification and large text', async ({ preview, saved }) => {
  await openFullList(preview, saved);
  await saved.closeBeach('bondi-beach');
  await expect(preview.getBeachRow('Bondi Beach')).toContainText('Closed');
  await captureState(preview, 'Bondi Beach is closed', 'notification');
  await preview.getButton('Dismiss notification').click();
  await preview.doubleTextSize();
  await preview.scrollBy(2000);
  await captureState(preview, /^Alerts last checked/, 'large-text');
});

test('saved: star and bell', async ({ page, preview, saved }) => {
  await preview.openBeach('Bondi Beach');
  await page.evaluate(`flagside.device.push.setPermission('denied')`);
  await preview.getButton('Follow').click();
  await captureState(preview, 'Notifications are off', 'permission-toast');

  await page.evaluate(`flagside.device.push.setPermission('granted')`);
  const response = saved.waitForFollowResponse('PUT');
  await preview.getButton('Follow').click();
  await response;
  await captureState(preview, 'Alerts can be late', 'first-follow');
  await preview.getButton('Got it').click();

  await preview.getButton('Unfollow').click();
  await preview.getButton('Follow').click();
  await captureState(preview, 'Alerts are on for closures', 'follow-toast');
});

test('saved: loading, then unreadable storage', async ({ page, preview }) => {
  // The preview assigns `flagside` before it renders the app.
  await page.addInitScript(`{
    const keys = new Promise((_resolve, reject) => { window.rejectKeys = reject; });
    let controls;
    Object.defineProperty(window, 'flagside', {
      get: () => controls,
      set: (value) => {
        controls = value;
        controls.device.storage.getAllKeys = () => keys;
      },
    });
  }`);
  await preview.launch();
  await preview.openTab('Saved');
  await expect(page.getByLabel('Loading saved beaches')).toBeVisible();
  await saveScreenshot(page, 'saved-loading');

  await page.evaluate(`rejectKeys(new Error('The database is locked'))`);
  await captureState(
    preview,
    "Couldn't open your saved beaches",
    'read-failure',
  );
});

test('saved: follow refused', async ({ page, preview }) => {
  await page.route('**/follows/*', (route) =>
    route.fulfill({ status: 409, json: {} }),
  );
  await preview.openBeach('Bondi Beach');
  await preview.getButton('Follow').click();
  await captureState(preview, "Couldn't turn on alerts", 'follow-refused');
});

test('saved: storage failure', async ({ page, preview }) => {
  await preview.openBeach('Bondi Beach');
  await page.evaluate(
    `void (flagside.device.storage.setItem = () => Promise.reject(new Error()))`,
  );
  await preview.getButton('Save').click();
  await captureState(preview, "Couldn't save that change", 'storage-failure');
});
