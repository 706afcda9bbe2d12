import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  HAZARD_BANDS,
  MAX_HAZARD_RATING,
  type HazardBand,
} from '../../../domain/hazardRating';
import { spacing } from '../../../theme';
import { HazardScale } from './HazardScale';

interface Props {
  currentBand: HazardBand | null;
  onClose(): void;
}

export function HazardScaleSheet({ currentBand, onClose }: Props): JSX.Element {
  return (
    <Sheet title="The hazard scale" onClose={onClose}>
      <Text>
        A rating from 1 to 10 describes a beach's usual physical hazards: its
        waves, rips, depth and rocks.
      </Text>
      <HazardScale rating={MAX_HAZARD_RATING} />
      {Object.values(HAZARD_BANDS).map((band) => (
        <View key={band.title} accessible>
          <View style={styles.bandTitle}>
            <Text variant="heading" color={band.colorRole}>
              {band.firstRating}–{band.lastRating} {band.title}
            </Text>
            {band === currentBand && (
              <Chip title="This beach" color="primary" fill="primaryTint" />
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {band.advice}
          </Text>
        </View>
      ))}
      <Notice
        icon="information-outline"
        title="It is not today's surf"
        text="The rating does not change with the weather, and leaves out sharks, stingers and crocodiles. Any beach can be dangerous on the day, so check Conditions and Hazards too."
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bandTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: 2,
  },
});
