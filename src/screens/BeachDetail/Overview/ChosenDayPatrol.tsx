import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { DetailedBeach } from '../../../domain/beach';
import { formatDate, type LocalDate } from '../../../domain/localTime';
import { describeDayPatrols } from '../../../domain/patrolLabels';
import { listPeriodsOnDate } from '../../../domain/patrolStatus';
import { radius, spacing, useTheme } from '../../../theme';

interface Props {
  beach: DetailedBeach;
  date: LocalDate;
  /** False while `beach` is a cached copy that was fetched without `date`. */
  isLoaded: boolean;
}

/** The patrols on the day of a Future patrol search. */
export function ChosenDayPatrol({
  beach,
  date,
  isLoaded,
}: Props): JSX.Element | null {
  const { colors } = useTheme();
  if (!isLoaded && listPeriodsOnDate(beach, date).length === 0) {
    return null;
  }
  return (
    <View
      accessible
      style={[styles.box, { backgroundColor: colors.primaryTint }]}
    >
      <Icon name="calendar-clock-outline" color="primary" size={22} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="primary">
          {formatDate(date)}
        </Text>
        <Text variant="caption">{describeDayPatrols(beach, date)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
