/** The positions that the control panel offers. */
export const POSITIONS = {
  Bondi: { lat: -33.8892, lng: 151.2735 },
  'Gold Coast': { lat: -28.0023, lng: 153.4265 },
  'St Kilda': { lat: -37.8647, lng: 144.9782 },
  Glenelg: { lat: -34.9807, lng: 138.5163 },
  Cottesloe: { lat: -31.9959, lng: 115.7567 },
  Hobart: { lat: -42.8826, lng: 147.3257 },
  Darwin: { lat: -12.4533, lng: 130.8389 },
  'Coles Bay': { lat: -42.1247, lng: 148.2889 },
  'Alice Springs': { lat: -23.698, lng: 133.8807 },
} as const;

export type PositionName = keyof typeof POSITIONS;
