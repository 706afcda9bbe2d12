import {
  getLocalDate,
  getLocalHour,
  listDates,
  type LocalDate,
} from './localTime';
import { describeDayPatrols, PATROL_TITLES } from './patrolLabels';
import {
  isRosterPublished,
  listPeriodsOnDate,
  type PatrolPeriod,
  type PatrolProvider,
  type Roster,
} from './patrolStatus';
import { formatClockTime, formatWeekday } from './timeLabels';

const DAY_COUNT = 7;

export interface PatrolBar {
  provider: PatrolProvider;
  startHour: number;
  endHour: number;
}

export interface PatrolDay {
  date: LocalDate;
  weekday: string;
  bars: PatrolBar[];
  /** One line for each unbroken span of patrol, or the reason for none. */
  lines: string[];
  description: string;
}

/** Joins `periods`, in order of start, across providers. Gaps stay gaps. */
function joinPeriods(periods: readonly PatrolPeriod[]): PatrolPeriod[] {
  const spans: PatrolPeriod[] = [];
  for (const period of periods) {
    const lastSpan = spans.at(-1);
    if (lastSpan && period.startMs <= lastSpan.endMs) {
      lastSpan.endMs = Math.max(lastSpan.endMs, period.endMs);
    } else {
      spans.push({ ...period });
    }
  }
  return spans;
}

function buildPatrolDay(
  roster: Roster,
  date: LocalDate,
  today: LocalDate,
): PatrolDay {
  const { zone } = roster;
  const periods = listPeriodsOnDate(roster, date);
  const getHourOnDate = (instantMs: number, hourOutsideDate: number): number =>
    getLocalDate(zone, instantMs) === date
      ? getLocalHour(zone, instantMs)
      : hourOutsideDate;
  const lines = joinPeriods(periods).map(({ startMs, endMs }) =>
    [startMs, endMs]
      .map((ms) => formatClockTime(zone, ms, 'short'))
      .join(' – '),
  );
  const emptyLine = isRosterPublished(roster, date)
    ? PATROL_TITLES.none
    : 'Not published';

  return {
    date,
    weekday: formatWeekday(date, today),
    bars: periods.map(({ provider, startMs, endMs }) => ({
      provider,
      startHour: getHourOnDate(startMs, 0),
      endHour: getHourOnDate(endMs, 24),
    })),
    lines: lines.length > 0 ? lines : [emptyLine],
    description: describeDayPatrols(roster, date),
  };
}

/** Lists each provider of `bars` once, in the order of lanes and legend. */
export function listProviders(bars: readonly PatrolBar[]): PatrolProvider[] {
  return [...new Set(bars.map((bar) => bar.provider))].sort();
}

/** Lists seven local days of patrols, from `today`. */
export function listPatrolDays(roster: Roster, today: LocalDate): PatrolDay[] {
  return listDates(today, DAY_COUNT).map((date) =>
    buildPatrolDay(roster, date, today),
  );
}
