import { expect, test } from './support/saved';

const EMPTY_TEXT = 'Tap the star on any beach to keep it here.';
/** Time for the worker to announce a closure that no socket is watching. */
const ANNOUNCEMENT_MS = 2000;

test.beforeEach(({ preview }) => preview.launch());

test('acceptance check 7: a published closure notifies a follower, and the tap opens Hazards', async ({
  page,
  preview,
  saved,
}) => {
  await saved.followFirstBeach('Bondi Beach');
  // With the catch-up request blocked, only the worker and socket can deliver.
  await page.route('**/alerts', (route) =>
    route.fulfill({ status: 503, json: {} }),
  );

  await saved.closeBeach('bondi-beach');
  await preview.getButton(/^Bondi Beach is closed/).click();

  await expect(
    page.getByRole('tab', { name: /^Hazards/, selected: true }),
  ).toBeVisible();
  await expect(page.getByTestId('alert-banner')).toContainText('Beach closed');
});

test('lifting a closure withdraws its notification and updates the open list', async ({
  preview,
  saved,
}) => {
  const notification = preview.getButton(/^Bondi Beach is closed/);
  await saved.followFirstBeach('Bondi Beach');
  await preview.openTab('Saved');
  await saved.closeBeach('bondi-beach');
  await expect(notification).toBeVisible();
  await expect(preview.getBeachRow('Bondi Beach')).toContainText('Closed');

  await saved.liftClosures();

  await expect(notification).toBeHidden();
  await expect(preview.getBeachRow('Bondi Beach')).not.toContainText('Closed');
});

test('a closure that is published while Nearby is loading still shows', async ({
  page,
  preview,
  saved,
}) => {
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
  // A cached list would be watched before the request is sent.
  await page.addInitScript('localStorage.clear()');
  await page.route(
    '**/beaches/nearby?*',
    async (route) => {
      const response = await route.fetch();
      await saved.closeBeach('bondi-beach');
      await page.waitForTimeout(ANNOUNCEMENT_MS);
      await route.fulfill({ response });
    },
    { times: 1 },
  );

  await preview.launch();

  await expect(preview.getBeachRow('Bondi Beach')).toContainText('Closed');
});

test('acceptance check 6: a swipe removes a beach, and Undo brings it back', async ({
  preview,
  saved,
}) => {
  await saved.saveBeach('Bondi Beach');
  await preview.openTab('Saved');

  await saved.swipeRow('Bondi Beach');
  await expect(preview.getText(EMPTY_TEXT)).toBeVisible();

  await preview.getButton('Undo').click();
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
});

test('a short drag neither removes nor opens a beach', async ({
  page,
  preview,
  saved,
}) => {
  await saved.saveBeach('Bondi Beach');
  await preview.openTab('Saved');

  await saved.dragRow('Bondi Beach', 60);
  await expect(preview.getText(/^Remove$/)).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText(/^Remove$/)).toHaveCount(0);
  await expect(preview.getButton('Share')).toBeHidden();
  await preview.openBeach('Bondi Beach');
});

test('a followed beach that is removed offline is unregistered after a restart', async ({
  page,
  preview,
  saved,
}) => {
  await saved.followFirstBeach('Bondi Beach');
  await preview.openTab('Saved');
  await preview.setOnline(false);
  await saved.dragRow('Bondi Beach', 200);
  await page.mouse.up();
  await expect(preview.getText(EMPTY_TEXT)).toBeVisible();

  const response = saved.waitForFollowResponse('DELETE');
  await preview.launch();

  expect((await response).status()).toBe(204);
});
