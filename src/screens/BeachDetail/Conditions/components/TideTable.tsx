import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TideBlock, TideEvent } from '../../../../api/generated';
import { Card, CardHeader } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import {
  formatDayName,
  getTodayDate,
  type Day,
} from '../../../../domain/conditions/day';
import {
  coversDay,
  formatTideHeight,
  listTideEvents,
} from '../../../../domain/conditions/tide';
import {
  capitalize,
  formatList,
  joinParts,
} from '../../../../domain/conditions/wording';
import {
  formatDate,
  type LocalDate,
  type Zone,
} from '../../../../domain/localTime';
import {
  formatClockTime,
  formatTime,
  formatWeekday,
  getForeignAbbreviation,
} from '../../../../domain/timeLabels';
import { useIsNarrowerThan } from '../../../../hooks/useIsNarrowerThan';
import { radius, spacing, useTheme } from '../../../../theme';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

function describeEvent({ time, kind, heightM }: TideEvent, zone: Zone): string {
  return `${capitalize(kind)} ${formatTime(zone, Date.parse(time))}, ${formatTideHeight(heightM)}`;
}

function EventCell({
  event: { time, kind, heightM },
  zone,
}: {
  event: TideEvent;
  zone: Zone;
}): JSX.Element {
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE;
  const color = kind === 'high' ? 'primary' : 'textSecondary';
  return (
    <View style={[styles.cell, hasLargeText && styles.wideCell]}>
      <View style={styles.kind}>
        <Text variant="labelStrong" color={color}>
          {capitalize(kind)}
        </Text>
        <Icon
          name={kind === 'high' ? 'arrow-up-thin' : 'arrow-down-thin'}
          size={16}
          color={color}
        />
      </View>
      <Text variant="labelStrong">
        {formatClockTime(zone, Date.parse(time))}
      </Text>
      <Text variant="label" color="textSecondary">
        {formatTideHeight(heightM)}
      </Text>
    </View>
  );
}

interface RowProps {
  tide: TideBlock;
  day: Day;
  isSelected: boolean;
}

function DayRow({ tide, day, isSelected }: RowProps): JSX.Element {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowerThan('regular');
  const events = listTideEvents(tide, day);
  const isComplete = coversDay(tide, day);
  // The last event of a response can fall on a day that it does not cover.
  const note = isComplete
    ? events.length === 0 && 'No high or low tide'
    : 'Not fully covered by the latest update';

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinParts(
        [
          formatDayName(day),
          ...events.map((event) => describeEvent(event, day.zone)),
          note,
        ],
        '. ',
      )}
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.primaryTint },
      ]}
    >
      <View style={isNarrow ? styles.dateAbove : styles.dateBeside}>
        <Text variant="captionStrong">
          {formatWeekday(day.date, getTodayDate(day))}
        </Text>
        <Text variant="label" color="textSecondary">
          {formatDate(day.date, 'D MMM')}
        </Text>
      </View>
      <View style={styles.events}>
        {events.map((event) => (
          <EventCell key={event.time} event={event} zone={day.zone} />
        ))}
        {note && (
          <Text variant="label" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  tide: TideBlock;
  days: readonly Day[];
  selectedDate: LocalDate;
}

export function TideTable({ tide, days, selectedDate }: Props): JSX.Element {
  const abbreviations = new Set(
    days.flatMap(
      ({ zone, endMs }) => getForeignAbbreviation(zone, endMs) ?? [],
    ),
  );
  return (
    <Card testID="card-tide-table">
      <CardHeader title="Tides this week">
        <Text variant="caption" color="textSecondary">
          {joinParts([
            tide.source.kind === 'estimate' && 'Estimate',
            formatList([...abbreviations]),
          ])}
        </Text>
      </CardHeader>
      <View role="list" style={styles.rows}>
        {days.map((day) => (
          <DayRow
            key={day.date}
            tide={tide}
            day={day}
            isSelected={day.date === selectedDate}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  dateBeside: { minWidth: 52 },
  dateAbove: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  events: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
  },
  cell: { minWidth: '24.9%', paddingRight: spacing.sm - 2 },
  wideCell: { minWidth: '49.9%' },
  kind: { flexDirection: 'row', alignItems: 'center' },
});
