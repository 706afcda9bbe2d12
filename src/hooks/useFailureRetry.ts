import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ApiFailure } from '../api/ApiError';
import { SECOND_MS } from '../domain/durations';
import { runWhile, startInterval } from '../stores/runWhile';
import { useCore } from './useStores';

export const FAILURE_RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Calls `retry` at intervals while `source` has a transient failure and the
 * server is reachable, because no event marks the recovery from a 5xx.
 */
export function useFailureRetry(
  source: { readonly failure: ApiFailure | null },
  retry: () => void,
): void {
  const { lifecycle, connectivity } = useCore();

  useFocusEffect(
    useCallback(
      () =>
        runWhile(
          () =>
            (source.failure === 'server' || source.failure === 'offline') &&
            lifecycle.isForeground &&
            !connectivity.isOffline,
          () => startInterval(retry, FAILURE_RETRY_INTERVAL_MS),
        ),
      [source, retry, lifecycle, connectivity],
    ),
  );
}
