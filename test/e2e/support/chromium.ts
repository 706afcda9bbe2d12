import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);

  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH: install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Launches the installed Chromium, so Playwright downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
