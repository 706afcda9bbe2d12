import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { findFreePorts } from './ports';
import { StackError } from './StackError';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/flagside_dev';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';

/** Keyed by the environment variable that overrides each port. */
const DEFAULT_PORTS = {
  API_PORT: 8000,
  FORECAST_PROVIDER_PORT: 8001,
  MAIL_PORT: 8025,
  PREVIEW_PORT: 5173,
  METRO_PORT: 8081,
};

type Ports = typeof DEFAULT_PORTS;

export interface StackSettings {
  /** Separates this stack's Redis keys and files from other stacks'. */
  name: string;
  /** Whether the database, Redis keys and files are deleted on exit. */
  isTemporary: boolean;
  /** The address at which a phone reaches the API and Metro. */
  host: string;
  ports: Ports;
  databaseUrl: URL;
  redisUrl: URL;
}

function readUrl(variable: string, defaultUrl: string): URL {
  const value = process.env[variable] || defaultUrl;
  if (!URL.canParse(value)) {
    throw new StackError(`${variable} must be a URL such as ${defaultUrl}.`);
  }
  return new URL(value);
}

function readPorts(defaultPorts: number[]): Ports {
  const entries = Object.keys(DEFAULT_PORTS).map((variable, index) => {
    const port = Number(process.env[variable] || defaultPorts[index]);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
      throw new StackError(`${variable} must be an integer from 1 to 65535.`);
    }
    return [variable, port];
  });
  return Object.fromEntries(entries);
}

export function readDevSettings(): StackSettings {
  const databaseUrl = readUrl('DATABASE_URL', DEFAULT_DATABASE_URL);
  return {
    name: databaseUrl.pathname.slice(1),
    isTemporary: false,
    host: process.env.DEV_HOST || LOOPBACK_HOST,
    ports: readPorts(Object.values(DEFAULT_PORTS)),
    databaseUrl,
    redisUrl: readUrl('REDIS_URL', DEFAULT_REDIS_URL),
  };
}

/** Uses free ports, and a new database on the server of DATABASE_URL. */
export async function createTemporarySettings(): Promise<StackSettings> {
  const devSettings = readDevSettings();
  const name = `flagside_e2e_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(devSettings.databaseUrl);
  databaseUrl.pathname = name;

  return {
    ...devSettings,
    name,
    isTemporary: true,
    host: LOOPBACK_HOST,
    ports: readPorts(await findFreePorts(Object.keys(DEFAULT_PORTS).length)),
    databaseUrl,
  };
}

export function getUrls({ host, ports }: StackSettings) {
  return {
    api: `http://${host}:${ports.API_PORT}`,
    forecastProvider: `http://${LOOPBACK_HOST}:${ports.FORECAST_PROVIDER_PORT}`,
    preview: `http://${LOOPBACK_HOST}:${ports.PREVIEW_PORT}`,
  };
}

export function getRedisKeyPrefix({ name }: StackSettings): string {
  return `${name}:`;
}

export function getStateDirectory({ name }: StackSettings): string {
  return path.join(SERVER_DIRECTORY, '.dev-state', name);
}
