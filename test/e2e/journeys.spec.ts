import { expect, test } from './support/saved';
import { chooseFutureDate, searchFor } from './support/search';

test('a parent chooses a patrolled beach for this afternoon', async ({
  page,
  preview,
}) => {
  await preview.launch({ hour: 13 });
  await page.getByRole('switch', { name: 'Patrolled only' }).click();
  await preview.openBeach('Bondi Beach');
  await expect(page.getByTestId('patrol-card')).toContainText('Patrolled now');

  await preview.openTab('Conditions');
  await expect(preview.getText('Take care today')).toBeVisible();
  await preview.getButton('Directions').click();

  expect(
    await page.evaluate('flagside.device.externalApps.openedUrls[0]'),
  ).toContain('-33.8915,151.2767');
});

test('a traveller saves a beach in another state that is patrolled in three weeks', async ({
  page,
  preview,
  saved,
}) => {
  await preview.launch();
  await preview.openTab('Search');
  await chooseFutureDate(preview, 21);
  await searchFor(preview, 'noosa heads');
  await preview.getButton(/^Beaches near Noosa Heads/).click();
  await expect(preview.getBeachRow('Noosa Main Beach')).toContainText(
    /Lifeguards \d.* – .* pm/,
  );

  await saved.saveBeach('Noosa Main Beach');
  await preview.openTab('Saved');

  await expect(page.getByText('Noosa Heads, QLD')).toBeVisible();
});

test('someone with no signal and a fresh install finds their position and CPR', async ({
  page,
  preview,
}) => {
  await preview.launch({ query: 'position=Coles Bay&network=offline' });
  await preview.getButton('Safety guide').click();
  await preview.getButton(/^Emergency/).click();
  await expect(preview.getText('42.1247° S')).toBeVisible();

  await preview.getButton(/^How to give CPR/).click();

  await expect(
    page.getByRole('heading', { name: 'CPR' }).first(),
  ).toBeVisible();
});
