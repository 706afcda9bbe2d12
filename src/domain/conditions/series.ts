import { HOUR_MS } from '../durations';
import { containsInstant, getRemainder, type Day, type Interval } from './day';

/** A forecast point, which stands for the hour that starts at `time`. */
export interface HourlyPoint {
  time: string;
}

export interface Sample {
  timeMs: number;
  value: number;
}

function getHour({ time }: HourlyPoint): Interval {
  const startMs = Date.parse(time);
  return { startMs, endMs: startMs + HOUR_MS };
}

export function findPointAt<Point extends HourlyPoint>(
  points: readonly Point[],
  instantMs: number,
): Point | undefined {
  return points.find((point) => containsInstant(getHour(point), instantMs));
}

export function findNearestPoint<Point extends HourlyPoint>(
  points: readonly Point[],
  instantMs: number,
): Point | undefined {
  return findPointAt(points, instantMs + HOUR_MS / 2);
}

/** Lists the points whose hour overlaps `interval`. */
export function listPointsDuring<Point extends HourlyPoint>(
  points: readonly Point[],
  interval: Interval,
): Point[] {
  return points.filter((point) => {
    const { startMs, endMs } = getHour(point);
    return startMs < interval.endMs && endMs > interval.startMs;
  });
}

/** Lists the points of the rest of `day`, or none if `points` end before it. */
export function listRemainingPoints<Point extends HourlyPoint>(
  points: readonly Point[],
  day: Day,
): Point[] {
  // In a half-hour zone, the last point of one day overlaps the next.
  const reachesDay = points.some(({ time }) => Date.parse(time) >= day.startMs);
  return reachesDay ? listPointsDuring(points, getRemainder(day)) : [];
}

/** Widens `interval` to take in the next point, so a line reaches its end. */
export function extendToNextPoint({ startMs, endMs }: Interval): Interval {
  return { startMs, endMs: endMs + HOUR_MS };
}

/** Leaves out the points for which `getValue` returns null. */
export function listSamples<Point extends HourlyPoint>(
  points: readonly Point[],
  getValue: (point: Point) => number | null,
): Sample[] {
  return points.flatMap((point) => {
    const value = getValue(point);
    return value === null ? [] : { timeMs: Date.parse(point.time), value };
  });
}

export interface Run<Item> {
  first: Item;
  last: Item;
  items: Item[];
}

/** Splits `items` wherever `isContinuation` is false for two neighbours. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  isContinuation: (previous: Item, next: Item) => boolean,
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isContinuation(run.last, item)) {
      run.last = item;
      run.items.push(item);
    } else {
      runs.push({ first: item, last: item, items: [item] });
    }
  }
  return runs;
}

/** Merges the hours of `points` into intervals without gaps. */
export function mergeHours(points: readonly HourlyPoint[]): Interval[] {
  return splitIntoRuns(
    points.map(getHour),
    (previous, next) => previous.endMs === next.startMs,
  ).map(({ first, last }) => ({
    startMs: first.startMs,
    endMs: last.endMs,
  }));
}

export function coversInterval(
  points: readonly HourlyPoint[],
  interval: Interval,
): boolean {
  return mergeHours(points).some(
    ({ startMs, endMs }) =>
      startMs <= interval.startMs && endMs >= interval.endMs,
  );
}

/** Interpolates linearly. Returns null across a gap of over `stepMs`. */
export function interpolateValue(
  samples: readonly Sample[],
  instantMs: number,
  stepMs = HOUR_MS,
): number | null {
  const index = samples.findIndex(({ timeMs }) => timeMs >= instantMs);
  const [previous, next] = [samples[index - 1], samples[index]];
  if (next?.timeMs === instantMs) {
    return next.value;
  }
  if (!previous || !next || next.timeMs - previous.timeMs > stepMs) {
    return null;
  }
  const fraction =
    (instantMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous.value + fraction * (next.value - previous.value);
}

/** Returns the first of the highest samples. `samples` must not be empty. */
export function getPeak(samples: readonly Sample[]): Sample {
  return samples.reduce((peak, next) =>
    next.value > peak.value ? next : peak,
  );
}

/** Returns the first of the lowest samples. `samples` must not be empty. */
export function getTrough(samples: readonly Sample[]): Sample {
  return samples.reduce((trough, next) =>
    next.value < trough.value ? next : trough,
  );
}
