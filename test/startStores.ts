import { RootStore } from '../src/stores/RootStore';
import type { SavedStores } from '../src/stores/SavedStores';
import { createAlertContext, type AlertContext } from './alertContext';

export interface RunningStores extends AlertContext {
  saved: SavedStores;
  stop(): void;
}

/** Runs timers for `durationMs`, and lets requests and writes finish. */
export async function runTimers(durationMs = 500): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app's stores with no screens. `context` holds the storage. */
export async function startStores(
  context = createAlertContext(),
): Promise<RunningStores> {
  const stores = new RootStore(context.services);
  const stop = stores.start();
  await runTimers();
  return { ...context, saved: stores.saved, stop };
}

export function restartStores(stores: RunningStores): Promise<RunningStores> {
  stores.stop();
  return startStores(stores);
}

/** Starts the stores, and follows the server's first beach. */
export async function startAsFollower(): Promise<RunningStores> {
  const stores = await startStores();
  await stores.saved.list.setFollowed(stores.server.beaches[0], true);
  await runTimers();
  return stores;
}
