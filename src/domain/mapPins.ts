import { formatBeachCount, type BeachSummary } from './beach';
import { getBeachStatus } from './beachStatus';
import { isAlertRank } from './hazardReports';
import type { PatrolKind } from './patrolStatus';
import type { Position } from './position';

export type PinKind = PatrolKind | 'closed';

export interface MapPin extends Position {
  id: string;
  name: string;
  kind: PinKind;
  /** True during a closure or a major hazard. */
  hasAlert: boolean;
}

/** A closure outranks a patrol. */
export function buildMapPin(beach: BeachSummary, nowMs: number): MapPin {
  const { id, name, lat, lng } = beach;
  const { isClosed, patrolKind, reportRank } = getBeachStatus(beach, nowMs);
  return {
    id,
    name,
    lat,
    lng,
    kind: isClosed ? 'closed' : patrolKind,
    hasAlert: isAlertRank(reportRank),
  };
}

/** Gives "1 beach", "12 beaches" or "Showing 200 of 332". */
export function describePinCount(pinCount: number, totalCount: number): string {
  if (pinCount < totalCount) {
    return `Showing ${pinCount} of ${totalCount}`;
  }
  return formatBeachCount(pinCount);
}
