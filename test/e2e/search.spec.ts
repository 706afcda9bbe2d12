import { expect, test } from './support/preview';
import { chooseFutureDate, searchFor } from './support/search';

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
