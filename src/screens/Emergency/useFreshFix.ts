import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { SECOND_MS } from '../../domain/durations';
import { useStores } from '../../hooks/useStores';
import { runWhile, startInterval } from '../../stores/runWhile';

export const FIX_INTERVAL_MS = 45 * SECOND_MS;

/**
 * Takes a quick fix on opening, then a satellite fix at intervals while the
 * screen is visible. The Nearby list supplies the beach's name.
 */
export function useFreshFix(): void {
  const { nearby, core } = useStores();

  useFocusEffect(
    useCallback(() => {
      const { location, lifecycle } = core;
      const renewFix = async (): Promise<void> => {
        if (!(await location.refineFix())) {
          await location.locate();
        }
        await nearby.load();
      };
      const startLocating = (): (() => void) => {
        location
          .locate()
          .then(() => Promise.all([nearby.load(), location.refineFix()]));
        return startInterval(renewFix, FIX_INTERVAL_MS);
      };
      return runWhile(() => lifecycle.isForeground, startLocating);
    }, [nearby, core]),
  );
}
