import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatArea, type BeachSummary } from '../../../domain/beach';
import { formatCoordinates, formatDistance } from '../../../domain/position';
import { useNativeComponents } from '../../../hooks/useNativeComponents';
import { useCore } from '../../../hooks/useStores';
import { brandColors, spacing } from '../../../theme';

export const MIN_TITLE_HEIGHT = 160;

/** Dark enough for white text over pale sand or any photo. */
const TITLE_SHADE = [0, 0.5, 0.72, 0.84].map(
  (alpha) => `rgba(7, 38, 48, ${alpha})`,
);

export const BeachTitle = observer(function BeachTitle({
  beach,
}: {
  beach: BeachSummary;
}) {
  const { Gradient } = useNativeComponents();
  const distanceKm = useCore().location.getDistanceKm(beach);
  const facts = [
    formatArea(beach),
    distanceKm === null ? null : formatDistance(distanceKm),
    // Non-breaking spaces keep the coordinates on one line.
    formatCoordinates(beach).replaceAll(' ', '\u00A0'),
  ];

  return (
    <View style={styles.frame}>
      <View style={styles.text}>
        <Gradient colors={TITLE_SHADE} />
        <Text
          variant="display"
          role="heading"
          color={brandColors.onHeader}
          maxFontSizeMultiplier={1.4}
        >
          {beach.name}
        </Text>
        <Text variant="caption" color={brandColors.onHeader}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { minHeight: MIN_TITLE_HEIGHT, justifyContent: 'flex-end' },
  text: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
