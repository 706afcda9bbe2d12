import { existsSync } from 'node:fs';
import path from 'node:path';
import { isPostgisAvailable } from './database';
import { isListening } from './ports';
import { pingRedis } from './redis';
import {
  LOOPBACK_HOST,
  SERVER_DIRECTORY,
  type StackSettings,
} from './settings';
import { StackError } from './StackError';

/** A one-line description of what is missing, or null. */
type Problem = string | null;

/** A refused connection to a host with several addresses has no message. */
function describeError(error: unknown): string | undefined {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code;
}

function checkServerPackages(): Problem {
  return existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/flagside'))
    ? null
    : "The server's packages are missing: run `poetry -C server install`.";
}

async function checkPostgres(databaseUrl: URL): Promise<Problem> {
  try {
    return (await isPostgisAvailable(databaseUrl))
      ? null
      : `PostgreSQL at ${databaseUrl.host} has no PostGIS: install the extension.`;
  } catch (error) {
    return `Cannot connect to PostgreSQL at ${databaseUrl.host} (${describeError(error)}): start it, or set DATABASE_URL.`;
  }
}

async function checkRedis(redisUrl: URL): Promise<Problem> {
  try {
    await pingRedis(redisUrl);
    return null;
  } catch (error) {
    return `Cannot connect to Redis at ${redisUrl.host} (${describeError(error)}): start it, or set REDIS_URL.`;
  }
}

async function checkPort(
  variable: string,
  host: string,
  port: number,
): Promise<Problem> {
  const isInUse =
    (await isListening(LOOPBACK_HOST, port)) || (await isListening(host, port));
  return isInUse
    ? `Port ${port} is in use: stop the process that holds it, or set ${variable}.`
    : null;
}

/** Throws a StackError with one line for each missing prerequisite. */
export async function checkPrerequisites(
  settings: StackSettings,
): Promise<void> {
  const results = await Promise.all([
    checkServerPackages(),
    checkPostgres(settings.databaseUrl),
    checkRedis(settings.redisUrl),
    ...Object.entries(settings.ports).map(([variable, port]) =>
      checkPort(variable, settings.host, port),
    ),
  ]);
  const problems = results.filter((problem) => problem !== null);
  if (problems.length > 0) {
    throw new StackError(problems.join('\n'));
  }
}
