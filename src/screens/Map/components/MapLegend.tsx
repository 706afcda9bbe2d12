import type { JSX } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PIN_IMAGES, type PinImageName } from '../../../assets/mapPins';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { PATROL_TITLES } from '../../../domain/patrolLabels';
import { spacing } from '../../../theme';

const ENTRIES: { imageName: PinImageName; title: string }[] = [
  { imageName: 'now', title: PATROL_TITLES.now },
  { imageName: 'laterToday', title: 'Later today' },
  { imageName: 'closed', title: 'Closed' },
  { imageName: 'none', title: PATROL_TITLES.none },
  { imageName: 'majorHazard', title: 'Major hazard' },
];

const LABEL = `Legend: ${ENTRIES.map(({ title }) => title).join(', ')}`;

export function MapLegend(): JSX.Element {
  return (
    <Card accessible role="img" aria-label={LABEL} style={styles.legend}>
      {ENTRIES.map(({ imageName, title }) => (
        <View key={imageName} style={styles.entry}>
          <Image source={PIN_IMAGES[imageName]} style={styles.image} />
          <Text variant="labelStrong" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: 2,
    columnGap: spacing.xs,
    padding: spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  image: { width: 24, height: 24 },
});
