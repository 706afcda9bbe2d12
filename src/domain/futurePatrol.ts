import dayjs from 'dayjs';
import { formatDate, type LocalDate } from './localTime';

export const MAX_FUTURE_DAYS = 180;

/** A 24-hour clock time as `HH:mm`. */
export type ClockTime = string;

/** Both values are local to each beach. Without `time`, any patrol counts. */
export interface FuturePatrol {
  date: LocalDate;
  time: ClockTime | null;
}

/**
 * The platform's picker works in the device's timezone, so these conversions
 * read and write local fields. Going through UTC would shift the day.
 */
export function toPickerValue(date: LocalDate, time: ClockTime): Date {
  return dayjs(`${date} ${time}`).toDate();
}

export function getPickedDate(value: Date): LocalDate {
  return dayjs(value).format('YYYY-MM-DD');
}

export function getPickedTime(value: Date): ClockTime {
  return dayjs(value).format('HH:mm');
}

/** Gives "2:00 pm". */
export function formatPickedTime(time: ClockTime): string {
  return dayjs(`2000-01-01 ${time}`).format('h:mm a');
}

/** Gives "on Sat 23 Jan at 2:00 pm". */
export function describeFuturePatrol({ date, time }: FuturePatrol): string {
  const day = `on ${formatDate(date)}`;
  return time === null ? day : `${day} at ${formatPickedTime(time)}`;
}
