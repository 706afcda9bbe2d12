import type { JSX } from 'react';
import { PATROL_TITLES } from '../domain/patrolLabels';
import type { PatrolKind } from '../domain/patrolStatus';
import { brandColors, type ColorRole } from '../theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { PatrolFlagIcon } from './PatrolFlag';

interface Appearance {
  icon: IconName | JSX.Element;
  color: ColorRole;
  fill: ColorRole;
}

export const PATROL_APPEARANCES: Record<PatrolKind, Appearance> = {
  now: { icon: <PatrolFlagIcon />, color: 'patrolled', fill: 'patrolledFill' },
  laterToday: { icon: 'clock-outline', color: 'notice', fill: 'noticeFill' },
  none: {
    icon: 'flag-off-outline',
    color: 'textSecondary',
    fill: 'neutralFill',
  },
};

export function ClosedBadge({
  title = 'Closed',
}: {
  title?: string;
}): JSX.Element {
  return (
    <Chip
      title={title}
      icon="alert-octagon"
      color={brandColors.onHeader}
      fill={brandColors.closure}
    />
  );
}

interface Props {
  patrolKind: PatrolKind;
  isClosed: boolean;
}

/** A closure outranks a patrol, so it comes first and greys the badge. */
export function PatrolBadge({ patrolKind, isClosed }: Props): JSX.Element {
  const title = PATROL_TITLES[patrolKind];
  return isClosed ? (
    <>
      <ClosedBadge />
      <Chip title={title} />
    </>
  ) : (
    <Chip title={title} {...PATROL_APPEARANCES[patrolKind]} />
  );
}
