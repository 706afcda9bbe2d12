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

test("the list follows the control panel's position", async ({
  page,
  preview,
}) => {
  await preview.launch();
  await expect(preview.getBeachRow('Bondi Beach')).toBeVisible();

  await page.evaluate("flagside.setPosition('Cottesloe')");

  await expect(preview.getBeachRow('Cottesloe Beach')).toBeVisible();
});

test("the week's patrols share one axis at doubled text size", async ({
  page,
  preview,
}) => {
  await preview.launch();
  await preview.doubleTextSize();
  await preview.openBeach('Bondi Beach');
  const tracks = page.getByTestId('patrol-track');
  await expect(tracks).toHaveCount(7);

  await expect
    .poll(async () => {
      const today = await tracks.first().boundingBox();
      const lastDay = await tracks.last().boundingBox();
      return Math.abs(today!.x - lastDay!.x);
    })
    .toBeLessThan(1);
});

test.describe('on a 320 pt screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('denied location shows Settings without scrolling', async ({
    preview,
  }) => {
    await preview.launch({ query: 'location=denied' });

    await expect(preview.getButton('Settings')).toBeInViewport({ ratio: 0.9 });
  });

  test('a wide rating leaves room for the name at doubled text size', async ({
    preview,
  }) => {
    await preview.launch();
    await preview.doubleTextSize();

    const name = await preview.getText('Mackenzies Bay').boundingBox();
    expect(name?.width).toBeGreaterThan(190);
  });

  test("a beach's footer stays on one row at doubled text size", async ({
    preview,
  }) => {
    await preview.launch();
    await preview.doubleTextSize();
    await preview.openBeach('Bondi Beach');

    const directions = await preview.getButton('Directions').boundingBox();
    const emergency = await preview.getButton('Emergency').boundingBox();
    expect(emergency?.y).toBe(directions?.y);
  });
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
