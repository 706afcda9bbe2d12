import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import {
  formatDuration,
  type Interval,
} from '../../../../domain/conditions/day';
import type { Zone } from '../../../../domain/localTime';
import { formatClockTime } from '../../../../domain/timeLabels';
import { spacing } from '../../../../theme';
import { MissingDay } from './BlockCard';

interface EventProps {
  icon: IconName;
  name: string;
  time: string;
}

function SunEvent({ icon, name, time }: EventProps): JSX.Element {
  return (
    <View accessible style={styles.event}>
      <Icon name={icon} size={32} color="chartAccent" />
      <View>
        <Text variant="caption" color="textSecondary">
          {name}
        </Text>
        <Text variant="heading">{time}</Text>
      </View>
    </View>
  );
}

interface Props {
  zone: Zone;
  daylight: Interval | null;
}

export function SunTimes({ zone, daylight }: Props): JSX.Element {
  if (daylight === null) {
    return <MissingDay />;
  }
  const { startMs, endMs } = daylight;
  return (
    <>
      <View style={styles.events}>
        <SunEvent
          icon="weather-sunset-up"
          name="Sunrise"
          time={formatClockTime(zone, startMs)}
        />
        <SunEvent
          icon="weather-sunset-down"
          name="Sunset"
          time={formatClockTime(zone, endMs)}
        />
      </View>
      <Text variant="label" color="textSecondary">
        {formatDuration(endMs - startMs)} of daylight.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  event: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
