import { formatDate } from '../localTime';
import { type Caution, type CautionKind, type CautionReport } from './cautions';
import { formatDayName, formatInterval, type Day } from './day';
import { getUvBand } from './weather';
import { capitalize, formatList, formatMetres, joinParts } from './wording';

interface CautionWording {
  title: string;
  /** The kind's name in the middle of a sentence. */
  subject: string;
  advice: string;
  describePeak?(peak: number): string;
}

const WORDINGS: Record<CautionKind, CautionWording> = {
  thunderstorm: {
    title: 'Thunderstorms',
    subject: 'thunderstorms',
    advice: 'Leave the water and the beach if you hear thunder.',
  },
  largeWaves: {
    title: 'Large waves',
    subject: 'large waves',
    advice: 'Expect strong rips, and stay off the rocks.',
    describePeak: (heightM) => `Up to ${formatMetres(heightM)} offshore.`,
  },
  strongWind: {
    title: 'Strong wind',
    subject: 'strong wind',
    advice: 'Expect rough water and stronger gusts.',
    describePeak: (speedKmh) => `Up to ${speedKmh} km/h.`,
  },
  offshoreWind: {
    title: 'Offshore wind',
    subject: 'offshore wind',
    advice: 'It can blow inflatables and boards out to sea.',
    describePeak: (speedKmh) => `Up to ${speedKmh} km/h.`,
  },
  lowTide: {
    title: 'Around low tide',
    subject: 'low tide',
    advice: 'Rips often run faster when the water is low.',
  },
  sun: {
    title: 'Sun protection',
    subject: 'UV',
    advice: 'Cover up and wear sunscreen.',
    describePeak: (uvIndex) => `UV up to ${uvIndex}, ${getUvBand(uvIndex)}.`,
  },
};

/** Gives "Take care today", "… tomorrow" or "… on Saturday". */
export function formatCautionsHeading(day: Day): string {
  const dayName = formatDayName(day);
  return dayName === formatDate(day.date)
    ? `Take care on ${formatDate(day.date, 'dddd')}`
    : `Take care ${dayName.toLowerCase()}`;
}

export interface CautionLabels {
  title: string;
  /** Such as "8 am – 5 pm" or "All day". */
  hours: string;
  advice: string;
}

export function getCautionLabels(
  { kind, intervals, peak }: Caution,
  day: Day,
): CautionLabels {
  const { title, advice, describePeak } = WORDINGS[kind];
  const hours = intervals.map((interval) => formatInterval(interval, day));
  return {
    title,
    hours: capitalize(formatList(hours)),
    advice: joinParts([peak !== null && describePeak?.(peak), advice], ' '),
  };
}

export function describeUncheckedKinds(kinds: readonly CautionKind[]): string {
  const subjects = kinds.map((kind) => WORDINGS[kind].subject);
  return `Missing data left ${formatList(subjects)} unchecked.`;
}

/** Counts today's cautions. With none, it still gives no all-clear. */
export function summarizeCautions({
  cautions,
  uncheckedKinds,
}: CautionReport): string {
  if (cautions.length > 0) {
    const noun = cautions.length === 1 ? 'thing' : 'things';
    const text = `${cautions.length} ${noun} to take care with today`;
    return uncheckedKinds.length > 0 ? `At least ${text}` : text;
  }
  return uncheckedKinds.length > 0
    ? "Some of today's conditions could not be checked"
    : 'See tide, wind and swell before you go in';
}
