import type { IconName } from '../../components/Icon';

export interface Fact {
  icon: IconName;
  title: string;
  text: string;
}

export interface Credit {
  subject: string;
  text: string;
  links: { title: string; url: string }[];
}

export const LIMITS: Fact[] = [
  {
    icon: 'flag-variant-outline',
    title: 'Check when you arrive',
    text: 'Patrols can be cancelled and beaches closed at short notice. Follow the flags, signs and lifeguards. A beach with no reports can still have hazards.',
  },
  {
    icon: 'weather-partly-cloudy',
    title: 'Forecasts are estimates',
    text: 'They come from models of a wide area, and do not show rips. Some waves can be twice as high as the forecast. Tides are predictions, not for navigation.',
  },
  {
    icon: 'bell-alert-outline',
    title: 'Alerts can be late',
    text: 'They can be late, or not arrive, while Flagside is closed or has no signal. Open the app before you swim.',
  },
  {
    icon: 'book-open-variant',
    title: 'The guide is not training',
    text: 'It was written with AI from the sources that each article names. A qualified first aid trainer has yet to review it. In an emergency, follow the 000 operator.',
  },
];

export const PRIVACY: Fact[] = [
  {
    icon: 'cellphone',
    title: 'Stored on your phone',
    text: 'Your saved and followed beaches, the last beach information you loaded, guide updates, and a random ID with a record of the alerts shown.',
  },
  {
    icon: 'upload-outline',
    title: 'Sent to Flagside, but not kept',
    text: 'Your position rounded to about 100 m, your searches, the map area, and the beaches you view or have saved. Your network address is counted for a minute, to limit requests.',
  },
  {
    icon: 'server-outline',
    title: 'Kept by Flagside',
    text: 'The beaches you follow, with a scrambled copy of the random ID, until you unfollow them. There is no account, advertising or analytics.',
  },
  {
    icon: 'map-outline',
    title: 'Sent to others',
    text: "Mapbox receives the area on screen while you use the Map tab. Its telemetry is turned off. A beach's photo loads from the site that publishes it. Both see your network address.",
  },
];

const CC_BY_LINK = {
  title: 'CC BY 4.0',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

export const CREDITS: Credit[] = [
  {
    subject: 'Patrols, ratings and summaries',
    text: 'Published by the beach data service. Each beach names its sources.',
    links: [],
  },
  {
    subject: 'Beaches, coastline and timezones',
    text: '© OpenStreetMap contributors, under the Open Database Licence (ODbL). Merged and filtered. Land outlines from Natural Earth (public domain).',
    links: [
      {
        title: 'OpenStreetMap',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
  },
  {
    subject: 'Beach and place names',
    text: 'From GeoNames, under CC BY 4.0. Merged and filtered.',
    links: [
      { title: 'GeoNames', url: 'https://www.geonames.org/' },
      CC_BY_LINK,
    ],
  },
  {
    subject: 'Weather and swell',
    text: "The provider is credited on each beach's Conditions tab.",
    links: [],
  },
  {
    subject: 'Tides',
    text: 'Neaps tide database, from TICON-4 (Hart-Davis, Dettmering and Seitz, 2025), under CC BY 4.0. Stations selected and renamed, values rounded and adjusted.',
    links: [
      { title: 'TICON-4', url: 'https://doi.org/10.17882/109129' },
      CC_BY_LINK,
    ],
  },
  {
    subject: 'Map',
    text: '© Mapbox and © OpenStreetMap contributors.',
    links: [{ title: 'Mapbox', url: 'https://www.mapbox.com/about/maps/' }],
  },
  {
    subject: 'Typeface and icons',
    text: 'Bitter, © 2011 The Bitter Project Authors, under the SIL Open Font License 1.1. Material Design Icons by Pictogrammers, under the Apache License 2.0.',
    links: [
      { title: 'Font licence', url: 'https://openfontlicense.org/' },
      {
        title: 'Icon licence',
        url: 'https://www.apache.org/licenses/LICENSE-2.0',
      },
    ],
  },
];
