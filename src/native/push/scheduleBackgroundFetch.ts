import type BackgroundFetch from 'react-native-background-fetch';
import { logFailure } from '../../services/logger';

/** The shortest interval that either platform allows. */
const FETCH_INTERVAL_MINUTES = 15;

/** Runs `task` periodically, on Android also after termination or a reboot. */
export function scheduleBackgroundFetch(
  backgroundFetch: typeof BackgroundFetch,
  task: () => Promise<void>,
): void {
  // The system penalises an app whose task does not report that it has ended.
  const finishTask = (taskId: string): void => backgroundFetch.finish(taskId);

  async function runTask(taskId: string): Promise<void> {
    await task().catch((error) => logFailure('The background fetch', error));
    finishTask(taskId);
  }

  backgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  backgroundFetch
    .configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: backgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        stopOnTerminate: false,
        startOnBoot: true,
      },
      runTask,
      finishTask,
    )
    // It rejects when Background App Refresh is turned off.
    .catch((error) => logFailure('Scheduling the background fetch', error));
}
