import type { Position } from './position';

/** A north-up, untilted Web Mercator camera. */
export interface MapCamera extends Position {
  zoom: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** Across 180°, `east` is above 180 or `west` is below -180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 17;

/** The width of the world in points at zoom 0. */
const TILE_SIZE = 512;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Mercator northing of `lat`, on the scale of longitude degrees. */
export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(northing: number): number {
  return (
    Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  );
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

/**
 * Returns what `camera` shows. Mapbox's own bounds are not used: they are the
 * minimum and maximum of wrapped longitudes, which is wrong across 180°.
 */
export function getVisibleBounds(
  camera: MapCamera,
  { width, height }: ViewportSize,
): Bounds {
  const degreesPerPoint = getDegreesPerPoint(camera.zoom);
  const halfWidthDeg = (width / 2) * degreesPerPoint;
  const halfHeightDeg = (height / 2) * degreesPerPoint;
  const lng = wrapLongitude(camera.lng);
  const northing = projectLatitude(camera.lat);
  return {
    south: unprojectLatitude(northing - halfHeightDeg),
    west: lng - halfWidthDeg,
    north: unprojectLatitude(northing + halfHeightDeg),
    east: lng + halfWidthDeg,
  };
}

/** True when the two views differ by less than about one point. */
export function isSameView(first: MapCamera, second: MapCamera): boolean {
  const toleranceDeg = getDegreesPerPoint(first.zoom);
  return (
    Math.abs(first.zoom - second.zoom) < 0.005 &&
    Math.abs(first.lat - second.lat) < toleranceDeg &&
    Math.abs(wrapLongitude(first.lng - second.lng)) < toleranceDeg
  );
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}
