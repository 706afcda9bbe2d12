import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Feature, FeatureCollection, Point } from 'geojson';
import type { Plugin } from 'vite';

const MODULE_ID = 'virtual:basemap';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;

const COASTLINE_PATH = createRequire(import.meta.url).resolve(
  '@geo-maps/countries-coastline-250m/map.geo.json',
);
const PLACES_URL = new URL(
  '../server/src/flagside/places/data/places.csv',
  import.meta.url,
);
/** Australia and its islands, then the neighbours that a wide view includes. */
const COUNTRY_CODES = 'AUS NFK CXR CCK NZL PNG IDN TLS NCL'.split(' ');

async function readLand(): Promise<FeatureCollection> {
  const world: FeatureCollection = JSON.parse(
    await readFile(COASTLINE_PATH, 'utf8'),
  );
  const features = world.features.filter(({ properties }) =>
    COUNTRY_CODES.includes(properties?.A3),
  );
  return { type: 'FeatureCollection', features };
}

/** No field of places.csv is quoted. */
function parseTown(line: string): Feature<Point>[] {
  const [, name, kind, , lat, lng, population] = line.split(',');
  if (kind !== 'town' && kind !== 'city') {
    return [];
  }
  const coordinates = [Number(lng), Number(lat)];
  const properties = { name, population: Number(population) };
  return [
    { type: 'Feature', geometry: { type: 'Point', coordinates }, properties },
  ];
}

async function readTowns(): Promise<FeatureCollection> {
  const lines = (await readFile(PLACES_URL, 'utf8')).split('\n');
  return { type: 'FeatureCollection', features: lines.flatMap(parseTown) };
}

/** Serves the stand-in map's land and towns as `virtual:basemap`. */
export function createBasemapPlugin(): Plugin {
  return {
    name: 'flagside-basemap',
    resolveId: {
      filter: { id: /^virtual:basemap$/ },
      handler: () => RESOLVED_MODULE_ID,
    },
    load: {
      filter: { id: /virtual:basemap$/ },
      async handler() {
        const basemap = { land: await readLand(), towns: await readTowns() };
        // One string literal is much cheaper to bundle than nested arrays.
        return `export default JSON.parse(${JSON.stringify(JSON.stringify(basemap))});`;
      },
    },
  };
}
