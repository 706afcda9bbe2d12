import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { BeachSummary } from '../domain/beach';
import { getBeachStatus, type BeachStatus } from '../domain/beachStatus';
import { describeHazardRating } from '../domain/hazardRating';
import { isAlertRank, type ReportRank } from '../domain/hazardReports';
import type { LocalDate } from '../domain/localTime';
import { PATROL_TITLES } from '../domain/patrolLabels';
import { useClockValue } from '../hooks/useClockValue';
import { useOpenBeach } from '../hooks/useOpenBeach';
import { spacing } from '../theme';
import { TouchableCard } from './Card';
import { HazardGauge } from './HazardGauge';
import { Icon } from './Icon';
import { PatrolBadge } from './PatrolBadge';
import { Text } from './Text';

const REPORT_DESCRIPTIONS: Record<ReportRank, string> = {
  closure: 'Closed',
  major: 'Major hazard reported',
  info: 'Hazard reported',
};

/** Something to draw, with the words that a screen reader says for it. */
export interface DescribedNode {
  node: ReactNode;
  description: string;
}

export interface BeachRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  beach: BeachSummary;
  disabled?: boolean;
  /** The line under the name, such as "0.4 km · Bondi". */
  subtitle: string;
  /** Follows the name, as the bell of a followed beach does. */
  marker?: DescribedNode;
  /** Replaces today's patrol status with the hours of another `date`. */
  futurePatrol?: DescribedNode & { date: LocalDate };
}

function describeRow(
  { beach, subtitle, marker, futurePatrol }: BeachRowProps,
  status: BeachStatus,
): string {
  return [
    beach.name,
    subtitle,
    status.reportRank && REPORT_DESCRIPTIONS[status.reportRank],
    futurePatrol?.description ??
      `${PATROL_TITLES[status.patrolKind]}. ${status.patrolText}`,
    describeHazardRating(beach),
    marker?.description,
  ]
    .filter(Boolean)
    .join('. ');
}

/** A beach in any list, and the map's pin card. It opens Beach Detail. */
export const BeachRow = observer(function BeachRow(props: BeachRowProps) {
  const { beach, subtitle, marker, futurePatrol } = props;
  const status = useClockValue((nowMs) => getBeachStatus(beach, nowMs));
  const openBeach = useOpenBeach();

  return (
    <TouchableCard
      testID="beach-row"
      label={describeRow(props, status)}
      disabled={props.disabled}
      accessibilityActions={props.accessibilityActions}
      onAccessibilityAction={props.onAccessibilityAction}
      onPress={() => openBeach(beach, futurePatrol?.date)}
      style={styles.row}
    >
      <View style={styles.body}>
        <View style={styles.nameLine}>
          <Text
            variant="heading"
            maxFontSizeMultiplier={1.7}
            style={styles.shrinking}
          >
            {beach.name}
          </Text>
          {isAlertRank(status.reportRank) && (
            <Icon name="alert" color="danger" size={19} />
          )}
          {status.reportRank === 'info' && (
            <Icon name="alert-circle-outline" color="notice" size={18} />
          )}
          {marker?.node}
        </View>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
        <View style={styles.statusLine}>
          {futurePatrol?.node ?? <PatrolBadge {...status} />}
          {!futurePatrol && !status.isClosed && (
            <Text
              variant="label"
              color="textSecondary"
              style={styles.shrinking}
            >
              {status.patrolText}
            </Text>
          )}
        </View>
      </View>
      <HazardGauge
        hazardRating={beach.hazardRating}
        hazardLabel={beach.hazardLabel}
      />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  // Below this basis a name would break mid-word, so the gauge wraps instead.
  body: { flexBasis: 170, flexGrow: 1, flexShrink: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 6,
  },
  shrinking: { flexShrink: 1 },
});
