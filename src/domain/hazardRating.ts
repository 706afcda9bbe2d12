import type { BeachListItem } from '../api/generated';
import type { ColorRole } from '../theme';

export type HazardLabel = NonNullable<BeachListItem['hazardLabel']>;

export const MAX_HAZARD_RATING = 10;

export interface HazardBand {
  title: string;
  colorRole: ColorRole;
  firstRating: number;
  lastRating: number;
  /** What the band means for a swimmer. */
  advice: string;
}

/** The server derives a beach's label; the ranges here draw the scale. */
export const HAZARD_BANDS: Record<HazardLabel, HazardBand> = {
  low: {
    title: 'Low',
    colorRole: 'hazardLow',
    firstRating: 1,
    lastRating: 3,
    advice:
      'Waves are usually small and currents weak. Keep children within reach, and watch for deep water.',
  },
  moderate: {
    title: 'Moderate',
    colorRole: 'hazardModerate',
    firstRating: 4,
    lastRating: 6,
    advice:
      'Breaking waves and rips are common. Swim between the flags, and stay within your depth.',
  },
  high: {
    title: 'High',
    colorRole: 'hazardHigh',
    firstRating: 7,
    lastRating: 8,
    advice:
      'Strong rips and breaking waves are usual here. Swim only between the flags.',
  },
  extreme: {
    title: 'Extreme',
    colorRole: 'hazardExtreme',
    firstRating: 9,
    lastRating: 10,
    advice:
      'Heavy surf and powerful rips are usual, and endanger even strong swimmers. Choose another beach to swim.',
  },
};

export function describeHazardRating({
  hazardRating,
  hazardLabel,
}: Pick<BeachListItem, 'hazardRating' | 'hazardLabel'>): string {
  return hazardRating === null || hazardLabel === null
    ? 'Hazard not rated'
    : `Hazard rating ${hazardRating} out of ${MAX_HAZARD_RATING}, ${HAZARD_BANDS[hazardLabel].title}`;
}

export const UNRATED_ADVICE =
  'No rating has been published for this beach. Treat it as hazardous, and swim only between the flags.';
