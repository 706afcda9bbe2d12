import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/preview';

test('an article opens offline, and a section can be jumped to', async ({
  page,
  preview,
}) => {
  await preview.launch({ query: 'network=offline' });
  await preview.openTab('Safety');
  await preview.getButton('First aid').click();
  await expect(page.getByRole('img').first()).toBeInViewport();

  await preview.getButton('Jump to a section').click();
  await preview.getButton('Heat stroke').click();
  await expect(
    page.getByRole('heading', { name: 'Heat stroke' }),
  ).toBeInViewport();
});

test('a standing hazard opens its article at the section about it', async ({
  page,
  preview,
}) => {
  await preview.launch();
  await preview.openBeach('Tamarama Beach');
  await preview.getButton('Rocks: read the safety advice').click();
  await expect(
    page.getByRole('heading', { name: 'Rocks and rock fishing' }),
  ).toBeInViewport();
});

test("a newer article and the server's images are kept for use offline", async ({
  page,
  preview,
}) => {
  const version = 1000;
  await page.route('**/guide/articles', (route) =>
    route.fulfill({ json: { articles: [{ id: 'cpr', version }] } }),
  );
  await page.route('**/guide/articles/cpr', async (route) => {
    const article = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...article, version, title: 'Revised CPR' },
    });
  });
  await preview.launch();
  await preview.openTab('Safety');
  await expect(preview.getButton('Revised CPR')).toBeVisible();

  await preview.launch({ query: 'network=offline' });
  await preview.openTab('Safety');
  await preview.getButton('Revised CPR').click();
  await expect(page.getByRole('img')).toHaveCount(4);
});

test('Emergency names the beach offline and dials 000', async ({
  page,
  preview,
}) => {
  await preview.launch();
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
  await preview.setOnline(false);
  await preview.openTab('Safety');
  await preview.getButton(/^Emergency\? Call 000/).click();
  await expect(preview.getText('Near Bondi Beach')).toBeInViewport();
  await preview.getButton('Call 000').click();
  expect(
    await page.evaluate('[...flagside.device.externalApps.openedUrls]'),
  ).toEqual(['tel:000']);
});

test('the safety screens have no serious accessibility violation', async ({
  page,
  preview,
}) => {
  await preview.launch();
  await preview.openTab('Safety');
  for (const name of ['Stingers', /^Emergency\?/, /^About Flagside/]) {
    await preview.getButton(name).click();
    await expect(preview.getButton('Back')).toBeVisible();
    const { violations } = await new AxeBuilder({ page })
      .include('#phone')
      .analyze();
    const seriousViolations = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(seriousViolations).toEqual([]);
    await preview.getButton('Back').click();
  }
});
