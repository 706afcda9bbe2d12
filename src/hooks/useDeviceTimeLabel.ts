import { formatTimeAndDay } from '../domain/timeLabels';
import { useClockValue } from './useClockValue';
import { useCore } from './useStores';

/** Gives "4:30 pm yesterday" on the device's clock, in an `observer`. */
export function useDeviceTimeLabel(instantMs: number | null): string | null {
  const { clock } = useCore();
  return useClockValue((nowMs) =>
    instantMs === null
      ? null
      : formatTimeAndDay(clock.getDeviceZone(instantMs), instantMs, nowMs),
  );
}
