import { test, type Page } from '@playwright/test';

/** Saves the viewport as screenshots/<name>-<colour scheme>-<width>.png. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.evaluate('document.fonts.ready');
  await page.screenshot({
    path: `screenshots/${name}-${variant}.png`,
    animations: 'disabled',
  });
}
