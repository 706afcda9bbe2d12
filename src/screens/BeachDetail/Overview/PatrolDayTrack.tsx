import { useState, type JSX } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { PatrolProvider } from '../../../domain/patrolStatus';
import { listProviders, type PatrolBar } from '../../../domain/patrolWeek';
import { radius, useTheme, type ColorRole } from '../../../theme';

export const PROVIDER_COLORS: Record<PatrolProvider, ColorRole> = {
  paidLifeguards: 'primary',
  volunteerLifesavers: 'chartAccent',
};

/** Large text can leave a track too narrow to read, so it is then hidden. */
const MIN_LEGIBLE_WIDTH = 40;

interface Props {
  bars: readonly PatrolBar[];
  firstHour: number;
  lastHour: number;
  /** Marks the present on today's track. */
  nowHour: number | null;
}

/** One day's patrols on an hour axis, with a lane for each provider. */
export function PatrolDayTrack({
  bars,
  firstHour,
  lastHour,
  nowHour,
}: Props): JSX.Element {
  const { colors } = useTheme();
  const [isLegible, setIsLegible] = useState(true);
  const toPercent = (hourCount: number): DimensionValue =>
    `${(100 * hourCount) / (lastHour - firstHour)}%`;
  const providers = listProviders(bars);
  const isNowVisible =
    nowHour !== null && firstHour <= nowHour && nowHour <= lastHour;

  return (
    <View
      testID="patrol-track"
      onLayout={({ nativeEvent: { layout } }) =>
        setIsLegible(layout.width >= MIN_LEGIBLE_WIDTH)
      }
      style={[styles.track, !isLegible && styles.hidden]}
    >
      {(providers.length > 0 ? providers : [null]).map((provider) => (
        <View
          key={provider}
          style={[styles.lane, { backgroundColor: colors.neutralFill }]}
        >
          {bars
            .filter((bar) => bar.provider === provider)
            .map((bar) => (
              <View
                key={bar.startHour}
                style={[
                  styles.bar,
                  {
                    left: toPercent(bar.startHour - firstHour),
                    width: toPercent(bar.endHour - bar.startHour),
                    backgroundColor: colors[PROVIDER_COLORS[bar.provider]],
                  },
                ]}
              />
            ))}
        </View>
      ))}
      {isNowVisible && (
        <View
          style={[
            styles.nowMarker,
            {
              left: toPercent(nowHour - firstHour),
              backgroundColor: colors.textPrimary,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 20, justifyContent: 'center', gap: 2 },
  hidden: { opacity: 0 },
  lane: { height: 6, borderRadius: radius.pill },
  bar: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  nowMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    borderRadius: 1,
  },
});
