import { HOUR_MS, MINUTE_MS } from './durations';
import { formatDistance } from './position';

const MAX_FRESH_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_NAMED_BEACH_DISTANCE_KM = 2;

interface FixQuality {
  accuracyM: number;
  timestampMs: number;
}

export function isFixFresh(fix: FixQuality, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FRESH_FIX_AGE_MS;
}

/** The fix's error counts as distance: a wrong name would misdirect a rescue. */
export function canNameBeach(
  fix: FixQuality,
  distanceKm: number,
  nowMs: number,
): boolean {
  return (
    isFixFresh(fix, nowMs) &&
    distanceKm + fix.accuracyM / 1000 <= MAX_NAMED_BEACH_DISTANCE_KM
  );
}

/** Gives "just now", "5 min ago" or "3 h ago". */
export function formatFixAge(fix: FixQuality, nowMs: number): string {
  const ageMs = nowMs - fix.timestampMs;
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  return ageMs < HOUR_MS
    ? `${Math.floor(ageMs / MINUTE_MS)} min ago`
    : `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

/** Gives "12 m" or "6.0 km". */
export function formatFixAccuracy({ accuracyM }: FixQuality): string {
  return accuracyM < 1000
    ? `${Math.ceil(accuracyM)} m`
    : formatDistance(accuracyM / 1000);
}
