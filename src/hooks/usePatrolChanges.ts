import { reaction } from 'mobx';
import { useEffect } from 'react';
import type { BeachSummary } from '../domain/beach';
import { getBeachStatus } from '../domain/beachStatus';
import { useCore } from './useStores';

/**
 * Calls `onChange` when the passing of time raises or lowers the flags at one
 * of `beaches`, after which the nearest patrolled beach can be another one.
 */
export function usePatrolChanges(
  beaches: readonly BeachSummary[],
  onChange: () => void,
): void {
  const { clock } = useCore();
  useEffect(() => {
    const serialiseFlags = (): string =>
      beaches
        .map((beach) => getBeachStatus(beach, clock.nowMs).hasFlags)
        .join();
    return reaction(serialiseFlags, () => onChange());
  }, [beaches, clock, onChange]);
}
