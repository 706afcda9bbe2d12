import type { FeatureCollection, Position } from 'geojson';

/** About the precision of the coastline, so a long edge stays where it is. */
const MAX_CUT_DEG = 0.002;

function interpolateTowards(from: Position, to: Position): Position {
  const [fromLng = 0, fromLat = 0] = from;
  const [toLng = 0, toLat = 0] = to;
  const lengthDeg = Math.hypot(toLng - fromLng, toLat - fromLat);
  const fraction = Math.min(0.25, MAX_CUT_DEG / lengthDeg);
  return [
    fromLng + (toLng - fromLng) * fraction,
    fromLat + (toLat - fromLat) * fraction,
  ];
}

/** One pass of Chaikin's algorithm over a closed `ring`. */
function subdivideRing(ring: Position[]): Position[] {
  const points = ring.slice(1).flatMap((end, index) => {
    const start = ring[index]!;
    return [interpolateTowards(start, end), interpolateTowards(end, start)];
  });
  return [...points, points[0]!];
}

export function smoothRing(ring: Position[]): Position[] {
  return subdivideRing(subdivideRing(ring));
}

/** Rounds Australia's coast, which is jagged at the zoom of a single beach. */
export function smoothCoastline(land: FeatureCollection): FeatureCollection {
  const features = land.features.map((feature) => {
    const { geometry, properties } = feature;
    if (properties?.A3 !== 'AUS' || geometry.type !== 'MultiPolygon') {
      return feature;
    }
    const coordinates = geometry.coordinates.map((rings) =>
      rings.map(smoothRing),
    );
    return { ...feature, geometry: { ...geometry, coordinates } };
  });
  return { ...land, features };
}
