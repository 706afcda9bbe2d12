import { buildSession, buildZonedBeach } from '../../test/builders';
import { listPatrolDays } from './patrolWeek';

function getToday(patrolSessions) {
  return listPatrolDays(buildZonedBeach({ patrolSessions }), '2027-01-16')[0];
}

test('regression case 1: the week from 3 April has seven distinct dates', () => {
  const dates = listPatrolDays(buildZonedBeach(), '2027-04-03').map(
    ({ date }) => date,
  );

  expect(dates).toEqual([3, 4, 5, 6, 7, 8, 9].map((day) => `2027-04-0${day}`));
});

test('overlapping providers read as one span', () => {
  const lifesavers = buildSession({
    provider: 'volunteerLifesavers',
    end: '2027-01-16T18:30:00+11:00',
  });

  expect(getToday([buildSession(), lifesavers]).lines).toEqual([
    '9 am – 6:30 pm',
  ]);
});

test('a gap between patrols is not hidden', () => {
  const evening = buildSession({
    start: '2027-01-16T18:00:00+11:00',
    end: '2027-01-16T20:00:00+11:00',
  });

  expect(getToday([buildSession(), evening]).lines).toEqual([
    '9 am – 5 pm',
    '6 pm – 8 pm',
  ]);
});

test('a patrol that runs past midnight is drawn to the end of the day', () => {
  expect(
    getToday([buildSession({ end: '2027-01-17T02:00:00+11:00' })]).bars,
  ).toMatchObject([{ startHour: 9, endHour: 24 }]);
});
