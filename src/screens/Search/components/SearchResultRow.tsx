import { observer } from 'mobx-react-lite';
import { BeachRow, type BeachRowProps } from '../../../components/BeachRow';
import { Chip } from '../../../components/Chip';
import {
  ClosedBadge,
  PATROL_APPEARANCES,
} from '../../../components/PatrolBadge';
import {
  formatArea,
  formatDistanceAndArea,
  type ListedBeach,
} from '../../../domain/beach';
import { getBeachStatus } from '../../../domain/beachStatus';
import type { LocalDate } from '../../../domain/localTime';
import {
  describeDayPatrols,
  describePatrolPeriod,
} from '../../../domain/patrolLabels';
import { listPeriodsOnDate } from '../../../domain/patrolStatus';
import { getDistanceKm, type Position } from '../../../domain/position';
import { useClockValue } from '../../../hooks/useClockValue';
import { useCore } from '../../../hooks/useStores';

function buildFuturePatrol(
  beach: ListedBeach,
  date: LocalDate,
  isClosed: boolean,
): BeachRowProps['futurePatrol'] {
  const hours = listPeriodsOnDate(beach, date).map((period) =>
    describePatrolPeriod(period, beach.zone),
  );
  return {
    date,
    description: describeDayPatrols(beach, date),
    node: (
      <>
        {isClosed && <ClosedBadge title="Closed now" />}
        {hours.map((title) => (
          <Chip
            key={title}
            title={title}
            {...(!isClosed && PATROL_APPEARANCES.now)}
          />
        ))}
      </>
    ),
  };
}

interface Props {
  beach: ListedBeach;
  /** The chosen place's centre. Without it, distance is from the device. */
  origin: Position | null;
  /** The day of a Future patrol search. */
  date: LocalDate | null;
}

export const SearchResultRow = observer(function SearchResultRow({
  beach,
  origin,
  date,
}: Props) {
  const { location } = useCore();
  const isClosed = useClockValue(
    (nowMs) => getBeachStatus(beach, nowMs).isClosed,
  );
  const subtitle = origin
    ? formatDistanceAndArea(getDistanceKm(origin, beach), beach.area)
    : formatDistanceAndArea(location.getDistanceKm(beach), formatArea(beach));

  return (
    <BeachRow
      beach={beach}
      subtitle={subtitle}
      futurePatrol={
        date === null ? undefined : buildFuturePatrol(beach, date, isClosed)
      }
    />
  );
});
