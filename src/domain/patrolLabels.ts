import type { LocalDate, Zone } from './localTime';
import {
  isRosterPublished,
  listPeriodsOnDate,
  type PatrolKind,
  type PatrolPeriod,
  type PatrolProvider,
  type PatrolStatus,
  type Roster,
} from './patrolStatus';
import {
  formatTime,
  formatTimeAndDay,
  formatTimeRange,
  type TimeStyle,
} from './timeLabels';

export const PATROL_TITLES: Record<PatrolKind, string> = {
  now: 'Patrolled now',
  laterToday: 'Patrolled later today',
  none: 'Not patrolled',
};

export const PROVIDER_NAMES: Record<PatrolProvider, string> = {
  paidLifeguards: 'Lifeguards',
  volunteerLifesavers: 'Surf lifesavers',
};

export const ROSTER_UNPUBLISHED_TEXT = 'Patrol times not published';

/** Gives "Surf lifesavers 9 am – 5 pm". */
export function describePatrolPeriod(period: PatrolPeriod, zone: Zone): string {
  const hours = formatTimeRange(zone, period.startMs, period.endMs);
  return `${PROVIDER_NAMES[period.provider]} ${hours}`;
}

/** Names the service and when it ends or starts: "Lifeguards to 7 pm". */
export function describePatrolStatus(
  status: PatrolStatus,
  zone: Zone,
  nowMs: number,
  style: TimeStyle,
): string {
  if (status.kind === 'now') {
    const { provider, endMs } = status.period;
    const preposition = style === 'short' ? 'to' : 'until';
    return `${PROVIDER_NAMES[provider]} ${preposition} ${formatTime(zone, endMs, style)}`;
  }

  const period = status.kind === 'none' ? status.nextPeriod : status.period;
  if (period) {
    const start = formatTimeAndDay(zone, period.startMs, nowMs, style);
    return `${PROVIDER_NAMES[period.provider]} from ${start}`;
  }
  return status.kind === 'none' && status.isRosterKnown
    ? 'No patrols scheduled'
    : ROSTER_UNPUBLISHED_TEXT;
}

/** Lists every patrol on `date`, or says why there is none. */
export function describeDayPatrols(roster: Roster, date: LocalDate): string {
  const periods = listPeriodsOnDate(roster, date);
  if (periods.length > 0) {
    return periods
      .map((period) => describePatrolPeriod(period, roster.zone))
      .join(', ');
  }
  return isRosterPublished(roster, date)
    ? PATROL_TITLES.none
    : ROSTER_UNPUBLISHED_TEXT;
}
