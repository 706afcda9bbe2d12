import { useFocusEffect } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useCallback } from 'react';
import { MINUTE_MS } from '../domain/durations';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { ConnectivityStore } from '../stores/ConnectivityStore';
import { runWhile, startInterval } from '../stores/runWhile';
import { useCore } from './useStores';

export const AUTO_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

function startRefreshing(
  refresh: () => unknown,
  connectivity: ConnectivityStore,
): Unsubscribe {
  let pendingCount = 0;
  const runRefresh = async (): Promise<void> => {
    pendingCount += 1;
    try {
      await refresh();
    } finally {
      pendingCount -= 1;
    }
  };

  void runRefresh();
  const stopInterval = startInterval(runRefresh, AUTO_REFRESH_INTERVAL_MS);
  const stopReaction = reaction(
    () => ({
      isOffline: connectivity.isOffline,
      isDeviceConnected: connectivity.isDeviceConnected,
    }),
    ({ isOffline }, previous) => {
      // The replies to `refresh` also change `isOffline`. Reacting to those
      // would loop while one of its requests fails and another succeeds.
      if (!isOffline && (pendingCount === 0 || !previous.isDeviceConnected)) {
        void runRefresh();
      }
    },
  );
  return () => {
    stopInterval();
    stopReaction();
  };
}

/**
 * Calls `refresh` while the screen is visible: on focus, on return from the
 * background, on reconnection, every five minutes, and when `refresh` changes.
 */
export function useAutoRefresh(refresh: () => unknown): void {
  const { lifecycle, connectivity } = useCore();

  useFocusEffect(
    useCallback(
      () =>
        runWhile(
          () => lifecycle.isForeground,
          () => startRefreshing(refresh, connectivity),
        ),
      [refresh, lifecycle, connectivity],
    ),
  );
}
