import { test, expect } from '@playwright/test';
import { saveScreenshot } from '../e2e/support/saveScreenshot';
test('probe', async ({ page, request }) => {
  page.on('pageerror', e => console.log('PAGEERROR', e.message));
  console.log(process.env.PREVIEW_URL, process.env.API_URL, (await request.get(process.env.API_URL + '/health')).status());
  await page.goto('/');
  await expect(page.getByText('Nearby').first()).toBeVisible();
  await saveScreenshot(page, 'stackprobe');
});
