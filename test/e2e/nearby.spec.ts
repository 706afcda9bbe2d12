import { expect, test } from './support/preview';

test('Nearby lists 20 beaches around Bondi from one request', async ({
  page,
  preview,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await preview.launch();

  await expect(page.getByTestId('beach-row')).toHaveCount(20);
  await expect(page.getByTestId('beach-row').first()).toContainText(
    /Bondi Beach.*Patrolled now/,
  );
  expect(requestUrls.filter((url) => url.includes('/beaches'))).toHaveLength(1);
});

test('a closed beach leads to the nearest open, patrolled one', async ({
  page,
  preview,
}) => {
  await preview.launch();
  await preview.openBeach('Tamarama Beach');
  await expect(
    preview.getText('Beach closed. Do not enter the water.'),
  ).toBeVisible();

  await preview.getButton(/^Nearest open, patrolled beach/).click();

  await expect(page.getByTestId('patrol-card').last()).toContainText(
    'Patrolled now',
  );
});

test('"Patrolled only" leaves out closed and unpatrolled beaches', async ({
  page,
  preview,
}) => {
  await preview.launch();
  await expect(preview.getBeachRow('Tamarama Beach')).toBeVisible();

  await page.getByRole('switch', { name: 'Patrolled only' }).click();

  await expect(
    page.getByTestId('beach-row').filter({ hasText: /Closed|Not patrolled/ }),
  ).toHaveCount(0);
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();
});

test.describe('on a device in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test("patrol times are the beach's own, with their zone", async ({
    preview,
  }) => {
    await preview.launch();

    await expect(preview.getBeachRow('Bondi Beach')).toContainText(
      /Patrolled now.* pm AE[DS]T/,
    );
  });
});
