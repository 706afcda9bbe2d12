import { getDay, type Day } from '../../../domain/conditions/day';
import { MINUTE_MS } from '../../../domain/durations';
import { getLocalDate, type Zone } from '../../../domain/localTime';
import { useClockValue } from '../../../hooks/useClockValue';

/** Returns today in `zone`, and renders its `observer` caller once a minute. */
export function useToday(zone: Zone): Day {
  const minuteMs = useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
  return getDay(zone, getLocalDate(zone, minuteMs), minuteMs);
}
