import { formatBeachCount } from '../../domain/beach';
import {
  describeFuturePatrol,
  type FuturePatrol,
} from '../../domain/futurePatrol';
import { ROSTER_UNPUBLISHED_TEXT } from '../../domain/patrolLabels';
import type { SearchResponse } from '../../stores/SearchStore';

export function describeResultCount(
  response: SearchResponse,
  futurePatrol: FuturePatrol | null,
): string {
  const { totalCount, beaches } = response;
  const shownPart =
    beaches.length < totalCount ? `Showing ${beaches.length} of ` : '';
  const count = shownPart + formatBeachCount(totalCount);
  if (futurePatrol) {
    return `${count} patrolled ${describeFuturePatrol(futurePatrol)}`;
  }
  return 'place' in response ? `${count}, nearest first` : count;
}

/** Describes the matches that were excluded because no roster covers the date. */
export function describeUnpublishedRosters({
  unpublishedCount,
}: SearchResponse): string | undefined {
  return unpublishedCount > 0
    ? `${ROSTER_UNPUBLISHED_TEXT} for ${formatBeachCount(unpublishedCount)} on this date.`
    : undefined;
}
