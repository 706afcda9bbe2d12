import {
  getRedisKeyPrefix,
  getStateDirectory,
  getUrls,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  type StackSettings,
} from './settings';

export interface StackCommand {
  name: string;
  command: string;
  cwd: string;
  env: Record<string, string>;
}

function createServerCommand(
  settings: StackSettings,
  name: string,
  moduleAndArguments: string,
): StackCommand {
  const { forecastProvider } = getUrls(settings);
  return {
    name,
    command: `.venv/bin/python -m ${moduleAndArguments}`,
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: settings.databaseUrl.href,
      REDIS_URL: settings.redisUrl.href,
      REDIS_KEY_PREFIX: getRedisKeyPrefix(settings),
      DEV_STATE_DIRECTORY: getStateDirectory(settings),
      FORECAST_API_URL: `${forecastProvider}/v1/forecast`,
      MARINE_API_URL: `${forecastProvider}/v1/marine`,
      MAIL_PORT: String(settings.ports.MAIL_PORT),
      PYTHONUNBUFFERED: '1',
    },
  };
}

function createViteCommand(
  settings: StackSettings,
  viteArguments: string,
): StackCommand {
  const urls = getUrls(settings);
  return {
    name: 'preview',
    // Without --bypass-lock, Vite refuses to run beside another stack's.
    command: `node_modules/.bin/vite ${viteArguments} --bypass-lock --config dev/vite.config.mts --logLevel warn`,
    cwd: PROJECT_DIRECTORY,
    env: {
      VITE_API_URL: urls.api,
      VITE_FORECAST_PROVIDER_URL: urls.forecastProvider,
      PREVIEW_DIRECTORY: `${getStateDirectory(settings)}/preview`,
    },
  };
}

function createMetroCommand({ host, ports }: StackSettings): StackCommand {
  return {
    name: 'metro',
    command: `node_modules/.bin/react-native start --no-interactive --config dev/stack/metro.config.js --host ${host} --port ${ports.METRO_PORT}`,
    cwd: PROJECT_DIRECTORY,
    env: {},
  };
}

/** Commands that must finish before the services start. */
export function createSetupCommands(settings: StackSettings): StackCommand[] {
  const prepare = createServerCommand(settings, 'database', 'dev.prepare');
  if (!settings.isTemporary) {
    return [prepare];
  }
  // Vite's dev server reloads the page when a file changes or it discovers a
  // dependency, which would interrupt a test. A build does not.
  const buildArguments =
    'build --mode development --minify false --emptyOutDir --outDir "$PREVIEW_DIRECTORY"';
  return [prepare, createViteCommand(settings, buildArguments)];
}

export function createServiceCommands(settings: StackSettings): StackCommand[] {
  const { host, ports } = settings;
  const serverCommands = Object.entries({
    api: `dev.api --host ${host} --port ${ports.API_PORT}`,
    worker: 'dev.worker',
    scheduler: 'dev.scheduler',
    forecast: `dev.forecast_provider --port ${ports.FORECAST_PROVIDER_PORT}`,
    mail: `dev.mail_server --port ${ports.MAIL_PORT}`,
  }).map(([name, command]) => createServerCommand(settings, name, command));

  const portArguments = `--port ${ports.PREVIEW_PORT} --strictPort`;
  if (settings.isTemporary) {
    const previewArguments = `preview --outDir "$PREVIEW_DIRECTORY" ${portArguments}`;
    return [...serverCommands, createViteCommand(settings, previewArguments)];
  }
  return [
    ...serverCommands,
    createViteCommand(settings, portArguments),
    createMetroCommand(settings),
  ];
}
