import type { SunBlock } from '../../api/generated';
import { HOUR_MS, MINUTE_MS } from '../durations';
import {
  addDays,
  getEndOfDayMs,
  formatDate,
  getLocalDate,
  getStartOfDayMs,
  type LocalDate,
  type Zone,
} from '../localTime';
import { formatTime, formatTimeRange } from '../timeLabels';

export const FORECAST_DAY_COUNT = 7;

/** Includes `startMs` and excludes `endMs`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** A local day, of 23 to 25 hours, as seen at `nowMs`. */
export interface Day extends Interval {
  date: LocalDate;
  zone: Zone;
  nowMs: number;
}

export function getDay(zone: Zone, date: LocalDate, nowMs: number): Day {
  return {
    date,
    zone,
    nowMs,
    startMs: getStartOfDayMs(zone, date),
    endMs: getEndOfDayMs(zone, date),
  };
}

export function containsInstant(
  { startMs, endMs }: Interval,
  instantMs: number,
): boolean {
  return startMs <= instantMs && instantMs < endMs;
}

export function isToday(day: Day): boolean {
  return containsInstant(day, day.nowMs);
}

/** Returns the part of `day` that has not passed. */
export function getRemainder({ startMs, endMs, nowMs }: Day): Interval {
  return { startMs: Math.max(startMs, nowMs), endMs };
}

/** Returns the interval from sunrise to sunset, if `sun` covers `day`. */
export function getDaylight(sun: SunBlock | null, day: Day): Interval | null {
  const times = sun?.items.find(({ date }) => date === day.date);
  return times
    ? { startMs: Date.parse(times.sunrise), endMs: Date.parse(times.sunset) }
    : null;
}

export function getTodayDate({ zone, nowMs }: Day): LocalDate {
  return getLocalDate(zone, nowMs);
}

/** Gives "Today", "Tomorrow" or "Sat 23 Jan". */
export function formatDayName(day: Day): string {
  if (isToday(day)) {
    return 'Today';
  }
  const tomorrow = addDays(getTodayDate(day), 1);
  return day.date === tomorrow ? 'Tomorrow' : formatDate(day.date);
}

/** Gives "9 am – 5 pm", "until 5 am", "from 9 pm" or "all day". */
export function formatInterval({ startMs, endMs }: Interval, day: Day): string {
  const reachesEnd = endMs >= day.endMs;
  if (startMs <= day.startMs) {
    return reachesEnd
      ? 'all day'
      : `until ${formatTime(day.zone, endMs, 'short')}`;
  }
  return reachesEnd
    ? `from ${formatTime(day.zone, startMs, 'short')}`
    : formatTimeRange(day.zone, startMs, endMs);
}

/** Gives "1 h 44 min", "2 h" or "12 min". */
export function formatDuration(durationMs: number): string {
  const roundedMs = Math.round(durationMs / MINUTE_MS) * MINUTE_MS;
  const hours = Math.floor(roundedMs / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
