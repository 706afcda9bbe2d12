import { zBeachPin } from '../../src/api/generated/zod.gen';
import type { Position } from '../../src/domain/position';
import { TIMEZONES } from '../builders';
import { listServedBeaches } from './beachRoutes';
import type { FakeServer } from './FakeServer';

export const PINS_PATH = /^\/beaches\/in-bounds$/;

const MAX_PIN_COUNT = 200;

function getDegreesEast(fromLng: number, toLng: number): number {
  return (((toLng - fromLng) % 360) + 360) % 360;
}

function isInBounds({ lat, lng }: Position, query: URLSearchParams): boolean {
  const [south, west, north, east] = ['south', 'west', 'north', 'east'].map(
    (name) => Number(query.get(name)),
  );
  return (
    south <= lat &&
    lat <= north &&
    getDegreesEast(west, lng) <= getDegreesEast(west, east)
  );
}

export function serveMap(server: FakeServer): void {
  server.addRoute('GET', PINS_PATH, ({ url }) => {
    const beaches = listServedBeaches(server).filter((beach) =>
      isInBounds(beach, url.searchParams),
    );
    return {
      // Parsing drops the fields that a pin does not have.
      beaches: beaches
        .slice(0, MAX_PIN_COUNT)
        .map((beach) => zBeachPin.parse(beach)),
      totalCount: beaches.length,
      timezones: TIMEZONES,
    };
  });
}
