import type { ForecastPoint, SwellPoint } from '../../api/generated';
import { HOUR_MS } from '../durations';
import type { ConditionsBlocks } from './blocks';
import {
  containsInstant,
  getDaylight,
  getRemainder,
  type Day,
  type Interval,
} from './day';
import {
  coversInterval,
  listPointsDuring,
  listSamples,
  mergeHours,
  type HourlyPoint,
} from './series';
import { coversDay, listTideEvents } from './tide';
import { getSymbol, getUvIndex } from './weather';
import { getShoreRelation, getSpeedKmh } from './wind';

// docs/conditions.md gives the basis of each threshold.
const MIN_UV_INDEX = 3;
const MIN_STRONG_WIND_MS = 13.4;
const MIN_OFFSHORE_WIND_KMH = 20;
const MIN_LARGE_WAVE_HEIGHT_M = 2.1;
const MIN_RIP_WAVE_HEIGHT_M = 0.6;
const LOW_TIDE_MARGIN_MS = HOUR_MS;

export type CautionKind =
  | 'thunderstorm'
  | 'largeWaves'
  | 'strongWind'
  | 'offshoreWind'
  | 'lowTide'
  | 'sun';

export interface Caution {
  kind: CautionKind;
  /** The intervals that have not ended, in time order. */
  intervals: Interval[];
  /** The highest UV index, km/h or metres still to come, if `kind` has one. */
  peak: number | null;
}

export interface CautionReport {
  /** The most dangerous first. */
  cautions: Caution[];
  /** The kinds that missing data leaves open for some of the remaining day. */
  uncheckedKinds: CautionKind[];
}

/** A null field is unknown. */
export interface Exposure {
  facingDeg: number | null;
  isSheltered: boolean | null;
}

interface CheckResult extends Caution {
  isComplete: boolean;
}

interface HourlyRule<Point> {
  kind: CautionKind;
  hasInputs(point: Point): boolean;
  applies(point: Point): boolean;
  getValue?(point: Point): number | null;
}

function checkHours<Point extends HourlyPoint>(
  points: readonly Point[],
  day: Day,
  { kind, hasInputs, applies, getValue = () => null }: HourlyRule<Point>,
): CheckResult {
  const remainder = getRemainder(day);
  const dayPoints = listPointsDuring(points, day);
  const matchingPoints = dayPoints.filter(applies);
  const values = listSamples(
    listPointsDuring(matchingPoints, remainder),
    getValue,
  ).map(({ value }) => value);
  return {
    kind,
    intervals: mergeHours(matchingPoints).filter(
      ({ endMs }) => endMs > remainder.startMs,
    ),
    peak: values.length === 0 ? null : Math.max(...values),
    isComplete: coversInterval(dayPoints.filter(hasInputs), remainder),
  };
}

function isAtLeast(value: number | null, threshold: number): boolean {
  return value !== null && value >= threshold;
}

/** The swell alone is a lower bound of the total sea. */
function getWaveHeightM({ waveHeightM, heightM }: SwellPoint): number {
  return waveHeightM ?? heightM;
}

const THUNDERSTORM_RULE: HourlyRule<ForecastPoint> = {
  kind: 'thunderstorm',
  hasInputs: (point) => getSymbol(point) !== null,
  applies: (point) => getSymbol(point) === 'thunderstorm',
};

const LARGE_WAVES_RULE: HourlyRule<SwellPoint> = {
  kind: 'largeWaves',
  hasInputs: ({ waveHeightM }) => waveHeightM !== null,
  applies: (point) => getWaveHeightM(point) >= MIN_LARGE_WAVE_HEIGHT_M,
  getValue: getWaveHeightM,
};

const STRONG_WIND_RULE: HourlyRule<ForecastPoint> = {
  kind: 'strongWind',
  hasInputs: ({ windSpeedMs }) => windSpeedMs !== null,
  applies: ({ windSpeedMs }) => isAtLeast(windSpeedMs, MIN_STRONG_WIND_MS),
  getValue: getSpeedKmh,
};

const SUN_RULE: HourlyRule<ForecastPoint> = {
  kind: 'sun',
  hasInputs: ({ uvIndex, isDay }) => uvIndex !== null || isDay === false,
  applies: (point) => isAtLeast(getUvIndex(point), MIN_UV_INDEX),
  getValue: getUvIndex,
};

function createOffshoreWindRule(
  facingDeg: number | null,
): HourlyRule<ForecastPoint> {
  const isFastEnough = (point: ForecastPoint): boolean =>
    isAtLeast(getSpeedKmh(point), MIN_OFFSHORE_WIND_KMH);
  return {
    kind: 'offshoreWind',
    // The direction of a lighter wind cannot change the result.
    hasInputs: (point) =>
      point.windSpeedMs !== null &&
      (!isFastEnough(point) || getShoreRelation(point, facingDeg) !== null),
    applies: (point) =>
      isFastEnough(point) && getShoreRelation(point, facingDeg) === 'offshore',
    getValue: getSpeedKmh,
  };
}

function checkLowTide(
  { tide, swell, sun }: ConditionsBlocks,
  day: Day,
): CheckResult {
  const daylight = getDaylight(sun.data, day);
  if (tide.data === null || daylight === null) {
    return { kind: 'lowTide', intervals: [], peak: null, isComplete: false };
  }
  const points = swell.data?.items ?? [];
  const lowTideIntervals = listTideEvents(tide.data, day)
    .filter(({ kind }) => kind === 'low')
    .map(({ time }) => Date.parse(time))
    .filter((lowMs) => containsInstant(daylight, lowMs))
    .map((lowMs) => ({
      startMs: lowMs - LOW_TIDE_MARGIN_MS,
      endMs: lowMs + LOW_TIDE_MARGIN_MS,
    }))
    .filter(({ endMs }) => endMs > day.nowMs);
  const hasWaves = (interval: Interval): boolean =>
    listPointsDuring(points, interval).some(
      (point) => getWaveHeightM(point) >= MIN_RIP_WAVE_HEIGHT_M,
    );
  const measuredPoints = points.filter(LARGE_WAVES_RULE.hasInputs);
  return {
    kind: 'lowTide',
    intervals: lowTideIntervals.filter(hasWaves),
    peak: null,
    isComplete:
      coversDay(tide.data, day) &&
      lowTideIntervals.every((each) => coversInterval(measuredPoints, each)),
  };
}

/** A beach whose shelter is unknown counts as exposed. */
export function checkCautions(
  blocks: ConditionsBlocks,
  day: Day,
  { facingDeg, isSheltered }: Exposure,
): CautionReport {
  const forecast = blocks.forecast.data?.items ?? [];
  const swell = blocks.swell.data?.items ?? [];
  const results = [
    checkHours(forecast, day, THUNDERSTORM_RULE),
    ...(isSheltered ? [] : [checkHours(swell, day, LARGE_WAVES_RULE)]),
    checkHours(forecast, day, STRONG_WIND_RULE),
    checkHours(forecast, day, createOffshoreWindRule(facingDeg)),
    ...(isSheltered ? [] : [checkLowTide(blocks, day)]),
    checkHours(forecast, day, SUN_RULE),
  ];
  return {
    cautions: results
      .filter(({ intervals }) => intervals.length > 0)
      .map(({ kind, intervals, peak }) => ({ kind, intervals, peak })),
    uncheckedKinds: results
      .filter(({ isComplete }) => !isComplete)
      .map(({ kind }) => kind),
  };
}
