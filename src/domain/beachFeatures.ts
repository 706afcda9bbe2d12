import { GUIDE_LINKS } from './guideLinks';

/** What the app knows how to show. A value from a newer server is left out. */
const FACILITIES = {
  toilets: { title: 'Toilets', icon: 'toilet' },
  showers: { title: 'Showers', icon: 'shower-head' },
  parking: { title: 'Parking', icon: 'parking' },
  picnic: { title: 'Picnic', icon: 'table-picnic' },
  kiosk: { title: 'Kiosk', icon: 'storefront-outline' },
  accessibleRamp: { title: 'Ramp', icon: 'wheelchair-accessibility' },
  drinkingWater: { title: 'Water', icon: 'water-outline' },
  dogsAllowed: { title: 'Dogs OK', icon: 'dog-side' },
} as const;

const STANDING_HAZARDS = {
  crocodiles: {
    title: 'Crocodiles',
    icon: 'alert-outline',
    guideLink: GUIDE_LINKS.crocodiles,
  },
  rips: { title: 'Rips', icon: 'waves', guideLink: GUIDE_LINKS.rips },
  largeWaves: {
    title: 'Large waves',
    icon: 'tsunami',
    guideLink: GUIDE_LINKS.roughSea,
  },
  shoreBreak: {
    title: 'Shore break',
    icon: 'wave',
    guideLink: GUIDE_LINKS.shoreBreak,
  },
  tidalCurrents: {
    title: 'Tidal currents',
    icon: 'waves-arrow-right',
    guideLink: GUIDE_LINKS.tides,
  },
  deepWater: {
    title: 'Deep water',
    icon: 'arrow-collapse-down',
    guideLink: GUIDE_LINKS.deepWater,
  },
  rocks: { title: 'Rocks', icon: 'terrain', guideLink: GUIDE_LINKS.rocks },
  stingers: {
    title: 'Stingers',
    icon: 'jellyfish-outline',
    guideLink: GUIDE_LINKS.stingers,
  },
  sharks: {
    title: 'Sharks',
    icon: 'shark-fin-outline',
    guideLink: GUIDE_LINKS.sharks,
  },
  boats: { title: 'Boats', icon: 'sail-boat', guideLink: GUIDE_LINKS.boats },
  cliffs: {
    title: 'Cliffs',
    icon: 'landslide-outline',
    guideLink: GUIDE_LINKS.cliffs,
  },
  remote: {
    title: 'Remote',
    icon: 'signal-off',
    guideLink: GUIDE_LINKS.remote,
  },
} as const;

export type Facility = (typeof FACILITIES)[keyof typeof FACILITIES];
export type StandingHazard =
  (typeof STANDING_HAZARDS)[keyof typeof STANDING_HAZARDS];

function listKnownEntries<Entry>(
  entries: Record<string, Entry>,
  names: readonly string[],
): Entry[] {
  return Object.entries(entries)
    .filter(([name]) => names.includes(name))
    .map(([, entry]) => entry);
}

export function listFacilities(names: readonly string[]): Facility[] {
  return listKnownEntries<Facility>(FACILITIES, names);
}

export function listStandingHazards(
  names: readonly string[],
): StandingHazard[] {
  return listKnownEntries<StandingHazard>(STANDING_HAZARDS, names);
}
