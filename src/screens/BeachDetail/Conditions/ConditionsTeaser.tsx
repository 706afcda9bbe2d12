import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Card, TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import type { DetailedBeach } from '../../../domain/beach';
import {
  formatUpdateTime,
  type ConditionsBlocks,
} from '../../../domain/conditions/blocks';
import { summarizeCautions } from '../../../domain/conditions/cautionLabels';
import { checkCautions } from '../../../domain/conditions/cautions';
import type { Day } from '../../../domain/conditions/day';
import { findPointAt } from '../../../domain/conditions/series';
import { formatUvIndex, getSymbol } from '../../../domain/conditions/weather';
import {
  capitalize,
  formatMetres,
  formatTemperature,
  joinParts,
} from '../../../domain/conditions/wording';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme';
import { useToday } from './useToday';
import { getHourIcon, type WeatherIcon } from './weatherIcons';

interface Content {
  icon: WeatherIcon;
  title: string;
  text: string;
  updateTime: string | null;
}

const FALLBACK_CONTENT: Content = {
  icon: { name: 'waves', color: 'primary' },
  title: 'Tide, wind and swell',
  text: "Couldn't load the conditions",
  updateTime: null,
};

function buildContent(
  blocks: ConditionsBlocks,
  today: Day,
  beach: DetailedBeach,
): Content {
  const point = findPointAt(blocks.forecast.data?.items ?? [], today.nowMs);
  const swellPoint = findPointAt(blocks.swell.data?.items ?? [], today.nowMs);
  const title = joinParts([
    point && point.airTempC !== null && formatTemperature(point.airTempC),
    // Offshore swell overstates the waves at a sheltered beach.
    !beach.isSheltered &&
      swellPoint &&
      `swell ${formatMetres(swellPoint.heightM)}`,
    point && point.isDay !== false && formatUvIndex(point),
  ]);
  return {
    icon:
      point && getSymbol(point) ? getHourIcon(point) : FALLBACK_CONTENT.icon,
    title: capitalize(title) || FALLBACK_CONTENT.title,
    text: summarizeCautions(checkCautions(blocks, today, beach)),
    updateTime: formatUpdateTime([blocks.forecast, blocks.swell], today),
  };
}

interface Props {
  /** The id that the screen was opened with, which keys its stores. */
  beachId: string;
  beach: DetailedBeach;
  onPress(): void;
}

/** The Overview's card that leads to the Conditions tab. */
export const ConditionsTeaser = observer(function ConditionsTeaser({
  beachId,
  beach,
  onPress,
}: Props) {
  const { blocks, resource } = useStores().conditions.getStore(beachId);
  const today = useToday(beach.zone);

  if (blocks === null && resource.failure === null) {
    return (
      <Skeleton label="Loading conditions">
        <Card>
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="50%" height={12} />
        </Card>
      </Skeleton>
    );
  }
  const { icon, title, text, updateTime } = blocks
    ? buildContent(blocks, today, beach)
    : FALLBACK_CONTENT;

  return (
    <TouchableCard
      label={joinParts(['Conditions', title, text, updateTime], '. ')}
      onPress={onPress}
      style={styles.card}
    >
      <Icon {...icon} size={34} />
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
        {updateTime !== null && (
          <Text variant="captionStrong" color="notice">
            {updateTime}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
