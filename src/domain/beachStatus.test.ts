import {
  buildReport,
  buildSession,
  buildZonedBeach,
} from '../../test/builders';
import { isBetterPatrolled } from './beachStatus';

const DAWN_MS = Date.parse('2027-01-16T05:00:00+11:00');
const EARLY_BEACH = buildZonedBeach();
const LATE_BEACH = buildZonedBeach({
  patrolSessions: [buildSession({ start: '2027-01-16T11:00:00+11:00' })],
});

test('a beach whose patrol starts sooner is better patrolled', () => {
  expect(isBetterPatrolled(EARLY_BEACH, LATE_BEACH, DAWN_MS)).toBe(true);
});

test('a beach whose patrol starts later is not better patrolled', () => {
  expect(isBetterPatrolled(LATE_BEACH, EARLY_BEACH, DAWN_MS)).toBe(false);
});

test('any patrol is better than one at a closed beach', () => {
  const closedBeach = buildZonedBeach({
    activeReports: [buildReport({ type: 'closure' })],
  });

  expect(isBetterPatrolled(LATE_BEACH, closedBeach, DAWN_MS)).toBe(true);
});
