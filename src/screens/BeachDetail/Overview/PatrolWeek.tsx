import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { DetailedBeach } from '../../../domain/beach';
import { getLocalDate, getLocalHour } from '../../../domain/localTime';
import { PROVIDER_NAMES } from '../../../domain/patrolLabels';
import { listPatrolDays, listProviders } from '../../../domain/patrolWeek';
import { getForeignAbbreviation } from '../../../domain/timeLabels';
import { useClockValue } from '../../../hooks/useClockValue';
import { radius, spacing, useTheme } from '../../../theme';
import { PatrolDayTrack, PROVIDER_COLORS } from './PatrolDayTrack';
import { useColumnWidth } from './useColumnWidth';

const ROW_HEIGHT = 26;
/** The tracks cover at least these hours, and more for a longer patrol. */
const DEFAULT_HOURS = [5, 20];

export const PatrolWeek = observer(function PatrolWeek({
  beach,
}: {
  beach: DetailedBeach;
}) {
  const { colors } = useTheme();
  const { today, nowHour, abbreviation } = useClockValue((nowMs) => ({
    today: getLocalDate(beach.zone, nowMs),
    nowHour: getLocalHour(beach.zone, nowMs),
    abbreviation: getForeignAbbreviation(beach.zone, nowMs),
  }));
  const weekdayColumn = useColumnWidth();
  const hoursColumn = useColumnWidth();
  const days = listPatrolDays(beach, today);
  const bars = days.flatMap((day) => day.bars);
  const hours = [
    ...DEFAULT_HOURS,
    ...bars.flatMap((bar) => [bar.startHour, bar.endHour]),
  ];
  const providers = listProviders(bars);

  return (
    <View style={styles.week}>
      <View>
        {days.map((day) => (
          <View
            key={day.date}
            accessible
            role="group"
            aria-label={`${day.weekday}: ${day.description}`}
            style={styles.day}
          >
            <Text
              variant="captionStrong"
              onLayout={weekdayColumn.onCellLayout}
              style={{ minWidth: weekdayColumn.minWidth }}
            >
              {day.weekday}
            </Text>
            <PatrolDayTrack
              bars={day.bars}
              firstHour={Math.min(...hours)}
              lastHour={Math.max(...hours)}
              nowHour={day.date === today ? nowHour : null}
            />
            <Text
              variant="caption"
              color="textSecondary"
              onLayout={hoursColumn.onCellLayout}
              style={[styles.hours, { minWidth: hoursColumn.minWidth }]}
            >
              {day.lines.join('\n')}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {providers.map((provider) => (
          <View key={provider} style={styles.legendItem}>
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[PROVIDER_COLORS[provider]] },
              ]}
            />
            <Text variant="label" color="textSecondary">
              {PROVIDER_NAMES[provider]}
            </Text>
          </View>
        ))}
        {abbreviation !== null && (
          <Text variant="label" color="textSecondary">
            Times in {abbreviation}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  week: { gap: spacing.sm },
  day: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  hours: { flexShrink: 1, textAlign: 'right' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
