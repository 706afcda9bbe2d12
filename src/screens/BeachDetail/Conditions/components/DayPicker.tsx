import { useRef, useState, type JSX } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import type { ForecastPoint } from '../../../../api/generated';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import {
  formatDayName,
  getTodayDate,
  type Day,
} from '../../../../domain/conditions/day';
import {
  formatDaySummary,
  summarizeDay,
} from '../../../../domain/conditions/weather';
import {
  formatTemperature,
  joinParts,
} from '../../../../domain/conditions/wording';
import { formatDate, type LocalDate } from '../../../../domain/localTime';
import { formatWeekday } from '../../../../domain/timeLabels';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../../../theme';
import { getDayIcon } from '../weatherIcons';

interface Props {
  days: readonly Day[];
  selectedDate: LocalDate;
  points: readonly ForecastPoint[];
  onSelect(date: LocalDate): void;
}

/** Scrolls sideways when a narrow screen or large text leaves too little room. */
export function DayPicker({
  days,
  selectedDate,
  points,
  onSelect,
}: Props): JSX.Element {
  const { colors, cardShadow } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialDate] = useState(selectedDate);

  const scrollIntoView = ({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void =>
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, layout.x - layout.width - spacing.xl),
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label="Forecast day"
      style={styles.scrollView}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        const summary = summarizeDay(points, day);
        const icon = getDayIcon(summary.symbol);
        const color = isSelected ? 'onPrimary' : 'textPrimary';
        const faintColor = isSelected ? 'onPrimary' : 'textSecondary';
        const backgroundColor = isSelected ? colors.primary : colors.surface;
        return (
          <Touchable
            key={day.date}
            role="radio"
            aria-checked={isSelected}
            label={joinParts(
              [formatDayName(day), formatDaySummary(summary)],
              ', ',
            )}
            onPress={() => onSelect(day.date)}
            onLayout={day.date === initialDate ? scrollIntoView : undefined}
            style={[styles.day, cardShadow, { backgroundColor }]}
          >
            <Text variant="labelStrong" color={color}>
              {formatWeekday(day.date, getTodayDate(day))}
            </Text>
            <Text variant="label" color={faintColor}>
              {formatDate(day.date, 'D')}
            </Text>
            {points.length > 0 && (
              <>
                <Icon
                  name={icon.name}
                  color={isSelected ? color : icon.color}
                  size={24}
                />
                <Text variant="bodyStrong" color={color}>
                  {formatTemperature(summary.maxTempC)}
                </Text>
                <Text variant="label" color={faintColor}>
                  {formatTemperature(summary.minTempC)}
                </Text>
              </>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The margins extend it to the screen's edges and make room for shadows.
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.md,
  },
  days: {
    flexGrow: 1,
    gap: 5,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  day: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
