import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { PATROL_APPEARANCES } from '../../../components/PatrolBadge';
import { PatrolFlagIcon } from '../../../components/PatrolFlag';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import type { BeachSummary } from '../../../domain/beach';
import { getBeachStatus, type BeachStatus } from '../../../domain/beachStatus';
import type { LocalDate } from '../../../domain/localTime';
import { PATROL_TITLES } from '../../../domain/patrolLabels';
import { useClockValue } from '../../../hooks/useClockValue';
import type { BeachDetailStore } from '../../../stores/BeachDetailStore';
import { spacing } from '../../../theme';
import { AlternativeBeachCard } from '../components/AlternativeBeachCard';
import { SourceNote } from '../components/SourceNote';
import { ChosenDayPatrol } from './ChosenDayPatrol';
import { PatrolWeek } from './PatrolWeek';

const CLOSED_APPEARANCE = {
  icon: 'alert-octagon',
  color: 'danger',
  fill: 'dangerFill',
} as const;

function PatrolHeadline({ status }: { status: BeachStatus }): JSX.Element {
  const { isClosed, hasFlags, patrolKind, patrolText } = status;
  const { icon, color, fill } = isClosed
    ? CLOSED_APPEARANCE
    : PATROL_APPEARANCES[patrolKind];
  const patrolTitle = PATROL_TITLES[patrolKind];

  return (
    <View accessible style={styles.headline}>
      <IconDisc
        icon={hasFlags ? <PatrolFlagIcon size={22} /> : icon}
        color={color}
        fill={fill}
      />
      <View style={styles.headlineText}>
        <Text variant="title" color={color}>
          {isClosed ? 'Closed' : patrolTitle}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isClosed ? `${patrolTitle} · ${patrolText}` : patrolText}
        </Text>
      </View>
    </View>
  );
}

function UnpatrolledAdvice(): JSX.Element {
  const navigation = useNavigation();
  return (
    <>
      <Text>
        No flags means no one is watching the water, and help may be far away.
      </Text>
      <TextLink
        title="At an unpatrolled beach"
        onPress={() =>
          navigation.navigate('Article', { articleId: 'unpatrolled-beaches' })
        }
      />
    </>
  );
}

interface Props {
  summary: BeachSummary;
  detail: BeachDetailStore;
  date: LocalDate | undefined;
}

export const PatrolCard = observer(function PatrolCard({
  summary,
  detail,
  date,
}: Props) {
  const status = useClockValue((nowMs) =>
    getBeachStatus(summary, nowMs, 'full'),
  );
  const { beach } = detail;

  return (
    <Card testID="patrol-card">
      <PatrolHeadline status={status} />
      <AlternativeBeachCard
        beach={summary}
        alternative={detail.nearestPatrolledBeach}
        style={styles.alternative}
      />
      {beach && date !== undefined && (
        <ChosenDayPatrol
          beach={beach}
          date={date}
          isLoaded={detail.loadedDate === date}
        />
      )}
      {beach &&
        (beach.patrolSessions.length > 0 ? (
          <PatrolWeek beach={beach} />
        ) : (
          <UnpatrolledAdvice />
        ))}
      {beach && <SourceNote source={beach.patrolSource} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headlineText: { flex: 1 },
  alternative: {
    marginHorizontal: -spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
