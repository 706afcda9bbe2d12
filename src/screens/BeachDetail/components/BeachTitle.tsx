import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatArea, type BeachSummary } from '../../../domain/beach';
import { formatCoordinates, formatDistance } from '../../../domain/position';
import { useNativeComponents } from '../../../hooks/useNativeComponents';
import { useCore } from '../../../hooks/useStores';
import { brandColors, spacing } from '../../../theme';

export const MIN_TITLE_HEIGHT = 160;

function buildShade(...alphas: number[]): string[] {
  return alphas.map((alpha) => `rgba(7, 38, 48, ${alpha})`);
}

/** Dark enough for any number of lines of white text over a white photo. */
const TEXT_SHADE = buildShade(0.52, 0.74, 0.86);
const FADE_SHADE = buildShade(0, 0.1, 0.32, 0.52);

export const BeachTitle = observer(function BeachTitle({
  beach,
}: {
  beach: BeachSummary;
}) {
  const { Gradient } = useNativeComponents();
  const distanceKm = useCore().location.getDistanceKm(beach);
  const areaAndDistance = [
    formatArea(beach),
    distanceKm === null ? null : formatDistance(distanceKm),
  ];

  return (
    <View style={styles.frame}>
      <View style={styles.fade}>
        <Gradient colors={FADE_SHADE} />
      </View>
      <View style={styles.text}>
        <Gradient colors={TEXT_SHADE} />
        <Text
          variant="display"
          role="heading"
          color={brandColors.onHeader}
          maxFontSizeMultiplier={1.4}
        >
          {beach.name}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption" color={brandColors.onHeader}>
            {areaAndDistance.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" color={brandColors.onHeader}>
            {formatCoordinates(beach)}
          </Text>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { minHeight: MIN_TITLE_HEIGHT, justifyContent: 'flex-end' },
  fade: { height: 36 },
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
