import type { PlatformOSType } from 'react-native';
import type { Position } from './position';

export function buildDirectionsUrl(
  { name, lat, lng }: Position & { name: string },
  platform: PlatformOSType,
): string {
  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as is.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

/** Returns a link that opens on any recipient's phone. */
export function buildSharedMapUrl({ lat, lng }: Position): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`;
}
