import { observer } from 'mobx-react-lite';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PatrolFlagIcon } from '../../../components/PatrolFlag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { BeachSummary } from '../../../domain/beach';
import { getBeachStatus, isBetterPatrolled } from '../../../domain/beachStatus';
import { formatDistance, getDistanceKm } from '../../../domain/position';
import { useClockValue } from '../../../hooks/useClockValue';
import { useOpenBeach } from '../../../hooks/useOpenBeach';
import { radius, spacing, useTheme } from '../../../theme';

interface Props {
  beach: BeachSummary;
  alternative: BeachSummary | null;
  style?: StyleProp<ViewStyle>;
}

/** Offers `alternative` while its flags go up sooner than those of `beach`. */
export const AlternativeBeachCard = observer(function AlternativeBeachCard({
  beach,
  alternative,
  style,
}: Props) {
  const { colors } = useTheme();
  const openBeach = useOpenBeach();
  const status = useClockValue((nowMs) =>
    alternative && isBetterPatrolled(alternative, beach, nowMs)
      ? getBeachStatus(alternative, nowMs)
      : null,
  );
  if (alternative === null || status === null) {
    return null;
  }

  const { hasFlags, patrolText } = status;
  const color = hasFlags ? 'patrolled' : 'notice';
  const backgroundColor = hasFlags ? colors.patrolledFill : colors.noticeFill;
  const eyebrow = hasFlags
    ? 'Nearest open, patrolled beach'
    : 'Nearest beach with a patrol to come';
  const distance = formatDistance(getDistanceKm(beach, alternative));
  const title = `${alternative.name} · ${distance}`;

  return (
    <Touchable
      label={`${eyebrow}: ${title}. ${patrolText}`}
      onPress={() => openBeach(alternative)}
      style={[styles.card, { backgroundColor }, style]}
    >
      {hasFlags ? (
        <PatrolFlagIcon size={26} />
      ) : (
        <Icon name="clock-outline" size={26} color={color} />
      )}
      <View style={styles.text}>
        <Text variant="caption" color={color}>
          {eyebrow}
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {patrolText}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
