import { useDeviceTimeLabel } from '../../hooks/useDeviceTimeLabel';
import { useStores } from '../../hooks/useStores';

/** Says how old the pins are. Call it in an `observer`. */
export function useOfflineText(): string {
  const updateTime = useDeviceTimeLabel(useStores().map.fetchedAtMs);
  return updateTime === null
    ? 'Reconnect to see beaches on the map.'
    : `Pins are from ${updateTime} and may be out of date.`;
}
