import type { Page } from '@playwright/test';
import { BUNDLED_ARTICLES } from '../../src/assets/generated/bundledGuide';
import { GUIDE_LINKS, type GuideLink } from '../../src/domain/guideLinks';
import { expect, test, type Preview } from '../e2e/support/preview';
import { saveScreenshot } from '../e2e/support/saveScreenshot';

const EMERGENCY_CARD = /^Emergency\? Call 000/;
const EMERGENCY_STATES = [
  { name: 'located', text: 'Near Bondi Beach' },
  { name: 'inland', text: 'Latitude', query: 'position=Alice Springs' },
  {
    name: 'approximate',
    text: 'Turn on precise location',
    query: 'location=approximate',
  },
  { name: 'denied', text: 'Turn on in Settings', query: 'location=denied' },
  { name: 'locating', text: 'Finding your location', query: 'location=noFix' },
];

/** Grows the viewport until the screen no longer scrolls, and saves it. */
async function saveWholeScreen(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.evaluate('document.fonts.ready');
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('#phone div')]
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    ...viewport,
    height: viewport.height + hiddenHeight,
  });
  await saveScreenshot(page, name);
  await page.setViewportSize(viewport);
}

async function openSafety(preview: Preview, query = ''): Promise<void> {
  await preview.launch({ query });
  await preview.openTab('Safety');
}

async function saveWithBothTextSizes(
  preview: Preview,
  name: string,
): Promise<void> {
  await saveWholeScreen(preview.page, name);
  // A browser reports no font scale; this width selects the large-text layout.
  await preview.page.setViewportSize({ width: 299, height: 568 });
  await preview.doubleTextSize();
  await saveWholeScreen(preview.page, `${name}-large-text`);
}

test('safety', async ({ page, preview }) => {
  await openSafety(preview);
  await saveScreenshot(page, 'safety-top');
  await saveWithBothTextSizes(preview, 'safety');
});

test('every article', async ({ page, preview }) => {
  test.slow();
  await openSafety(preview, 'network=offline');
  for (const { id, title, images } of BUNDLED_ARTICLES) {
    await preview.getButton(title).click();
    await expect(page.getByRole('img')).toHaveCount(images.length);
    await saveWholeScreen(page, `article-${id}`);
    await preview.getButton('Back').click();
  }
});

test('article: sections and large text', async ({ page, preview }) => {
  await openSafety(preview);
  await preview.getButton('First aid').click();
  await preview.getButton('Jump to a section').click();
  await saveScreenshot(page, 'article-sections');
  await preview.getButton('Severe bleeding').click();
  await expect(preview.getButton('Close')).toBeHidden();
  await saveScreenshot(page, 'article-after-jump');
  await preview.doubleTextSize();
  await saveScreenshot(page, 'article-large-text');
});

/** No control opens an unknown id, so this takes `navigation` from React's tree. */
async function navigateToArticle(
  preview: Preview,
  link: GuideLink,
): Promise<void> {
  await preview.getButton('Rip currents').evaluate((element, params) => {
    const [, elementFiber] = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )!;
    let fiber = elementFiber;
    while (!fiber.memoizedProps?.navigation) {
      fiber = fiber.return;
    }
    fiber.memoizedProps.navigation.navigate('Article', params);
  }, link);
}

test('article: unknown id', async ({ page, preview }) => {
  await openSafety(preview);
  await navigateToArticle(preview, { articleId: 'unknown' });
  await expect(preview.getButton('See all topics')).toBeVisible();
  await saveScreenshot(page, 'article-unknown');
});

test('article: opened at a section', async ({ page, preview }) => {
  await openSafety(preview);
  await navigateToArticle(preview, GUIDE_LINKS.sharks);
  await expect(page.getByRole('heading', { name: 'Sharks' })).toBeInViewport();
  await saveScreenshot(page, 'article-at-section');
});

test('a new topic whose stored image is damaged', async ({ page, preview }) => {
  const article = {
    ...BUNDLED_ARTICLES[0],
    id: 'snorkelling',
    topic: 'snorkelling',
    title: 'Snorkelling',
    order: 12,
    body: '![Two snorkellers swim side by side.](reef.svg)\n\n## Before you go\n\n1. **Take a friend**\n   Stay together.',
    svgsByName: { 'reef.svg': '<svg' },
  };
  await preview.launch();
  await page.evaluate(`(async () => {
    const { files, storage } = flagside.device;
    await files.writeText('guide/snorkelling.1.json', ${JSON.stringify(JSON.stringify({ ...article, version: 1 }))});
    await storage.setItem('guide/versions', '{"version":1,"value":[{"id":"snorkelling","version":1}]}');
  })()`);
  await preview.openTab('Safety');
  await preview.getButton('Snorkelling').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'safety-new-topic');
  await preview.getButton('Snorkelling').click();
  await expect(preview.getText('Two snorkellers')).toBeVisible();
  await saveScreenshot(page, 'article-damaged-image');
});

for (const { name, text, query } of EMERGENCY_STATES) {
  test(`emergency: ${name}`, async ({ page, preview }) => {
    await openSafety(preview, query);
    await preview.getButton(EMERGENCY_CARD).click();
    await expect(preview.getText(text)).toBeVisible();
    await saveScreenshot(page, `emergency-${name}`);
  });
}

test('emergency: whole screen', async ({ preview }) => {
  await openSafety(preview);
  await preview.getButton(EMERGENCY_CARD).click();
  await expect(preview.getText('Near Bondi Beach')).toBeVisible();
  await saveWithBothTextSizes(preview, 'emergency');
});

test('emergency: old fix', async ({ page, preview }) => {
  await page.clock.install();
  await openSafety(preview);
  await preview.getButton(EMERGENCY_CARD).click();
  await expect(preview.getText('Near Bondi Beach')).toBeVisible();
  await page.evaluate("flagside.setLocationMode('noFix')");
  await page.clock.fastForward('12:00');
  await expect(preview.getText('This is an old position')).toBeVisible();
  await saveScreenshot(page, 'emergency-old-fix');
});

test('emergency: no fix', async ({ page, preview }) => {
  await page.clock.install();
  await openSafety(preview, 'location=noFix');
  await preview.getButton(EMERGENCY_CARD).click();
  await expect(preview.getText('Finding your location')).toBeVisible();
  await page.clock.fastForward(21_000);
  await expect(preview.getButton('Retry')).toBeVisible();
  await saveScreenshot(page, 'emergency-no-fix');
});

test('about', async ({ preview }) => {
  await openSafety(preview);
  await preview.getButton(/^About Flagside/).click();
  await expect(preview.getText('Know the limits')).toBeVisible();
  await saveWithBothTextSizes(preview, 'about');
});
