/**
 * Runs the server, its fakes, the browser preview and Metro.
 *
 * --temporary omits Metro, and uses free ports and a database that is dropped
 * on exit. Browser tests run against it.
 */
import { parseArgs } from 'node:util';
import { runStack } from './runStack';
import { createTemporarySettings, readDevSettings } from './settings';
import { StackError } from './StackError';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { temporary: { type: 'boolean' } } });
  await runStack(
    values.temporary ? await createTemporarySettings() : readDevSettings(),
  );
}

main().catch((error: unknown) => {
  console.error(error instanceof StackError ? error.message : error);
  process.exitCode = 1;
});
