import type { BeachDetail, Place } from '../../src/api/generated';
import { TIMEZONES } from '../builders';
import { listBeachesAround, listServedBeaches } from './beachRoutes';
import type { FakeServer } from './FakeServer';

const SYDNEY: Place = {
  id: 'sydney-nsw',
  name: 'Sydney',
  kind: 'city',
  state: 'NSW',
  lat: -33.868,
  lng: 151.207,
};

/** Filters by `date` alone, which the test's sessions spell in local time. */
function buildBeachList(matches: BeachDetail[], url: URL) {
  const date = url.searchParams.get('date');
  const beaches = matches.filter(
    ({ patrolSessions }) =>
      date === null ||
      patrolSessions.some(({ start }) => start.startsWith(date)),
  );
  const unpublished = matches.filter(
    ({ rosterEndDate }) => date !== null && (rosterEndDate ?? '') < date,
  );
  return {
    beaches,
    totalCount: beaches.length,
    unpublishedCount: unpublished.length,
    timezones: TIMEZONES,
  };
}

export function serveSearch(server: FakeServer): void {
  server.addRoute('GET', /^\/search$/, ({ url }) => {
    const query = String(url.searchParams.get('query')).toLowerCase();
    const isMatch = ({ name }: { name: string }) =>
      name.toLowerCase().startsWith(query);
    return {
      ...buildBeachList(listServedBeaches(server).filter(isMatch), url),
      places: [SYDNEY].filter(isMatch),
    };
  });

  server.addRoute('GET', /^\/places\/[^/]+\/beaches$/, ({ url }) => ({
    ...buildBeachList(listBeachesAround(server, SYDNEY, 25), url),
    place: SYDNEY,
  }));
}
