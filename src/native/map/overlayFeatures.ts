import type { Feature, FeatureCollection, Point } from 'geojson';
import { getDegreesPerPoint } from '../../domain/mapCamera';
import type { MapPin, PinKind } from '../../domain/mapPins';
import { getDistanceKm, type Position } from '../../domain/position';
import type { LocationFix } from '../../services/LocationService';

const METRES_PER_DEGREE = 111_320;

/** Where pins overlap, the higher number is drawn on top. */
const DRAW_ORDER: Record<PinKind | 'selected', number> = {
  none: 0,
  laterToday: 1,
  now: 2,
  closed: 3,
  selected: 4,
};

export type PressTarget =
  | { kind: 'pin'; pinId: string }
  | { kind: 'cluster'; feature: Feature<Point>; position: Position };

export function toCoordinates({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}

export function toPosition([lng = 0, lat = 0]: number[]): Position {
  return { lat, lng };
}

function buildPoint(position: Position, properties: object): Feature<Point> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
    properties,
  };
}

export function buildPinFeatures(
  pins: readonly MapPin[],
  selectedPinId: string | null,
): FeatureCollection<Point> {
  const features = pins.map((pin) => {
    const isSelected = pin.id === selectedPinId;
    return buildPoint(pin, {
      pinId: pin.id,
      name: pin.name,
      kind: pin.kind,
      alertCount: pin.hasAlert ? 1 : 0,
      isSelected,
      drawOrder: DRAW_ORDER[isSelected ? 'selected' : pin.kind],
    });
  });
  return { type: 'FeatureCollection', features };
}

/** `accuracyAtZoom0` is the fix's accuracy in points at zoom 0. */
export function buildUserFeatures(
  fix: LocationFix | null,
): FeatureCollection<Point> {
  if (fix === null) {
    return { type: 'FeatureCollection', features: [] };
  }
  const metresPerPoint =
    getDegreesPerPoint(0) *
    METRES_PER_DEGREE *
    Math.cos((fix.lat * Math.PI) / 180);
  const accuracyAtZoom0 = fix.accuracyM / metresPerPoint;
  return {
    type: 'FeatureCollection',
    features: [buildPoint(fix, { accuracyAtZoom0 })],
  };
}

/** A touch target can hold several `features`; the nearest one is meant. */
export function findPressTarget(
  features: readonly Feature[],
  pressPosition: Position,
): PressTarget | null {
  const getPosition = (point: Feature<Point>): Position =>
    toPosition(point.geometry.coordinates);
  const [feature] = features
    .filter((item): item is Feature<Point> => item.geometry.type === 'Point')
    .sort(
      (first, second) =>
        getDistanceKm(pressPosition, getPosition(first)) -
        getDistanceKm(pressPosition, getPosition(second)),
    );
  if (!feature) {
    return null;
  }
  const pinId: unknown = feature.properties?.pinId;
  return typeof pinId === 'string'
    ? { kind: 'pin', pinId }
    : { kind: 'cluster', feature, position: getPosition(feature) };
}
