import {
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { putJson } from '../../../dev/devServer';
import { getOffsetToSydneyHourMs } from '../../../dev/sydneyTime';
import { doubleTextSizeInPage } from './largeText';

/** A phone's status bar and home indicator. */
const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

interface LaunchOptions {
  /** The hour in Sydney, for both the app and the server. */
  hour?: number;
  /** Such as `position=Darwin&location=denied&network=offline`. */
  query?: string;
}

/** Drives the app in the browser preview, against the real server. */
export class Preview {
  constructor(readonly page: Page) {}

  async launch({ hour = 10, query = '' }: LaunchOptions = {}): Promise<void> {
    const offsetMs = getOffsetToSydneyHourMs(hour);
    await putJson(`${process.env.API_URL}/dev/clock`, { offsetMs });
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await this.page.goto(`/?${query}`);
    await expect(this.page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches only text of the screen on top. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getBeachRow(name: string): Locator {
    return this.getButton(new RegExp(`^${name}\\. `)).first();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async openBeach(name: string): Promise<void> {
    await this.getBeachRow(name).click();
    await expect(this.getButton('Share')).toBeVisible();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(`flagside.setOnline(${isOnline})`);
  }

  /** Scrolls whatever is under the middle of the screen. */
  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(8, 380);
    await this.page.mouse.wheel(0, distance);
    await this.page.waitForTimeout(300);
  }

  async doubleTextSize(): Promise<void> {
    await this.page.evaluate(doubleTextSizeInPage);
  }
}

/** Adds `preview`, and fails a test whose page throws. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(new Preview(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
