import type { Page } from '@playwright/test';
import { chooseProviderMode, openConditions } from './support/conditions';
import { expect, test } from './support/preview';

const DRAG_STEP_COUNT = 10;

/** Drags a finger from the middle of the wind chart, and leaves it down. */
async function dragOnWindChart(
  page: Page,
  distanceX: number,
  distanceY: number,
) {
  const chart = page.getByRole('img', { name: /^Wind chart/ });
  await chart.evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  const box = (await chart.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  // The events are sent at once, so a busy machine does not make them a hold.
  await Promise.all(
    Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, step) =>
      session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {
            x: box.x + box.width / 2 + (distanceX * step) / DRAG_STEP_COUNT,
            y: box.y + box.height / 2 + (distanceY * step) / DRAG_STEP_COUNT,
          },
        ],
      }),
    ),
  );
  return {
    chart,
    startY: box.y,
    liftFinger: () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      }),
  };
}

test("the server's conditions fill four charts and leave nothing unchecked", async ({
  page,
  preview,
}) => {
  await openConditions(preview);

  await page.getByRole('radio').last().click();

  await expect(page.getByRole('img', { name: / chart\. / })).toHaveCount(4);
  await expect(preview.getText(/Fort Denison.* gauge/)).toBeVisible();
  await expect(page.getByText('Missing data')).toHaveCount(0);
});

test('a sideways drag shows values until the finger lifts', async ({
  page,
  preview,
}) => {
  await openConditions(preview);
  const readout = page.getByTestId('card-Wind').getByTestId('chart-readout');

  const { liftFinger } = await dragOnWindChart(page, 82, 4);
  await expect(readout).toContainText(/^6 pm · \w+ \d+ km\/h/);

  await liftFinger();
  await expect(readout).toHaveCount(0);
});

test('a vertical drag on a chart scrolls the page', async ({
  page,
  preview,
}) => {
  await openConditions(preview);

  const { chart, startY } = await dragOnWindChart(page, 0, -150);

  await expect
    .poll(async () => (await chart.boundingBox())!.y)
    .toBeLessThan(startY - 100);
  await expect(page.getByTestId('chart-readout')).toHaveCount(0);
});

test('the tide outlasts a provider failure, and the wind returns after it', async ({
  page,
  preview,
}) => {
  await openConditions(preview, { providerMode: 'failing' });
  try {
    await expect(preview.getButton('Retry the wind forecast')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Tide chart/ })).toBeVisible();
  } finally {
    await chooseProviderMode(preview, 'ok');
  }

  await expect(page.getByRole('img', { name: /^Wind chart/ })).toBeVisible();
});
