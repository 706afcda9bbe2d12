import type { SwellPoint } from '../../api/generated';
import { getCompassAbbreviation, getCompassPoint } from './compass';
import type { Day } from './day';
import { describeGaps, describeTrend } from './outlook';
import {
  findPointAt,
  getPeak,
  listRemainingPoints,
  listSamples,
  type Sample,
} from './series';
import { formatMetres, joinParts } from './wording';

const MIN_NOTABLE_DIFFERENCE_M = 0.3;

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

/** Gives " from the east (10 seconds apart)", or as much of it as is known. */
function formatOrigin(point: SwellPoint | undefined): string {
  const { fromDeg = null, periodS = null } = point ?? {};
  const parts = [
    fromDeg !== null && ` from the ${getCompassPoint(fromDeg).name}`,
    periodS !== null && ` (${Math.round(periodS)} seconds apart)`,
  ];
  return joinParts(parts, '');
}

/** Gives the total sea, which the cautions use, if it is well above the swell. */
function describeTotalSea(
  points: readonly SwellPoint[],
  swellPeak: Sample,
): string | null {
  const heights = listSamples(points, ({ waveHeightM }) => waveHeightM);
  const { value } = getPeak([swellPeak, ...heights]);
  return value - swellPeak.value >= MIN_NOTABLE_DIFFERENCE_M
    ? `Up to ${formatMetres(value)} with wind waves.`
    : null;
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
  const sentences = [
    describeTrend(heights, day, {
      minChange: MIN_NOTABLE_DIFFERENCE_M,
      formatValue: formatMetres,
      formatPeakDetail: ({ timeMs }) =>
        formatOrigin(findPointAt(points, timeMs)),
    }),
    describeTotalSea(remainingPoints, getPeak(heights)),
    describeGaps(remainingPoints, day),
  ];
  return joinParts(sentences, ' ');
}
