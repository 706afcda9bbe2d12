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
    articleId: 'marine-creatures',
  },
  rips: { title: 'Rips', icon: 'waves', articleId: 'rip-currents' },
  largeWaves: {
    title: 'Large waves',
    icon: 'tsunami',
    articleId: 'waves-and-weather',
  },
  shoreBreak: {
    title: 'Shore break',
    icon: 'wave',
    articleId: 'waves-and-weather',
  },
  tidalCurrents: {
    title: 'Tidal currents',
    icon: 'waves-arrow-right',
    articleId: 'waves-and-weather',
  },
  deepWater: {
    title: 'Deep water',
    icon: 'arrow-collapse-down',
    articleId: 'surf-skills',
  },
  rocks: { title: 'Rocks', icon: 'terrain', articleId: 'unpatrolled-beaches' },
  stingers: {
    title: 'Stingers',
    icon: 'jellyfish-outline',
    articleId: 'stingers',
  },
  sharks: {
    title: 'Sharks',
    icon: 'shark-fin-outline',
    articleId: 'marine-creatures',
  },
  boats: { title: 'Boats', icon: 'sail-boat', articleId: 'flags-and-signs' },
  cliffs: {
    title: 'Cliffs',
    icon: 'landslide-outline',
    articleId: 'unpatrolled-beaches',
  },
  remote: {
    title: 'Remote',
    icon: 'signal-off',
    articleId: 'unpatrolled-beaches',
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
