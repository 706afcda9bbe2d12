import type { ForecastPoint } from '../../api/generated';
import { formatTime } from '../timeLabels';
import { getRemainder, type Day } from './day';
import { formatOutlook } from './outlook';
import {
  getPeak,
  getTrough,
  listPointsDuring,
  listRemainingPoints,
  listSamples,
} from './series';
import { formatTemperature, joinParts } from './wording';

/** With fewer hours, the day's real minimum or maximum may be missing. */
const MIN_SUMMARY_HOUR_COUNT = 18;
const MIN_WET_HOUR_COUNT = 2;
export const MIN_NOTABLE_RAIN_CHANCE_PERCENT = 20;

const SYMBOL_NAMES = {
  clear: 'Clear',
  mostlyClear: 'Mostly clear',
  partlyCloudy: 'Partly cloudy',
  overcast: 'Cloudy',
  fog: 'Fog',
  drizzle: 'Drizzle',
  showers: 'Showers',
  rain: 'Rain',
  heavyShowers: 'Heavy showers',
  heavyRain: 'Heavy rain',
  snow: 'Snow',
  thunderstorm: 'Thunderstorms',
};

export type WeatherSymbol = keyof typeof SYMBOL_NAMES;

const DRY_SYMBOLS: readonly WeatherSymbol[] = [
  'clear',
  'mostlyClear',
  'partlyCloudy',
  'overcast',
  'fog',
];

const UV_BANDS = [
  { minIndex: 11, name: 'extreme' },
  { minIndex: 8, name: 'very high' },
  { minIndex: 6, name: 'high' },
  { minIndex: 3, name: 'moderate' },
];

/** Returns null for `unknown`, and for a symbol that a newer server adds. */
export function getSymbol({ symbol }: ForecastPoint): WeatherSymbol | null {
  return Object.keys(SYMBOL_NAMES).includes(symbol)
    ? (symbol as WeatherSymbol)
    : null;
}

export function getSymbolName(symbol: WeatherSymbol | null): string | null {
  return symbol && SYMBOL_NAMES[symbol];
}

export function getUvIndex({ uvIndex }: ForecastPoint): number | null {
  return uvIndex === null ? null : Math.round(uvIndex);
}

export function getUvBand(uvIndex: number): string {
  return UV_BANDS.find(({ minIndex }) => uvIndex >= minIndex)?.name ?? 'low';
}

export function formatUvIndex(point: ForecastPoint): string | null {
  const uvIndex = getUvIndex(point);
  return uvIndex === null ? null : `UV ${uvIndex}`;
}

export function getRainChancePercent({
  precipChancePercent,
}: ForecastPoint): number | null {
  return precipChancePercent === null ? null : Math.round(precipChancePercent);
}

export function formatRainChance(point: ForecastPoint): string | null {
  const chancePercent = getRainChancePercent(point);
  return chancePercent === null ? null : `${chancePercent}% rain`;
}

function findMostFrequent(symbols: WeatherSymbol[]): WeatherSymbol | null {
  const countOccurrences = (symbol: WeatherSymbol): number =>
    symbols.filter((each) => each === symbol).length;
  const rankedSymbols = [...symbols].sort(
    (first, second) => countOccurrences(second) - countOccurrences(first),
  );
  return rankedSymbols[0] ?? null;
}

/** A thunderstorm at any hour outranks daytime rain, which outranks the sky. */
function selectDaySymbol(points: ForecastPoint[]): WeatherSymbol | null {
  if (points.some((point) => getSymbol(point) === 'thunderstorm')) {
    return 'thunderstorm';
  }
  const symbols = points
    .filter(({ isDay }) => isDay !== false)
    .flatMap((point) => getSymbol(point) ?? []);
  const wetSymbols = symbols.filter((each) => !DRY_SYMBOLS.includes(each));
  return findMostFrequent(
    wetSymbols.length >= MIN_WET_HOUR_COUNT ? wetSymbols : symbols,
  );
}

export interface DaySummary {
  symbol: WeatherSymbol | null;
  minTempC: number | null;
  maxTempC: number | null;
}

export function summarizeDay(
  points: readonly ForecastPoint[],
  day: Day,
): DaySummary {
  const dayPoints = listPointsDuring(points, day);
  const temperatures = listSamples(dayPoints, ({ airTempC }) => airTempC);
  const hasRange = temperatures.length >= MIN_SUMMARY_HOUR_COUNT;
  return {
    symbol:
      dayPoints.length >= MIN_SUMMARY_HOUR_COUNT
        ? selectDaySymbol(dayPoints)
        : null,
    minTempC: hasRange ? getTrough(temperatures).value : null,
    maxTempC: hasRange ? getPeak(temperatures).value : null,
  };
}

/** Gives "Partly cloudy, 20° to 27°", or as much of it as is known. */
export function formatDaySummary({
  symbol,
  minTempC,
  maxTempC,
}: DaySummary): string {
  const range =
    maxTempC !== null &&
    `${formatTemperature(minTempC)} to ${formatTemperature(maxTempC)}`;
  return joinParts([getSymbolName(symbol), range], ', ');
}

function describeRain(
  points: readonly ForecastPoint[],
  day: Day,
): string | null {
  const chances = listSamples(
    listRemainingPoints(points, day),
    getRainChancePercent,
  ).filter(({ value }) => value >= MIN_NOTABLE_RAIN_CHANCE_PERCENT);
  if (chances.length === 0) {
    return null;
  }
  const { value, timeMs } = getPeak(chances);
  const clause =
    timeMs > getRemainder(day).startMs
      ? `chance of rain peaks at ${value}% around ${formatTime(day.zone, timeMs, 'short')}`
      : `chance of rain up to ${value}%`;
  return formatOutlook(clause, day);
}

/** Returns null when the rest of `day` has no points. */
export function describeWeather(
  points: readonly ForecastPoint[],
  day: Day,
): string | null {
  if (listRemainingPoints(points, day).length === 0) {
    return null;
  }
  const summary =
    formatDaySummary(summarizeDay(points, day)) ||
    'Forecast for only part of the day';
  return joinParts([`${summary}.`, describeRain(points, day)], ' ');
}
