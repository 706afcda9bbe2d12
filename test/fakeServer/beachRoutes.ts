import type { BeachDetail } from '../../src/api/generated';
import { getBeachStatus, isPatrolledToday } from '../../src/domain/beachStatus';
import { isAlertRank, isReportActive } from '../../src/domain/hazardReports';
import { getDistanceKm, type Position } from '../../src/domain/position';
import { buildZone, TIMEZONES } from '../builders';
import type { FakeServer } from './FakeServer';

function getStatus(beach: BeachDetail) {
  return getBeachStatus(
    { ...beach, zone: buildZone(beach.timezone) },
    Date.now(),
  );
}

/** Lists the server's beaches as they are served: without expired reports. */
export function listServedBeaches(server: FakeServer): BeachDetail[] {
  return server.beaches.map((beach) => ({
    ...beach,
    activeReports: beach.activeReports.filter((report) =>
      isReportActive(report, Date.now()),
    ),
  }));
}

export function listBeachesAround(
  server: FakeServer,
  origin: Position,
  radiusKm = 100,
): BeachDetail[] {
  return listServedBeaches(server)
    .filter((beach) => getDistanceKm(origin, beach) <= radiusKm)
    .sort(
      (first, second) =>
        getDistanceKm(origin, first) - getDistanceKm(origin, second),
    );
}

function findNearestPatrolled(beaches: BeachDetail[]): BeachDetail | null {
  const candidates = beaches.filter(
    (beach) => !isAlertRank(getStatus(beach).reportRank),
  );
  return (
    candidates.find((beach) => getStatus(beach).hasFlags) ??
    candidates.find((beach) =>
      beach.patrolSessions.some(({ start }) => Date.parse(start) > Date.now()),
    ) ??
    null
  );
}

export function serveBeaches(server: FakeServer): void {
  server.addRoute('GET', /^\/beaches\/([^/]+)$/, ({ pathParameters }) => {
    const beach = listServedBeaches(server).find(
      ({ id }) => id === pathParameters[0],
    );
    if (!beach) {
      return new Response('{}', { status: 404 });
    }
    const otherBeaches = listBeachesAround(server, beach).filter(
      ({ id }) => id !== beach.id,
    );
    return {
      beach,
      nearestPatrolledBeach: findNearestPatrolled(otherBeaches),
      timezones: TIMEZONES,
    };
  });

  server.addRoute('GET', /^\/beaches\/nearby$/, ({ url: { searchParams } }) => {
    const beaches = listBeachesAround(server, {
      lat: Number(searchParams.get('lat')),
      lng: Number(searchParams.get('lng')),
    });
    const isPatrolledOnly = searchParams.get('patrolledOnly') === 'true';
    return {
      beaches: beaches
        .filter(
          (beach) => !isPatrolledOnly || isPatrolledToday(getStatus(beach)),
        )
        .slice(0, 20),
      nearestPatrolledBeach: findNearestPatrolled(beaches),
      timezones: TIMEZONES,
    };
  });

  server.addRoute('GET', /^\/beaches$/, ({ url: { searchParams } }) => ({
    beaches: listServedBeaches(server).filter(({ id }) =>
      searchParams.getAll('ids').includes(id),
    ),
    mergedIds: {},
    timezones: TIMEZONES,
  }));
}
