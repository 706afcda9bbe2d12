import { formatArea, type BeachSummary } from './beach';
import { getHighestRank } from './hazardReports';
import { formatDate, getLocalDate } from './localTime';
import { buildSharedMapUrl } from './mapLinks';
import { describeDayPatrols } from './patrolLabels';

/** Names the date, because the recipient can read the text on a later day. */
export function buildShareText(beach: BeachSummary, nowMs: number): string {
  const today = getLocalDate(beach.zone, nowMs);
  const rank = getHighestRank(beach.activeReports, nowMs);
  return [
    `${beach.name}, ${formatArea(beach)}`,
    rank === 'closure' && 'Beach closed. Do not enter the water.',
    rank === 'major' && 'A major hazard has been reported.',
    `Today (${formatDate(today)}): ${describeDayPatrols(beach, today)}`,
    buildSharedMapUrl(beach),
  ]
    .filter(Boolean)
    .join('\n');
}
