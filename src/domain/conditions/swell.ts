import type { SwellPoint } from '../../api/generated';
import { getCompassAbbreviation, getCompassPoint } from './compass';
import { formatOutlook, type Day } from './day';
import {
  findPointAt,
  getPeak,
  getTrend,
  getTrough,
  listRemainingPoints,
  listSamples,
} from './series';
import { formatMetres, joinParts } from './wording';

const MIN_TREND_CHANGE_M = 0.3;

const WATER_BANDS = [
  { minTemperatureC: 28, name: 'Very warm' },
  { minTemperatureC: 24, name: 'Warm' },
  { minTemperatureC: 20, name: 'Mild' },
  { minTemperatureC: 16, name: 'Cool' },
];

export function getWaterBand(temperatureC: number): string {
  const band = WATER_BANDS.find(
    ({ minTemperatureC }) => Math.round(temperatureC) >= minTemperatureC,
  );
  return band?.name ?? 'Cold';
}

export function formatPeriod({ periodS }: SwellPoint): string | null {
  return periodS === null ? null : `${Math.round(periodS)} s`;
}

/** Gives "SE · 10 s", or as much of it as is known. */
export function formatDirectionAndPeriod(point: SwellPoint): string {
  return joinParts([
    getCompassAbbreviation(point.fromDeg),
    formatPeriod(point),
  ]);
}

/** Describes the rest of `day`. Returns null when that has no points. */
export function describeSwell(
  points: readonly SwellPoint[],
  day: Day,
): string | null {
  const remainingPoints = listRemainingPoints(points, day);
  const heights = listSamples(remainingPoints, ({ heightM }) => heightM);
  if (heights.length === 0) {
    return null;
  }
  const peak = getPeak(heights);
  const peakHeight = formatMetres(peak.value);
  const trendText = {
    building: `building to ${peakHeight}`,
    easing: `easing from ${peakHeight} to ${formatMetres(getTrough(heights).value)}`,
    steady: `steady, up to ${peakHeight}`,
  }[getTrend(heights, MIN_TREND_CHANGE_M)];
  const { fromDeg = null, periodS = null } =
    findPointAt(points, peak.timeMs) ?? {};
  const clauses = [
    trendText,
    fromDeg !== null && `from the ${getCompassPoint(fromDeg).name}`,
    periodS !== null && `${Math.round(periodS)} seconds apart`,
  ];
  return formatOutlook(joinParts(clauses, ', '), day);
}
