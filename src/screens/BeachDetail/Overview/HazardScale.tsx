import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAZARD_BANDS } from '../../../domain/hazardRating';
import { radius, spacing, useTheme } from '../../../theme';

const STEPS = Object.values(HAZARD_BANDS).flatMap((band) =>
  Array.from(
    { length: band.lastRating - band.firstRating + 1 },
    (_, index) => ({
      value: band.firstRating + index,
      colorRole: band.colorRole,
    }),
  ),
);

/** Ten steps, coloured by band up to `rating`. */
export function HazardScale({
  rating,
}: {
  rating: number | null;
}): JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={styles.scale}>
      {STEPS.map(({ value, colorRole }) => {
        const isReached = rating !== null && value <= rating;
        const backgroundColor = colors[isReached ? colorRole : 'track'];
        return <View key={value} style={[styles.step, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 10, borderRadius: radius.pill },
});
