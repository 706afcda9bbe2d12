import { useFocusEffect } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useCallback } from 'react';
import { MINUTE_MS } from '../domain/durations';
import { runWhile, startInterval } from '../stores/runWhile';
import { useCore } from './useStores';

export const AUTO_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Calls `refresh` while the screen is visible: on focus, on return from the
 * background, on reconnection, every five minutes, and when `refresh` changes.
 */
export function useAutoRefresh(refresh: () => void): void {
  const { lifecycle, connectivity } = useCore();

  useFocusEffect(
    useCallback(() => {
      const startRefreshing = (): (() => void) => {
        refresh();
        const stopInterval = startInterval(refresh, AUTO_REFRESH_INTERVAL_MS);
        const stopReaction = reaction(
          () => connectivity.isOffline,
          (isOffline) => !isOffline && refresh(),
        );
        return () => {
          stopInterval();
          stopReaction();
        };
      };
      return runWhile(() => lifecycle.isForeground, startRefreshing);
    }, [refresh, lifecycle, connectivity]),
  );
}
