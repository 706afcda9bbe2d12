import type { Page } from '@playwright/test';
import { DAY_MS } from '../../src/domain/durations';
import { chooseProviderMode, openConditions } from '../e2e/support/conditions';
import { expect, test } from '../e2e/support/preview';
import { saveScreenshot } from '../e2e/support/saveScreenshot';
import { chooseFutureDate, searchFor } from '../e2e/support/search';
import { ConditionsRecords } from '../fakeServer/conditionsRecords';

const PAGE_PADDING = 12;

/** Grows the viewport until the whole tab fits, and saves it. */
async function saveWholeTab(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const hiddenHeight = await page
    .getByTestId('beach-scroll-view')
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  await page.setViewportSize({
    width: viewport.width,
    height: viewport.height + hiddenHeight + PAGE_PADDING,
  });
  await saveScreenshot(page, `conditions-${name}`);
  await page.setViewportSize(viewport);
}

const BEACH_STATES = [
  { name: 'day' },
  { name: 'night', hour: 22 },
  { name: 'cottesloe', position: 'Cottesloe', beach: 'Cottesloe Beach' },
  { name: 'darwin', position: 'Darwin', beach: 'Mindil Beach' },
];

for (const { name, ...options } of BEACH_STATES) {
  test(`conditions: ${name}`, async ({ page, preview }) => {
    await openConditions(preview, options);
    await saveWholeTab(page, name);
  });
}

test('conditions: teaser', async ({ page, preview }) => {
  await openConditions(preview);
  await preview.openTab('Overview');
  await preview.getButton(/^Conditions\. /).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'conditions-teaser');
});

test('conditions: a thunderstorm, then a gale', async ({ page, preview }) => {
  await openConditions(preview, { hour: 6 });
  const days = page.getByRole('radio');
  const labels = await days.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel),
  );
  // The fake provider's gale follows its thunderstorm.
  const stormIndex = labels.findIndex((label) => label?.includes('Thunder'));
  await days.nth(Math.max(0, stormIndex)).click();
  await saveWholeTab(page, 'thunderstorm');
  await days.nth((stormIndex + 1) % labels.length).click();
  await saveWholeTab(page, 'gale');
});

test('conditions: values under a finger', async ({ page, preview }) => {
  await openConditions(preview);
  await page.getByRole('img', { name: /^Wind chart/ }).hover();
  await page.mouse.down();
  await expect(page.getByTestId('chart-readout').first()).toBeVisible();
  await saveScreenshot(page, 'conditions-scrub');
});

for (const [name, dayCount] of [
  ['future-date', 6],
  ['beyond-forecast', 20],
] as const) {
  test(`conditions: ${name}`, async ({ page, preview }) => {
    await preview.launch();
    await preview.openTab('Search');
    await chooseFutureDate(preview, dayCount);
    await searchFor(preview, 'bondi');
    await preview.openBeach('Bondi Beach');
    await preview.openTab('Conditions');
    await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
    await saveScreenshot(page, `conditions-${name}`);
  });
}

test('conditions: an estimate with one event a day, and gaps', async ({
  page,
  preview,
}) => {
  const records = new ConditionsRecords(new Date().toISOString());
  const omitAfternoon = (hour: number) => (hour > 12 && hour < 17 ? null : {});
  const json = records.buildConditions({
    forecast: records.buildForecast(omitAfternoon),
    swell: records.buildSwell(omitAfternoon),
    tide: records.buildTide({
      lowM: -0.62,
      highM: 0.71,
      halfPeriodMs: DAY_MS,
      source: {
        kind: 'estimate',
        stationName: null,
        distanceKm: null,
        datum: 'meanSeaLevel',
      },
    }),
  });
  await page.route('**/conditions', (route) => route.fulfill({ json }));
  await openConditions(preview);
  await saveWholeTab(page, 'estimate-and-gaps');
});

test('conditions: large text', async ({ page, preview }) => {
  await openConditions(preview);
  await preview.doubleTextSize();
  await saveWholeTab(page, 'large-text');
});

test('conditions: offline the next morning', async ({ page, preview }) => {
  await openConditions(preview, { hour: 16 });
  await preview.setOnline(false);
  await page.evaluate(`
    flagside.device.clock.offsetMs += 15 * 3600 * 1000;
    flagside.device.lifecycle.leaveAndReturn();
  `);
  await expect(preview.getText(/^Forecast for/)).toBeVisible();
  await saveWholeTab(page, 'offline');
});

test('conditions: the request fails', async ({ page, preview }) => {
  await page.route('**/conditions', (route) =>
    route.fulfill({ status: 503, json: {} }),
  );
  await preview.launch();
  await preview.openBeach('Bondi Beach');
  await preview.openTab('Conditions');
  await expect(preview.getButton('Retry')).toBeVisible();
  await saveScreenshot(page, 'conditions-request-failure');
});

test.describe('with a faulty provider', () => {
  test.afterEach(({ preview }) => chooseProviderMode(preview, 'ok'));

  for (const { mode, text } of [
    { mode: 'failing', text: "Couldn't load the wind forecast" },
    { mode: 'empty', text: 'Not available for this beach' },
  ]) {
    test(`conditions: ${mode}`, async ({ page, preview }) => {
      await openConditions(preview, { providerMode: mode });
      await expect(preview.getText(text)).toBeVisible();
      await saveWholeTab(page, `provider-${mode}`);
    });
  }

  test('conditions: slow', async ({ page, preview }) => {
    await preview.launch();
    await chooseProviderMode(preview, 'slow');
    await preview.openBeach('Bondi Beach');
    await preview.openTab('Conditions');
    await expect(page.getByLabel('Loading conditions')).toBeVisible();
    await saveScreenshot(page, 'conditions-provider-slow');
  });
});
