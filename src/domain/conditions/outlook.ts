import { formatTime } from '../timeLabels';
import { getRemainder, isToday, type Day } from './day';
import {
  coversInterval,
  getPeak,
  getTrough,
  type HourlyPoint,
  type Sample,
} from './series';
import { capitalize } from './wording';

/** Words `clause` as a sentence about the part of `day` that has not passed. */
export function formatOutlook(clause: string, day: Day): string {
  return isToday(day) ? `From now: ${clause}.` : `${capitalize(clause)}.`;
}

interface TrendOptions {
  /** A smaller rise or fall reads as steady. */
  minChange: number;
  formatValue(value: number): string;
  /** Returns the text that follows the peak's value, such as its direction. */
  formatPeakDetail(peak: Sample): string;
}

/** A rise to the peak outranks a fall after it. `samples` must not be empty. */
export function describeTrend(
  samples: readonly Sample[],
  day: Day,
  { minChange, formatValue, formatPeakDetail }: TrendOptions,
): string {
  const peak = getPeak(samples);
  const peakIndex = samples.indexOf(peak);
  const earlierTrough = getTrough(samples.slice(0, peakIndex + 1));
  const laterTrough = getTrough(samples.slice(peakIndex));
  const peakText = `${formatValue(peak.value)}${formatPeakDetail(peak)}`;
  const formatHour = ({ timeMs }: Sample): string =>
    formatTime(day.zone, timeMs, 'short');

  if (peak.value - earlierTrough.value >= minChange) {
    return formatOutlook(`building to ${peakText} by ${formatHour(peak)}`, day);
  }
  if (peak.value - laterTrough.value >= minChange) {
    const troughText = `${formatValue(laterTrough.value)} by ${formatHour(laterTrough)}`;
    return formatOutlook(`up to ${peakText}, easing to ${troughText}`, day);
  }
  return formatOutlook(`steady, up to ${peakText}`, day);
}

/** Returns null when `points` cover the rest of `day`. */
export function describeGaps(
  points: readonly HourlyPoint[],
  day: Day,
): string | null {
  return coversInterval(points, getRemainder(day))
    ? null
    : 'Some hours have no forecast.';
}
