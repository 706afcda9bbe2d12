import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from './useStores';

/** Calls `onChange` when the server announces a change to a beach on screen. */
export function useBeachChanges(
  beachIds: readonly string[],
  onChange: () => void,
): void {
  const { liveUpdates } = useStores().saved;
  const isFocused = useIsFocused();
  // Callers pass a new array on every render.
  const serialisedIds = JSON.stringify(beachIds);

  useEffect(
    () =>
      isFocused
        ? liveUpdates.watch(JSON.parse(serialisedIds), onChange)
        : undefined,
    [liveUpdates, isFocused, serialisedIds, onChange],
  );
}
