import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import type { DetailedBeach } from '../../../domain/beach';
import { listStandingHazards } from '../../../domain/beachFeatures';
import {
  describeHazardRating,
  HAZARD_BANDS,
  MAX_HAZARD_RATING,
  UNRATED_ADVICE,
} from '../../../domain/hazardRating';
import { SourceNote } from '../components/SourceNote';
import { StandingHazardList } from '../components/StandingHazardList';
import { HazardScale } from './HazardScale';
import { HazardScaleSheet } from './HazardScaleSheet';

export function HazardRatingCard({
  beach,
}: {
  beach: DetailedBeach;
}): JSX.Element {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const band = beach.hazardLabel && HAZARD_BANDS[beach.hazardLabel];
  const standingHazards = listStandingHazards(beach.standingHazards);
  const color = band?.colorRole ?? 'textSecondary';

  return (
    <Card testID="hazard-rating-card">
      <CardHeader title="Hazard rating">
        <View
          accessible
          role="group"
          aria-label={describeHazardRating(beach)}
          style={styles.value}
        >
          {band && (
            <Text variant="title" color={color}>
              {beach.hazardRating}
              <Text variant="caption" color="textSecondary">
                /{MAX_HAZARD_RATING}
              </Text>
            </Text>
          )}
          <Text variant="title" color={color}>
            {band?.title ?? 'Not rated'}
          </Text>
        </View>
      </CardHeader>
      <HazardScale rating={beach.hazardRating} />
      <Text>{band?.advice ?? UNRATED_ADVICE}</Text>
      {standingHazards.length > 0 && (
        <StandingHazardList hazards={standingHazards} />
      )}
      <TextLink
        title="What the rating means"
        icon="information-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {band && <SourceNote source={beach.hazardRatingSource} />}
      {isSheetOpen && (
        <HazardScaleSheet
          currentBand={band}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
