import { editResponses, LONG_BEACH_NAME } from '../e2e/support/editResponses';
import { expect, test } from '../e2e/support/preview';
import { saveScreenshot } from '../e2e/support/saveScreenshot';

const LAUNCH_STATES = [
  { name: 'list', text: 'Closest first' },
  { name: 'night', text: 'Closest first', hour: 22 },
  {
    name: 'other-timezone',
    text: 'Closest first',
    query: 'position=Cottesloe',
  },
  { name: 'no-patrols', text: 'Closest first', query: 'position=Darwin' },
  {
    name: 'approximate',
    text: 'Approximate location',
    query: 'location=approximate',
  },
  {
    name: 'prompt',
    text: 'Find the nearest patrolled beach',
    query: 'location=unanswered',
  },
  { name: 'denied', text: 'Location is off', query: 'location=denied' },
  {
    name: 'inland',
    text: 'No beaches within 100 km',
    query: 'position=Alice Springs',
  },
  { name: 'offline-empty', text: "You're offline", query: 'network=offline' },
];

for (const { name, text, ...options } of LAUNCH_STATES) {
  test(`nearby: ${name}`, async ({ page, preview }) => {
    await preview.launch(options);
    await expect(preview.getText(text)).toBeVisible();
    await saveScreenshot(page, `nearby-${name}`);
  });
}

test('nearby: loading, then no fix', async ({ page, preview }) => {
  await page.clock.install();
  await preview.launch({ query: 'location=noFix' });
  await saveScreenshot(page, 'nearby-loading');
  await page.clock.fastForward(21_000);
  await expect(preview.getText("Couldn't find your location")).toBeVisible();
  await saveScreenshot(page, 'nearby-no-fix');
});

test('nearby: offline with the last list', async ({ page, preview }) => {
  await preview.launch();
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
  await preview.setOnline(false);
  await expect(preview.getText("You're offline")).toBeVisible();
  await saveScreenshot(page, 'nearby-offline');
});

test('nearby: server failure', async ({ page, preview }) => {
  await page.route('**/beaches/nearby*', (route) =>
    route.fulfill({ status: 503, json: {} }),
  );
  await preview.launch();
  await expect(preview.getText("Couldn't load beaches")).toBeVisible();
  await saveScreenshot(page, 'nearby-failure');
});

test('nearby: none patrolled', async ({ page, preview }) => {
  await preview.launch({ hour: 22 });
  await page.getByRole('switch', { name: 'Patrolled only' }).click();
  await expect(preview.getButton('Show all beaches')).toBeVisible();
  await saveScreenshot(page, 'nearby-none-patrolled');
});

test('nearby: failed refresh', async ({ page, preview }) => {
  await preview.launch();
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
  await page.route('**/beaches/nearby*', (route) =>
    route.fulfill({ status: 503, json: {} }),
  );
  await page.evaluate("flagside.setPosition('Bondi')");
  await expect(preview.getText("Couldn't refresh")).toBeVisible();
  await saveScreenshot(page, 'nearby-failed-refresh');
});

test('nearby: no patrol within 100 km', async ({ page, preview }) => {
  await editResponses(page, '**/beaches/nearby*', (body) => {
    body.nearestPatrolledBeach = null;
    for (const beach of body.beaches) {
      Object.assign(beach, { patrolSessions: [], nextPatrolSession: null });
    }
  });
  await preview.launch();
  await expect(preview.getText('None within 100 km')).toBeVisible();
  await saveScreenshot(page, 'nearby-no-patrol-in-range');
});

test('nearby: long names', async ({ page, preview }) => {
  await editResponses(page, '**/beaches/nearby*', (body) => {
    body.beaches[0].name = LONG_BEACH_NAME;
    body.nearestPatrolledBeach.name = LONG_BEACH_NAME;
  });
  await preview.launch();
  await expect(preview.getText('Closest first')).toBeVisible();
  await saveScreenshot(page, 'nearby-long-name');
});

test('nearby: the last list without a fix', async ({ page, preview }) => {
  await preview.launch();
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
  await preview.launch({ query: 'location=noFix&network=offline' });
  await expect(preview.getText('Finding your location')).toBeVisible();
  await saveScreenshot(page, 'nearby-last-list');
});
