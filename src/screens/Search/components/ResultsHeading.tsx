import type { JSX } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { FuturePatrol } from '../../../domain/futurePatrol';
import {
  PLACE_RADIUS_KM,
  type SearchResponse,
} from '../../../stores/SearchStore';
import { describeResultCount } from '../describeResults';

interface Props {
  response: SearchResponse;
  futurePatrol: FuturePatrol | null;
}

export function ResultsHeading({
  response,
  futurePatrol,
}: Props): JSX.Element | null {
  const title =
    'place' in response
      ? `Within ${PLACE_RADIUS_KM} km of ${response.place.name}`
      : 'Best matches';
  if (response.totalCount === 0 && !('place' in response)) {
    return null;
  }
  return (
    <View aria-live="polite">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {describeResultCount(response, futurePatrol)}
      </Text>
    </View>
  );
}
