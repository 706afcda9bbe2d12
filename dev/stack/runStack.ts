import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently, { type CloseEvent } from 'concurrently';
import {
  createServiceCommands,
  createSetupCommands,
  type StackCommand,
} from './commands';
import { dropDatabase } from './database';
import { isListening } from './ports';
import { checkPrerequisites } from './prerequisites';
import { deleteKeys } from './redis';
import {
  getRedisKeyPrefix,
  getStateDirectory,
  getUrls,
  PROJECT_DIRECTORY,
  type StackSettings,
} from './settings';
import { StackError } from './StackError';

const POLL_INTERVAL_MS = 200;

/** Resolves when all commands have exited. One failure stops the others. */
async function runCommands(commands: StackCommand[]): Promise<void> {
  try {
    await concurrently(commands, {
      killOthersOn: 'failure',
      padPrefix: true,
      prefixColors: ['auto'],
    }).result;
  } catch (closeEvents) {
    const failure = (closeEvents as CloseEvent[]).find(
      (event) => !event.killed && event.exitCode !== 0,
    );
    throw new StackError(`The ${failure?.command.name} process failed.`);
  }
}

/** Gives dev/index.phone.js the addresses, since Metro inlines no variables. */
async function writePhoneSettings(settings: StackSettings): Promise<void> {
  const phoneSettings = {
    apiUrl: getUrls(settings).api,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN || null,
  };
  await writeFile(
    path.join(PROJECT_DIRECTORY, 'dev/phone-settings.json'),
    `${JSON.stringify(phoneSettings, null, 2)}\n`,
  );
}

async function announceWhenReady(
  settings: StackSettings,
  signal: AbortSignal,
): Promise<void> {
  const urls = getUrls(settings);
  for (const url of Object.values(urls)) {
    const { hostname, port } = new URL(url);
    while (!signal.aborted && !(await isListening(hostname, Number(port)))) {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  if (!signal.aborted) {
    // playwright.config.ts reads the addresses from this line.
    console.log(`\nFlagside is ready at ${urls.preview} (API ${urls.api})\n`);
  }
}

async function runServices(settings: StackSettings): Promise<void> {
  const servicesExit = new AbortController();
  void announceWhenReady(settings, servicesExit.signal);
  try {
    await runCommands(createServiceCommands(settings));
  } finally {
    servicesExit.abort();
  }
}

async function deleteTemporaryData(settings: StackSettings): Promise<void> {
  await dropDatabase(settings.databaseUrl);
  await deleteKeys(settings.redisUrl, getRedisKeyPrefix(settings));
  await rm(getStateDirectory(settings), { recursive: true, force: true });
}

/** Runs the stack until a process fails or a signal stops it. */
export async function runStack(settings: StackSettings): Promise<void> {
  await checkPrerequisites(settings);

  // concurrently passes these signals on. Handling them here lets cleanup run.
  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => (isInterrupted = true));
  }

  try {
    if (!settings.isTemporary) {
      await writePhoneSettings(settings);
    }
    await runCommands(createSetupCommands(settings));
    if (!isInterrupted) {
      await runServices(settings);
    }
  } catch (error) {
    // Some processes exit with a failure code on a signal.
    if (!isInterrupted) {
      throw error;
    }
  } finally {
    if (settings.isTemporary) {
      await deleteTemporaryData(settings);
    }
  }
}
