import type {
  BeachConditions,
  ForecastBlock,
  ForecastPoint,
  SunBlock,
  SwellBlock,
  SwellPoint,
  TideBlock,
  TideEvent,
} from '../../src/api/generated';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import {
  addDays,
  getLocalDate,
  getLocalHour,
  getStartOfDayMs,
  listDates,
} from '../../src/domain/localTime';
import { buildZone, NOW } from '../builders';

const TIDE_STEP_MINUTES = 30;
const TIDE_HALF_PERIOD_MS = 370 * MINUTE_MS;
const FIRST_LOW_OFFSET_MS = 5.5 * HOUR_MS;

/** Returns changes to the point at a local hour and date, or null to omit it. */
export type Override<Point> = (
  hour: number,
  date: string,
) => Partial<Point> | null;

function formatInstant(instantMs: number) {
  return new Date(instantMs).toISOString();
}

/** Builds the blocks that the server would send for `timezone` at `fetchedAt`. */
export class ConditionsRecords {
  private readonly zone;
  private readonly today;
  private readonly startMs;
  private readonly endMs;

  constructor(
    private readonly fetchedAt = NOW,
    timezone = 'Australia/Sydney',
  ) {
    this.zone = buildZone(timezone);
    this.today = getLocalDate(this.zone, Date.parse(fetchedAt));
    this.startMs = getStartOfDayMs(this.zone, this.today);
    this.endMs = getStartOfDayMs(this.zone, addDays(this.today, 7));
  }

  /** 24° and partly cloudy, with a 12 km/h south-easterly and UV 9 from 9 to 5. */
  buildForecast(override: Override<ForecastPoint> = () => ({})): ForecastBlock {
    const items = this.listPoints<ForecastPoint>(override, (time, hour) => ({
      time,
      airTempC: hour < 6 ? 19 : 24,
      feelsLikeC: 26,
      windSpeedMs: 3.3,
      windGustMs: 5,
      windFromDeg: 135,
      symbol: 'partlyCloudy',
      precipMm: 0,
      precipChancePercent: 10,
      uvIndex: hour >= 9 && hour < 17 ? 9 : 0,
      isDay: hour >= 6 && hour < 20,
    }));
    return { ...this.buildProviderFields(), items };
  }

  /** 1.2 m from the south-east at 10 s. */
  buildSwell(override: Override<SwellPoint> = () => ({})): SwellBlock {
    const items = this.listPoints<SwellPoint>(override, (time) => ({
      time,
      heightM: 1.2,
      periodS: 10,
      fromDeg: 135,
      waveHeightM: 1.4,
      waterTempC: 22,
    }));
    return { ...this.buildProviderFields(), items };
  }

  /** On the first day: low at 5:30 am and 5:50 pm, high at 11:40 am. */
  buildTide({
    lowM = 0.33,
    highM = 1.66,
    halfPeriodMs = TIDE_HALF_PERIOD_MS,
    ...overrides
  }: Partial<TideBlock> & {
    lowM?: number;
    highM?: number;
    halfPeriodMs?: number;
  } = {}): TideBlock {
    const firstLowMs = this.startMs + FIRST_LOW_OFFSET_MS;
    const stepMs = TIDE_STEP_MINUTES * MINUTE_MS;
    const heightsM = [];
    for (let timeMs = this.startMs; timeMs <= this.endMs; timeMs += stepMs) {
      const phase = (Math.PI * (timeMs - firstLowMs)) / halfPeriodMs;
      heightsM.push(lowM + ((highM - lowM) * (1 - Math.cos(phase))) / 2);
    }
    const eventCount = Math.ceil((this.endMs - firstLowMs) / halfPeriodMs) + 1;
    const items = Array.from({ length: eventCount }, (_, index): TideEvent => ({
      time: formatInstant(firstLowMs + index * halfPeriodMs),
      kind: index % 2 === 0 ? 'low' : 'high',
      heightM: index % 2 === 0 ? lowM : highM,
    }));
    return {
      status: 'ok',
      fetchedAt: this.fetchedAt,
      credit: { text: 'Test gauges', url: 'https://tides.example/' },
      source: {
        kind: 'station',
        stationName: 'Fort Denison',
        distanceKm: 6.2,
        datum: 'chartDatum',
      },
      curve: {
        startsAt: formatInstant(this.startMs),
        stepMinutes: TIDE_STEP_MINUTES,
        heightsM,
      },
      items,
      ...overrides,
    };
  }

  /** Daylight from 6 to 20 hours after the start of each day. */
  buildSun(): SunBlock {
    const items = listDates(this.today, 7).map((date) => {
      const startMs = getStartOfDayMs(this.zone, date);
      return {
        date,
        sunrise: formatInstant(startMs + 6 * HOUR_MS),
        sunset: formatInstant(startMs + 20 * HOUR_MS),
      };
    });
    return { status: 'ok', fetchedAt: this.fetchedAt, items };
  }

  buildConditions(overrides: Partial<BeachConditions> = {}): BeachConditions {
    return {
      forecast: this.buildForecast(),
      swell: this.buildSwell(),
      tide: this.buildTide(),
      sun: this.buildSun(),
      ...overrides,
    };
  }

  private buildProviderFields() {
    const credit = { text: 'Test provider', url: null };
    return { status: 'ok' as const, fetchedAt: this.fetchedAt, credit };
  }

  /** Points fall on whole UTC hours, as the server's do. */
  private listPoints<Point>(
    override: Override<Point>,
    buildPoint: (time: string, hour: number) => Point,
  ) {
    const points: Point[] = [];
    const firstMs = this.startMs - (this.startMs % HOUR_MS);
    for (let timeMs = firstMs; timeMs < this.endMs; timeMs += HOUR_MS) {
      const hour = getLocalHour(this.zone, timeMs);
      const changes = override(hour, getLocalDate(this.zone, timeMs));
      if (changes !== null) {
        points.push({ ...buildPoint(formatInstant(timeMs), hour), ...changes });
      }
    }
    return points;
  }
}
