interface CompassPoint {
  abbreviation: string;
  name: string;
}

const NORTH: CompassPoint = { abbreviation: 'N', name: 'north' };

const COMPASS_POINTS: readonly CompassPoint[] = [
  NORTH,
  { abbreviation: 'NE', name: 'north-east' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'south-east' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'south-west' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'north-west' },
];

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const index = Math.round((bearingDeg / 360) * COMPASS_POINTS.length);
  // A bearing near 360 rounds to the index after the last point.
  return COMPASS_POINTS[index] ?? NORTH;
}

export function getCompassAbbreviation(
  bearingDeg: number | null,
): string | null {
  return bearingDeg === null ? null : getCompassPoint(bearingDeg).abbreviation;
}

/** Returns the clockwise rotation that points an up arrow away from `fromDeg`. */
export function getArrowRotationDeg(fromDeg: number): number {
  return (fromDeg + 180) % 360;
}

/** Returns the smaller angle between two bearings, from 0 to 180. */
export function getAngleBetweenDeg(
  firstDeg: number,
  secondDeg: number,
): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}
