import { expect, test } from './support/preview';
import { chooseFutureDate, KEYBOARD_HEIGHT, searchFor } from './support/search';

test.beforeEach(async ({ preview }) => {
  await preview.launch();
  await preview.openTab('Search');
});

test('a misspelt name finds its beach', async ({ preview }) => {
  await searchFor(preview, 'cottosloe');

  await expect(preview.getBeachRow('Cottesloe Beach')).toBeVisible();
});

test('a town lists the beaches that are patrolled in three weeks', async ({
  page,
  preview,
}) => {
  await chooseFutureDate(preview, 21);
  await searchFor(preview, 'noosa heads');
  await preview.getButton(/^Beaches near Noosa Heads/).click();

  await expect(preview.getText('Within 25 km of Noosa Heads')).toBeVisible();
  await preview.openBeach('Noosa Main Beach');
  await expect(page.getByTestId('patrol-card')).toContainText(
    /Lifeguards \d.* – .* pm/,
  );
});

test('every suggested region has beaches', async ({ preview }) => {
  const suggestions = preview.getButton(/^Beaches near/);
  await expect(suggestions).toHaveCount(8);

  for (const suggestion of await suggestions.all()) {
    await suggestion.click();
    await expect(
      preview.getText(/^[1-9]\d* beach(es)?, nearest first/),
    ).toBeVisible();
    await preview.getButton('Back to search').click();
  }
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a region from the end of the list opens at the top', async ({
    preview,
  }) => {
    await preview.getButton(/^Beaches near Byron Bay/).click();

    await expect(preview.getText('nearest first')).toBeInViewport();
    await expect(preview.getButton('Back to search')).toBeInViewport();
  });

  test('the first result starts above the keyboard', async ({ preview }) => {
    await searchFor(preview, 'lorne');

    const result = await preview
      .getButton(/^Beaches near Lorne/)
      .first()
      .boundingBox();
    expect(result!.y + result!.height / 2).toBeLessThan(568 - KEYBOARD_HEIGHT);
  });
});
