import type { BeachSummary, SessionTimes } from './beach';
import {
  getEndOfDayMs,
  getLocalDate,
  getStartOfDayMs,
  type LocalDate,
} from './localTime';

export type PatrolProvider = SessionTimes['provider'];

/** A continuous patrol by one provider. It includes its start, not its end. */
export interface PatrolPeriod {
  provider: PatrolProvider;
  startMs: number;
  endMs: number;
}

export type PatrolStatus =
  | { kind: 'now'; period: PatrolPeriod }
  | { kind: 'laterToday'; period: PatrolPeriod }
  | { kind: 'none'; nextPeriod: PatrolPeriod | null; isRosterKnown: boolean };

export type PatrolKind = PatrolStatus['kind'];

export type Roster = Pick<
  BeachSummary,
  'zone' | 'patrolSessions' | 'nextPatrolSession' | 'rosterEndDate'
>;

/** Joins each provider's touching sessions, and orders the result by start. */
function listPatrolPeriods(roster: Roster): PatrolPeriod[] {
  const { patrolSessions, nextPatrolSession } = roster;
  const sessions = [...patrolSessions, nextPatrolSession]
    .filter((session) => session !== null && session !== undefined)
    .map(({ provider, start, end }) => ({
      provider,
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    }))
    .sort((first, second) => first.startMs - second.startMs);

  const periods: PatrolPeriod[] = [];
  for (const session of sessions) {
    const touchingPeriod = periods.find(
      ({ provider, endMs }) =>
        provider === session.provider && session.startMs <= endMs,
    );
    if (touchingPeriod) {
      touchingPeriod.endMs = Math.max(touchingPeriod.endMs, session.endMs);
    } else {
      periods.push(session);
    }
  }
  return periods;
}

/** Without a roster for `date`, the absence of sessions proves nothing. */
export function isRosterPublished(
  { rosterEndDate }: Pick<Roster, 'rosterEndDate'>,
  date: LocalDate,
): boolean {
  return rosterEndDate !== null && date <= rosterEndDate;
}

/** Lists the periods that fall on the beach's local `date`, by start. */
export function listPeriodsOnDate(
  roster: Roster,
  date: LocalDate,
): PatrolPeriod[] {
  const dayStartMs = getStartOfDayMs(roster.zone, date);
  const dayEndMs = getEndOfDayMs(roster.zone, date);
  return listPatrolPeriods(roster).filter(
    ({ startMs, endMs }) => startMs < dayEndMs && dayStartMs < endMs,
  );
}

/** Of overlapping patrols, `now` reports the one that ends last. */
export function getPatrolStatus(roster: Roster, nowMs: number): PatrolStatus {
  const periods = listPatrolPeriods(roster);
  const [currentPeriod] = periods
    .filter(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs)
    .sort((first, second) => second.endMs - first.endMs);
  if (currentPeriod) {
    return { kind: 'now', period: currentPeriod };
  }

  const today = getLocalDate(roster.zone, nowMs);
  const nextPeriod = periods.find(({ startMs }) => nowMs < startMs) ?? null;
  if (nextPeriod && nextPeriod.startMs < getEndOfDayMs(roster.zone, today)) {
    return { kind: 'laterToday', period: nextPeriod };
  }
  return {
    kind: 'none',
    nextPeriod,
    isRosterKnown: isRosterPublished(roster, today),
  };
}
