import { useCallback, useEffect } from 'react';
import { useAutoRefresh } from '../../hooks/useAutoRefresh';
import { useBeachChanges } from '../../hooks/useBeachChanges';
import { useFailureRetry } from '../../hooks/useFailureRetry';
import { useStores } from '../../hooks/useStores';

/** Keeps the pins and the user's position current. Call it in an `observer`. */
export function useMapUpdates(): void {
  const { map, core } = useStores();
  const { bounds } = map.camera;
  const reload = useCallback(() => map.load(), [map]);

  useEffect(() => map.centreOnFirstFix(), [map]);
  useAutoRefresh(useCallback(() => core.location.locate(), [core]));
  useAutoRefresh(useCallback(() => map.load(bounds), [map, bounds]));
  useBeachChanges(
    map.pins.map((pin) => pin.id),
    reload,
  );
  useFailureRetry(map, reload);
}
