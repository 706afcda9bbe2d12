import { buildSession, buildZonedBeach, NOW_MS } from '../../test/builders';
import { getPatrolStatus } from './patrolStatus';

function getKindAt(instant, overrides = {}) {
  return getPatrolStatus(buildZonedBeach(overrides), Date.parse(instant)).kind;
}

test('a session includes its start', () => {
  expect(getKindAt('2027-01-16T09:00:00+11:00')).toBe('now');
});

test('a session excludes its end', () => {
  expect(getKindAt('2027-01-16T17:00:00+11:00')).toBe('none');
});

test('a session that starts later on the local date is laterToday', () => {
  expect(getKindAt('2027-01-16T00:00:00+11:00')).toBe('laterToday');
});

test('a session that starts on the next local date is not laterToday', () => {
  expect(getKindAt('2027-01-15T23:59:59+11:00')).toBe('none');
});

test('of overlapping providers, the one that ends last is reported', () => {
  const patrolSessions = [
    buildSession({ provider: 'volunteerLifesavers' }),
    buildSession({ end: '2027-01-16T19:00:00+11:00' }),
  ];

  expect(
    getPatrolStatus(buildZonedBeach({ patrolSessions }), NOW_MS),
  ).toMatchObject({
    period: { provider: 'paidLifeguards' },
  });
});

test('back-to-back shifts of one provider end when the last one does', () => {
  const end = '2027-01-16T19:00:00+11:00';
  const patrolSessions = [
    buildSession(),
    buildSession({ start: '2027-01-16T17:00:00+11:00', end }),
  ];

  expect(
    getPatrolStatus(buildZonedBeach({ patrolSessions }), NOW_MS),
  ).toMatchObject({
    period: { endMs: Date.parse(end) },
  });
});

test('nextPatrolSession names a patrol beyond the listed sessions', () => {
  const start = '2027-01-23T09:00:00+11:00';
  const nextPatrolSession = buildSession({
    start,
    end: '2027-01-23T17:00:00+11:00',
  });

  expect(
    getPatrolStatus(
      buildZonedBeach({ patrolSessions: [], nextPatrolSession }),
      NOW_MS,
    ),
  ).toMatchObject({
    kind: 'none',
    nextPeriod: { startMs: Date.parse(start) },
  });
});

test.each([
  { rosterEndDate: null, isRosterKnown: false },
  { rosterEndDate: '2027-01-15', isRosterKnown: false },
  { rosterEndDate: '2027-01-16', isRosterKnown: true },
])(
  'rosterEndDate=$rosterEndDate gives isRosterKnown=$isRosterKnown',
  ({ rosterEndDate, isRosterKnown }) => {
    expect(
      getPatrolStatus(
        buildZonedBeach({ patrolSessions: [], rosterEndDate }),
        NOW_MS,
      ),
    ).toMatchObject({ isRosterKnown });
  },
);

test('regression case 1: the patrol on the day that daylight saving ends starts at 23:00Z', () => {
  const patrolSessions = [
    buildSession({
      start: '2027-04-02T22:00:00Z',
      end: '2027-04-03T06:00:00Z',
    }),
    buildSession({
      start: '2027-04-03T23:00:00Z',
      end: '2027-04-04T07:00:00Z',
    }),
  ];

  expect(
    getPatrolStatus(
      buildZonedBeach({ patrolSessions }),
      Date.parse('2027-04-03T22:30:00Z'),
    ),
  ).toMatchObject({
    kind: 'laterToday',
    period: { startMs: Date.parse('2027-04-03T23:00:00Z') },
  });
});
