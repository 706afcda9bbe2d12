import type { BeachSummary } from './beach';
import { DAY_MS } from './durations';
import { getHighestRank, isAlertRank, type ReportRank } from './hazardReports';
import { describePatrolStatus } from './patrolLabels';
import {
  getPatrolStatus,
  type PatrolKind,
  type PatrolStatus,
} from './patrolStatus';
import type { TimeStyle } from './timeLabels';

/** Everything about a beach that changes with the clock, as plain values. */
export interface BeachStatus {
  patrolKind: PatrolKind;
  patrolText: string;
  reportRank: ReportRank | null;
  isClosed: boolean;
  /** True while the beach is patrolled and not closed. */
  hasFlags: boolean;
}

/** A map pin has 24 hours of sessions, which cannot rule out later ones. */
function isNextPatrolUnknown(
  beach: BeachSummary,
  status: PatrolStatus,
): boolean {
  return (
    beach.nextPatrolSession === undefined &&
    status.kind === 'none' &&
    status.nextPeriod === null &&
    status.isRosterKnown
  );
}

export function getBeachStatus(
  beach: BeachSummary,
  nowMs: number,
  style: TimeStyle = 'short',
): BeachStatus {
  const patrolStatus = getPatrolStatus(beach, nowMs);
  const reportRank = getHighestRank(beach.activeReports, nowMs);
  const isClosed = reportRank === 'closure';
  return {
    patrolKind: patrolStatus.kind,
    patrolText: isNextPatrolUnknown(beach, patrolStatus)
      ? 'None for the rest of today'
      : describePatrolStatus(patrolStatus, beach.zone, nowMs, style),
    reportRank,
    isClosed,
    hasFlags: patrolStatus.kind === 'now' && !isClosed,
  };
}

/** The "Patrolled only" rule: open, and patrolled now or later today. */
export function isPatrolledToday(status: BeachStatus): boolean {
  return status.patrolKind !== 'none' && !status.isClosed;
}

/** Returns when `beach` next has flags up: `nowMs` at the earliest. */
function getNextFlagsMs(beach: BeachSummary, nowMs: number): number {
  const status = getPatrolStatus(beach, nowMs);
  const period = status.kind === 'none' ? status.nextPeriod : status.period;
  const isClosed = getHighestRank(beach.activeReports, nowMs) === 'closure';
  return period && !isClosed ? Math.max(period.startMs, nowMs) : Infinity;
}

/** True when `beach` has flags up sooner than `otherBeach` does. */
export function isBetterPatrolled(
  beach: BeachSummary,
  otherBeach: BeachSummary,
  nowMs: number,
): boolean {
  return getNextFlagsMs(beach, nowMs) < getNextFlagsMs(otherBeach, nowMs);
}

/**
 * Returns the first of `beaches` that is patrolled now, else the first with a
 * patrol within 24 hours, and never one with a closure or a major report.
 */
export function findPatrolledBeach<Beach extends BeachSummary>(
  beaches: readonly Beach[],
  nowMs: number,
): Beach | undefined {
  const candidates = beaches.filter(
    (beach) => !isAlertRank(getHighestRank(beach.activeReports, nowMs)),
  );
  const findPatrolledBy = (limitMs: number): Beach | undefined =>
    candidates.find((beach) => getNextFlagsMs(beach, nowMs) <= limitMs);
  return findPatrolledBy(nowMs) ?? findPatrolledBy(nowMs + DAY_MS);
}
