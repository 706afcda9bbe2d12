import {
  addDays,
  formatDate,
  getLocalDate,
  getOffsetPeriod,
  toWallClock,
  type LocalDate,
  type Zone,
} from './localTime';

/** `full` gives "7:00 pm"; `short` gives "7 pm" on the hour. */
export type TimeStyle = 'full' | 'short';

/** Formats the clock in `zone`, without the zone's abbreviation. */
export function formatClockTime(
  zone: Zone,
  instantMs: number,
  style: TimeStyle = 'full',
): string {
  const wallClock = toWallClock(zone, instantMs);
  const omitsMinutes = style === 'short' && wallClock.minute() === 0;
  return wallClock.format(omitsMinutes ? 'h a' : 'h:mm a');
}

/** Returns null when the device's clock agrees with `zone` at `instantMs`. */
export function getForeignAbbreviation(
  zone: Zone,
  instantMs: number,
): string | null {
  const { offsetMinutes, abbreviation } = getOffsetPeriod(zone, instantMs);
  return offsetMinutes === zone.getDeviceOffsetMinutes(instantMs)
    ? null
    : abbreviation;
}

/** Formats a time, with the abbreviation when the device's zone differs. */
export function formatTime(
  zone: Zone,
  instantMs: number,
  style: TimeStyle = 'full',
): string {
  const time = formatClockTime(zone, instantMs, style);
  const abbreviation = getForeignAbbreviation(zone, instantMs);
  return abbreviation === null ? time : `${time} ${abbreviation}`;
}

/** Gives "9 am – 5 pm", with the abbreviation when the device's zone differs. */
export function formatTimeRange(
  zone: Zone,
  startMs: number,
  endMs: number,
): string {
  const start = formatClockTime(zone, startMs, 'short');
  return `${start} – ${formatTime(zone, endMs, 'short')}`;
}

/** Gives "7:00 pm", "7:00 pm yesterday", "… tomorrow" or "… on Sat 23 Jan". */
export function formatTimeAndDay(
  zone: Zone,
  instantMs: number,
  nowMs: number,
  style: TimeStyle = 'full',
): string {
  const time = formatTime(zone, instantMs, style);
  const date = getLocalDate(zone, instantMs);
  const today = getLocalDate(zone, nowMs);
  switch (date) {
    case today:
      return time;
    case addDays(today, -1):
      return `${time} yesterday`;
    case addDays(today, 1):
      return `${time} tomorrow`;
    default:
      return `${time} on ${formatDate(date)}`;
  }
}

/** Gives "Today" or a weekday such as "Sat". */
export function formatWeekday(date: LocalDate, today: LocalDate): string {
  return date === today ? 'Today' : formatDate(date, 'ddd');
}
