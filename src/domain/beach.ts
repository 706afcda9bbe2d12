import type {
  BeachDetail,
  BeachListItem,
  HazardReport,
  OffsetPeriod,
  PatrolSession,
} from '../api/generated';
import type { Zone } from './localTime';
import { formatDistance } from './position';

export type Timezones = Record<string, OffsetPeriod[]>;

export type Zoned<Item> = Item & { zone: Zone };

export type ListedBeach = Zoned<BeachListItem>;
export type DetailedBeach = Zoned<BeachDetail>;

export type SessionTimes = Pick<PatrolSession, 'provider' | 'start' | 'end'>;
export type ReportLevel = Pick<HazardReport, 'type' | 'severity' | 'expiresAt'>;

/** The fields that a map pin, a list item and a detail have in common. */
export interface BeachSummary extends Pick<
  ListedBeach,
  | 'id'
  | 'name'
  | 'area'
  | 'state'
  | 'lat'
  | 'lng'
  | 'hazardRating'
  | 'hazardLabel'
  | 'rosterEndDate'
  | 'patrolSource'
  | 'zone'
> {
  patrolSessions: SessionTimes[];
  nextPatrolSession?: SessionTimes | null;
  activeReports: ReportLevel[];
}

export function formatBeachCount(count: number): string {
  return count === 1 ? '1 beach' : `${count} beaches`;
}

export function formatArea(
  beach: Pick<BeachSummary, 'area' | 'state'>,
): string {
  return [beach.area, beach.state].filter(Boolean).join(', ');
}

/** Gives "0.4 km · Bondi", or whichever of the two is known. */
export function formatDistanceAndArea(
  distanceKm: number | null,
  area: string | null,
): string {
  const distance = distanceKm === null ? null : formatDistance(distanceKm);
  return [distance, area].filter(Boolean).join(' · ');
}
