import { buildReport } from '../builders';
import { editResponses, LONG_BEACH_NAME } from '../e2e/support/editResponses';
import { expect, test, type Preview } from '../e2e/support/preview';
import { saveScreenshot } from '../e2e/support/saveScreenshot';

/** Nearly white, which is the worst case for the header's white text. */
const PALE_PHOTO = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <path d="M0 0h800v600H0z" fill="#F4FAFF"/>
  <path d="M0 250h800v150H0z" fill="#9FDDE3"/>
  <path d="M0 380h800v220H0z" fill="#FFF8E6"/>
</svg>`;

async function openLoadedBeach(
  preview: Preview,
  name: string,
  hour = 10,
): Promise<void> {
  await preview.launch({ hour });
  await preview.openBeach(name);
  await expect(preview.getText('About this beach')).toBeVisible();
}

const BEACHES = [
  { state: 'patrolled', name: 'Bondi Beach' },
  { state: 'unrated', name: 'Mackenzies Bay' },
  { state: 'closed', name: 'Tamarama Beach' },
  { state: 'later', name: 'Clovelly Beach' },
  { state: 'night', name: 'Bronte Beach', hour: 22 },
  { state: 'dusk', name: 'Coogee Beach', hour: 19 },
];

for (const { state, name, hour } of BEACHES) {
  test(`beach detail: ${state}`, async ({ page, preview }) => {
    await openLoadedBeach(preview, name, hour);
    await saveScreenshot(page, `detail-${state}`);
    await preview.scrollBy(560);
    await saveScreenshot(page, `detail-${state}-scrolled`);
  });
}

test('beach detail: summary and facilities', async ({ page, preview }) => {
  await openLoadedBeach(preview, 'Bondi Beach');
  await preview.getButton('Read more').click();
  await preview.scrollBy(3000);
  await saveScreenshot(page, 'detail-summary');
});

test('beach detail: hazard scale', async ({ page, preview }) => {
  await openLoadedBeach(preview, 'Bondi Beach');
  await preview.getButton('What the rating means').click();
  await expect(preview.getText('The hazard scale')).toBeVisible();
  await saveScreenshot(page, 'detail-hazard-scale');
});

for (const [state, name] of [
  ['closed', 'Tamarama Beach'],
  ['empty', 'Bronte Beach'],
  ['reopened', 'Maroubra Beach'],
]) {
  test(`hazards: ${state}`, async ({ page, preview }) => {
    await openLoadedBeach(preview, name);
    await preview.openTab('Hazards');
    await saveScreenshot(page, `hazards-${state}`);
  });
}

test('beach detail: long name, major hazard and photos', async ({
  page,
  preview,
}) => {
  await page.route('**/photo.svg', (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: PALE_PHOTO }),
  );
  await editResponses(page, /bondi-beach(\?|$)/, ({ beach }) => {
    beach.name = LONG_BEACH_NAME;
    beach.imageUrl = `${process.env.API_URL}/photo.svg`;
    beach.activeReports = [
      buildReport({
        type: 'shark',
        severity: 'major',
        note: 'A 3 m shark was seen off the northern end.',
        reportedAt: beach.patrolSessions[0].start,
        photoUrl: '/photo.svg',
      }),
    ];
  });
  await openLoadedBeach(preview, 'Bondi Beach');
  await saveScreenshot(page, 'detail-major-hazard');
  await preview.openTab('Hazards');
  await preview.scrollBy(560);
  await saveScreenshot(page, 'hazards-photo');
});

test('beach detail: failed refresh', async ({ page, preview }) => {
  await openLoadedBeach(preview, 'Bondi Beach');
  await page.route('**/beaches/bondi-beach*', (route) =>
    route.fulfill({ status: 503, json: {} }),
  );
  await page.evaluate("flagside.setPosition('Bondi')");
  await expect(preview.getText("Couldn't refresh")).toBeVisible();
  await saveScreenshot(page, 'detail-failed-refresh');
});

test('beach detail: loading', async ({ page, preview }) => {
  await page.route('**/beaches/bondi-beach*', () => undefined);
  await preview.launch();
  await preview.openBeach('Bondi Beach');
  await saveScreenshot(page, 'detail-loading');
});

test('beach detail: offline and never fetched', async ({ page, preview }) => {
  await preview.launch();
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
  await preview.setOnline(false);
  await preview.openBeach('Bondi Beach');
  await preview.scrollBy(560);
  await saveScreenshot(page, 'detail-offline');
});

test('beach detail: no longer listed', async ({ page, preview }) => {
  await page.route('**/beaches/bondi-beach*', (route) =>
    route.fulfill({ status: 404, json: {} }),
  );
  await preview.launch();
  await preview.getBeachRow('Bondi Beach').click();
  await expect(preview.getText('no longer listed')).toBeVisible();
  await saveScreenshot(page, 'detail-not-found');
});

test('doubled text', async ({ page, preview }) => {
  await preview.launch();
  await expect(preview.getText('Closest first')).toBeVisible();
  await preview.doubleTextSize();
  await saveScreenshot(page, 'large-text-nearby');
  await preview.getBeachRow('Clovelly Beach').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'large-text-rows');
  await preview.openBeach('Tamarama Beach');
  await preview.scrollBy(200);
  await saveScreenshot(page, 'large-text-closure');
  await preview.getText('Tue').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'large-text-patrols');
  await preview.getText('Hazard rating').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'large-text-overview');
});

test('regression case 15: an extreme rating at doubled text size', async ({
  page,
  preview,
}) => {
  await editResponses(page, '**/beaches/nearby*', ({ beaches }) => {
    const beach = beaches.find(({ name }) => name === 'Clovelly Beach');
    Object.assign(beach, { hazardRating: 9, hazardLabel: 'extreme' });
  });
  await preview.launch();
  await preview.doubleTextSize();
  await preview.getButton(/^Directions to/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'large-text-patrol-card');
  await preview.getBeachRow('Mackenzies Bay').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'large-text-unrated');
  await preview.getBeachRow('Clovelly Beach').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'large-text-extreme');
});
