export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to three decimals (about 100 m): the most that the server is told. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Gives "0.4 km" below 10 km, then "16 km" and "3,290 km". */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 9.95) {
    return `${distanceKm.toFixed(1)} km`;
  }
  return `${distanceKm.toFixed(0).replace(/\B(?=\d{3}$)/, ',')} km`;
}

export function formatLatitude(lat: number): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
}

export function formatLongitude(lng: number): string {
  return `${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${formatLatitude(lat)}, ${formatLongitude(lng)}`;
}
