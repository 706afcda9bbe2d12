import { defineConfig, type Project } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/chromium';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const COLOR_SCHEMES = ['light', 'dark'] as const;

const screenshotProjects = COLOR_SCHEMES.flatMap((colorScheme) =>
  [REGULAR_VIEWPORT, SMALL_VIEWPORT].map((viewport): Project => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'test/screenshots',
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testMatch: '*.spec.ts',
  // Tests share one server, including its clock and reports.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    hasTouch: true,
    launchOptions: getLaunchOptions(),
    locale: 'en-AU',
    screenshot: 'only-on-failure',
    timezoneId: 'Australia/Sydney',
    viewport: REGULAR_VIEWPORT,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmarks', testDir: 'test/benchmarks' },
    ...screenshotProjects,
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        name: 'stack',
        command: 'exec node --import tsx dev/stack/main.ts --temporary',
        // Playwright exports the named groups as PREVIEW_URL and API_URL.
        wait: {
          stdout: /ready at (?<preview_url>\S+) \(API (?<api_url>\S+)\)/,
        },
        stdout: 'pipe',
        timeout: 300_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
});
