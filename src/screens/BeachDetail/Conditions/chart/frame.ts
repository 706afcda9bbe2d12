import type { Day, Interval } from '../../../../domain/conditions/day';
import { HOUR_MS } from '../../../../domain/durations';
import { getLocalHour } from '../../../../domain/localTime';
import { formatClockTime } from '../../../../domain/timeLabels';

const BASE_FONT_SIZE = 11;
/** Beyond this, too few labels would fit. Sentences and readouts still scale. */
const MAX_FONT_SCALE = 1.5;
const MIN_TICK_SPACING_EM = 3.5;
const TICK_STEPS_HOURS = [3, 4];
const MAX_TICK_STEP_HOURS = 6;

interface Tick {
  timeMs: number;
  label: string;
}

/** The time axis and text size that all charts of one day share. */
export interface Frame {
  day: Day;
  daylight: Interval | null;
  width: number;
  fontSize: number;
  lineHeight: number;
  ticks: Tick[];
  getX(timeMs: number): number;
  getTimeMs(x: number): number;
}

/** Steps through elapsed time, so a tick follows a daylight-saving change. */
function listTicks({ zone, startMs, endMs }: Day, stepHours: number): Tick[] {
  const ticks: Tick[] = [];
  for (let timeMs = startMs + HOUR_MS; timeMs < endMs; timeMs += HOUR_MS / 2) {
    const hour = getLocalHour(zone, timeMs);
    if (hour % stepHours === 0) {
      const time = formatClockTime(zone, timeMs, 'short');
      ticks.push({ timeMs, label: hour === 12 ? 'Noon' : time });
    }
  }
  return ticks;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function createFrame(
  day: Day,
  daylight: Interval | null,
  width: number,
  fontScale: number,
): Frame {
  const fontSize = BASE_FONT_SIZE * clamp(fontScale, 1, MAX_FONT_SCALE);
  const widthPerMs = width / (day.endMs - day.startMs);
  const stepHours = TICK_STEPS_HOURS.find(
    (hours) => hours * HOUR_MS * widthPerMs >= MIN_TICK_SPACING_EM * fontSize,
  );
  return {
    day,
    daylight,
    width,
    fontSize,
    lineHeight: Math.round(fontSize * 1.3),
    ticks: listTicks(day, stepHours ?? MAX_TICK_STEP_HOURS),
    getX: (timeMs) => (timeMs - day.startMs) * widthPerMs,
    getTimeMs: (x) => day.startMs + clamp(x, 0, width) / widthPerMs,
  };
}

export type Scale = (value: number) => number;

/** Spreads `values` from `bottomY` to `topY`, centred if under `minRange`. */
export function createScale(
  values: readonly number[],
  bottomY: number,
  topY: number,
  minRange = 1,
): Scale {
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(maxValue - minValue, minRange);
  const bottomValue = (minValue + maxValue - range) / 2;
  return (value) =>
    bottomY + ((value - bottomValue) / range) * (topY - bottomY);
}
