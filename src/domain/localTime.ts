import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { OffsetPeriod } from '../api/generated';
import { MINUTE_MS } from './durations';

dayjs.extend(utc);

/**
 * A beach's timezone. Offsets come from the server because `Intl` and dayjs's
 * timezone plugin give wrong results on Hermes.
 */
export interface Zone {
  /** In ascending order of `startsAt`. */
  periods: readonly [OffsetPeriod, ...OffsetPeriod[]];
  getDeviceOffsetMinutes(instantMs: number): number;
}

/** A calendar date as `YYYY-MM-DD`, which sorts as text. */
export type LocalDate = string;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getOffsetPeriod(zone: Zone, instantMs: number): OffsetPeriod {
  const startedPeriods = zone.periods.filter(
    (period) => Date.parse(period.startsAt) <= instantMs,
  );
  return startedPeriods.at(-1) ?? zone.periods[0];
}

/** Returns a UTC value whose fields read as the clock in `zone`. */
export function toWallClock(zone: Zone, instantMs: number): Dayjs {
  const { offsetMinutes } = getOffsetPeriod(zone, instantMs);
  return dayjs.utc(instantMs + offsetMinutes * MINUTE_MS);
}

export function getLocalDate(zone: Zone, instantMs: number): LocalDate {
  return toWallClock(zone, instantMs).format(LOCAL_DATE_FORMAT);
}

/** Returns the local time of day in hours, such as 13.5 for 1:30 pm. */
export function getLocalHour(zone: Zone, instantMs: number): number {
  const wallClock = toWallClock(zone, instantMs);
  return wallClock.hour() + wallClock.minute() / 60;
}

export function getStartOfDayMs(zone: Zone, date: LocalDate): number {
  const wallClockMs = dayjs.utc(date).valueOf();
  const subtractOffsetAt = (instantMs: number): number =>
    wallClockMs - getOffsetPeriod(zone, instantMs).offsetMinutes * MINUTE_MS;
  // The first estimate can fall on the other side of a daylight-saving change.
  return subtractOffsetAt(subtractOffsetAt(wallClockMs));
}

/** Returns the next day's start, which is not always 24 hours later. */
export function getEndOfDayMs(zone: Zone, date: LocalDate): number {
  return getStartOfDayMs(zone, addDays(date, 1));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Formats `date` with a dayjs `template`; the default gives "Sat 23 Jan". */
export function formatDate(date: LocalDate, template = 'ddd D MMM'): string {
  return dayjs.utc(date).format(template);
}

/** Returns the device's own zone, for times that belong to no beach. */
export function createDeviceZone(
  getDeviceOffsetMinutes: Zone['getDeviceOffsetMinutes'],
  instantMs: number,
): Zone {
  const period = {
    startsAt: new Date(instantMs).toISOString(),
    offsetMinutes: getDeviceOffsetMinutes(instantMs),
    abbreviation: '',
  };
  return {
    periods: [period],
    getDeviceOffsetMinutes: () => period.offsetMinutes,
  };
}
