import type { ForecastPoint } from '../../api/generated';
import {
  getAngleBetweenDeg,
  getCompassAbbreviation,
  getCompassPoint,
} from './compass';
import type { Day } from './day';
import { describeGaps, describeTrend } from './outlook';
import { findPointAt, listRemainingPoints, listSamples } from './series';
import { joinParts } from './wording';

const KMH_PER_MS = 3.6;
const SHORE_SECTOR_HALF_WIDTH_DEG = 45;
const MIN_TREND_CHANGE_KMH = 8;

export type ShoreRelation = 'onshore' | 'offshore' | 'cross-shore';

function convertToKmh(speedMs: number | null): number | null {
  return speedMs === null ? null : Math.round(speedMs * KMH_PER_MS);
}

export function getSpeedKmh(point: ForecastPoint): number | null {
  return convertToKmh(point.windSpeedMs);
}

export function getGustKmh(point: ForecastPoint): number | null {
  return convertToKmh(point.windGustMs);
}

/** `facingDeg` is the bearing from the beach out to sea. */
export function getShoreRelation(
  { windFromDeg }: Pick<ForecastPoint, 'windFromDeg'>,
  facingDeg: number | null,
): ShoreRelation | null {
  if (windFromDeg === null || facingDeg === null) {
    return null;
  }
  const angleDeg = getAngleBetweenDeg(windFromDeg, facingDeg);
  if (angleDeg <= SHORE_SECTOR_HALF_WIDTH_DEG) {
    return 'onshore';
  }
  return angleDeg >= 180 - SHORE_SECTOR_HALF_WIDTH_DEG
    ? 'offshore'
    : 'cross-shore';
}

/** Gives "E 36 km/h", or null when `point` has no speed. */
export function formatWind(point: ForecastPoint): string | null {
  const speedKmh = getSpeedKmh(point);
  if (speedKmh === null) {
    return null;
  }
  const direction = getCompassAbbreviation(point.windFromDeg);
  return joinParts([direction, `${speedKmh} km/h`], ' ');
}

/** Gives " from the east (onshore)", or as much of it as is known. */
function formatOrigin(
  point: ForecastPoint | undefined,
  facingDeg: number | null,
): string {
  if (!point || point.windFromDeg === null) {
    return '';
  }
  const origin = ` from the ${getCompassPoint(point.windFromDeg).name}`;
  const relation = getShoreRelation(point, facingDeg);
  return relation === null ? origin : `${origin} (${relation})`;
}

/** Describes the rest of `day`. Returns null when that has no wind speeds. */
export function describeWind(
  points: readonly ForecastPoint[],
  day: Day,
  facingDeg: number | null,
): string | null {
  const remainingPoints = listRemainingPoints(points, day).filter(
    ({ windSpeedMs }) => windSpeedMs !== null,
  );
  const speeds = listSamples(remainingPoints, getSpeedKmh);
  if (speeds.length === 0) {
    return null;
  }
  const trend = describeTrend(speeds, day, {
    minChange: MIN_TREND_CHANGE_KMH,
    formatValue: (speedKmh) => `${speedKmh} km/h`,
    formatPeakDetail: ({ timeMs }) =>
      formatOrigin(findPointAt(points, timeMs), facingDeg),
  });
  return joinParts([trend, describeGaps(remainingPoints, day)], ' ');
}
