import type {
  TideBlock,
  TideCurve,
  TideEvent,
  TideSource,
} from '../../api/generated';
import { MINUTE_MS } from '../durations';
import { formatDistance } from '../position';
import { formatTime, formatTimeAndDay } from '../timeLabels';
import {
  containsInstant,
  formatDuration,
  isToday,
  type Day,
  type Interval,
} from './day';
import type { Sample } from './series';
import { capitalize, formatList, formatMetres, joinParts } from './wording';

const DATUM_NAMES: Record<TideSource['datum'], string> = {
  chartDatum: 'chart datum',
  approximateChartDatum: 'approximate chart datum',
  meanSeaLevel: 'mean sea level',
};

export function formatTideHeight(heightM: number): string {
  return formatMetres(heightM, 2);
}

export function getCurveStepMs({ stepMinutes }: TideCurve): number {
  return stepMinutes * MINUTE_MS;
}

export function listCurveSamples(curve: TideCurve): Sample[] {
  const startMs = Date.parse(curve.startsAt);
  return curve.heightsM.flatMap((value, index) =>
    value === null
      ? []
      : { timeMs: startMs + index * getCurveStepMs(curve), value },
  );
}

/** Without heights over all of `day`, its list of events may be incomplete. */
export function coversDay({ curve }: TideBlock, day: Day): boolean {
  const stepMs = getCurveStepMs(curve);
  const sampleCount = listCurveSamples(curve).filter(({ timeMs }) =>
    containsInstant(day, timeMs),
  ).length;
  return sampleCount * stepMs >= day.endMs - day.startMs;
}

export function listTideEvents(
  tide: TideBlock,
  interval: Interval,
): TideEvent[] {
  return tide.items.filter(({ time }) =>
    containsInstant(interval, Date.parse(time)),
  );
}

function hasGap(curve: TideCurve, interval: Interval): boolean {
  const startMs = Date.parse(curve.startsAt);
  return curve.heightsM.some(
    (heightM, index) =>
      heightM === null &&
      containsInstant(interval, startMs + index * getCurveStepMs(curve)),
  );
}

/** Returns undefined if a gap in the curve may hide an earlier event. */
function findNextEvent(
  tide: TideBlock,
  instantMs: number,
): TideEvent | undefined {
  const event = tide.items.find(({ time }) => Date.parse(time) > instantMs);
  return event &&
    !hasGap(tide.curve, { startMs: instantMs, endMs: Date.parse(event.time) })
    ? event
    : undefined;
}

export function getTideDirection(
  tide: TideBlock,
  instantMs: number,
): 'Rising' | 'Falling' | null {
  const nextEvent = findNextEvent(tide, instantMs);
  if (!nextEvent) {
    return null;
  }
  return nextEvent.kind === 'high' ? 'Rising' : 'Falling';
}

function describeNextEvent(tide: TideBlock, day: Day): string | null {
  const { zone, nowMs } = day;
  const event = findNextEvent(tide, nowMs);
  if (!event) {
    return null;
  }
  const eventMs = Date.parse(event.time);
  const time = formatTimeAndDay(zone, eventMs, nowMs);
  return `${getTideDirection(tide, nowMs)} to ${event.kind} tide at ${time}, in ${formatDuration(eventMs - nowMs)}.`;
}

function describeEvents(tide: TideBlock, day: Day): string | null {
  const events = listTideEvents(tide, day);
  const clauses = (['high', 'low'] as const).map((kind) => {
    const times = events
      .filter((event) => event.kind === kind)
      .map(({ time }) => formatTime(day.zone, Date.parse(time)));
    return times.length > 0 && `${kind} at ${formatList(times)}`;
  });
  if (events.length > 0) {
    return `${capitalize(joinParts(clauses, '; '))}.`;
  }
  return coversDay(tide, day) ? 'No high or low tide on this day.' : null;
}

/** Returns null when `tide` does not reach `day`. */
export function describeTide(tide: TideBlock, day: Day): string | null {
  if (isToday(day)) {
    return describeNextEvent(tide, day) ?? describeEvents(tide, day);
  }
  const lastSample = listCurveSamples(tide.curve).at(-1);
  const reachesDay =
    lastSample && lastSample.timeMs > day.startMs + getCurveStepMs(tide.curve);
  return reachesDay ? describeEvents(tide, day) : null;
}

export function describeTideSource({
  kind,
  stationName,
  distanceKm,
  datum,
}: TideSource): string {
  const origin =
    kind === 'estimate'
      ? 'Estimate from a sea level model, as no tide gauge suits this beach'
      : joinParts(
          [
            `${stationName} gauge`,
            distanceKm !== null && `${formatDistance(distanceKm)} away`,
          ],
          ', ',
        );
  return `${origin}. Heights above ${DATUM_NAMES[datum]}. Not for navigation.`;
}
