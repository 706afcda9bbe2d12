import type {
  BeachDetail,
  HazardReport,
  PatrolSession,
} from '../src/api/generated';
import type { Timezones, Zoned } from '../src/domain/beach';
import type { Zone } from '../src/domain/localTime';

/** Saturday 16 January 2027, 10:00 in Sydney. */
export const NOW = '2027-01-16T10:00:00+11:00';
export const NOW_MS = Date.parse(NOW);
export const SYDNEY_OFFSET_MINUTES = 660;

function buildPeriod(
  offsetMinutes: number,
  abbreviation: string,
  startsAt = '2027-01-01T00:00:00Z',
) {
  return { startsAt, offsetMinutes, abbreviation };
}

export const TIMEZONES: Timezones = {
  'Australia/Sydney': [
    buildPeriod(660, 'AEDT'),
    buildPeriod(600, 'AEST', '2027-04-03T16:00:00Z'),
  ],
  'Australia/Adelaide': [
    buildPeriod(630, 'ACDT'),
    buildPeriod(570, 'ACST', '2027-04-03T16:30:00Z'),
  ],
  'Australia/Brisbane': [buildPeriod(600, 'AEST')],
  'Australia/Darwin': [buildPeriod(570, 'ACST')],
  'Australia/Eucla': [buildPeriod(525, '+0845')],
  'Australia/Perth': [buildPeriod(480, 'AWST')],
};

export function buildZone(
  timezone = 'Australia/Sydney',
  deviceOffsetMinutes = SYDNEY_OFFSET_MINUTES,
): Zone {
  const [firstPeriod, ...laterPeriods] = TIMEZONES[timezone];
  return {
    periods: [firstPeriod, ...laterPeriods],
    getDeviceOffsetMinutes: () => deviceOffsetMinutes,
  };
}

/** Lifeguards at Bondi from 09:00 to 17:00 on the day of `NOW`. */
export function buildSession(
  overrides: Partial<PatrolSession> = {},
): PatrolSession {
  return {
    beachId: 'bondi',
    provider: 'paidLifeguards',
    start: '2027-01-16T09:00:00+11:00',
    end: '2027-01-16T17:00:00+11:00',
    timezone: 'Australia/Sydney',
    ...overrides,
  };
}

/** A minor rip report with no expiry. */
export function buildReport(
  overrides: Partial<HazardReport> = {},
): HazardReport {
  return {
    id: 'r1',
    beachId: 'bondi',
    type: 'rip',
    severity: 'info',
    note: 'Strong rip beside the northern rocks.',
    reportedAt: '2027-01-16T09:12:00+11:00',
    expiresAt: null,
    photoUrl: null,
    ...overrides,
  };
}

/** Bondi Beach, rated 7 and patrolled at `NOW`. */
export function buildBeach(overrides: Partial<BeachDetail> = {}): BeachDetail {
  return {
    id: 'bondi',
    name: 'Bondi Beach',
    area: 'Bondi',
    state: 'NSW',
    lat: -33.8915,
    lng: 151.2767,
    timezone: 'Australia/Sydney',
    hazardRating: 7,
    hazardLabel: 'high',
    hazardRatingSource: 'Test data',
    rosterEndDate: '2027-07-15',
    patrolSource: 'Test data',
    patrolSessions: [buildSession()],
    nextPatrolSession: null,
    activeReports: [],
    summary: null,
    summarySwimming: null,
    summarySurfing: null,
    summaryFishing: null,
    summarySource: null,
    summaryReviewedOn: null,
    standingHazards: [],
    facilities: null,
    imageUrl: null,
    facingDeg: 140,
    isSheltered: false,
    reopenedAt: null,
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Tamarama Beach, 1.3 km from the fake device, rated 8 and with no patrols. */
export function buildUnpatrolledBeach(
  overrides: Partial<BeachDetail> = {},
): BeachDetail {
  return buildBeach({
    id: 'tamarama',
    name: 'Tamarama Beach',
    area: 'Tamarama',
    lat: -33.9005,
    lng: 151.2705,
    hazardRating: 8,
    patrolSessions: [],
    ...overrides,
  });
}

/** A beach as the domain functions take it. */
export function buildZonedBeach(
  overrides: Partial<BeachDetail> = {},
  deviceOffsetMinutes = SYDNEY_OFFSET_MINUTES,
): Zoned<BeachDetail> {
  const beach = buildBeach(overrides);
  return { ...beach, zone: buildZone(beach.timezone, deviceOffsetMinutes) };
}
