import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastPoint } from '../../../../api/generated';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import {
  formatUpdateTime,
  type ConditionsBlocks,
} from '../../../../domain/conditions/blocks';
import type { Exposure } from '../../../../domain/conditions/cautions';
import type { Day } from '../../../../domain/conditions/day';
import { findPointAt } from '../../../../domain/conditions/series';
import {
  formatRainChance,
  getSymbol,
  getSymbolName,
} from '../../../../domain/conditions/weather';
import {
  formatTemperature,
  joinParts,
} from '../../../../domain/conditions/wording';
import { formatTime } from '../../../../domain/timeLabels';
import { useIsNarrowerThan } from '../../../../hooks/useIsNarrowerThan';
import { spacing } from '../../../../theme';
import { MissingInformation } from '../../Overview/MissingInformation';
import { getHourIcon } from '../weatherIcons';
import { BlockFallback } from './BlockFallback';
import { CurrentMetrics } from './CurrentMetrics';
import { UpdateTime } from './UpdateTime';

interface WeatherProps {
  point: ForecastPoint | undefined;
  /** "Now", or the hour that an old forecast was made for. */
  timeLabel: string;
}

function CurrentWeather({ point, timeLabel }: WeatherProps): JSX.Element {
  const isNarrow = useIsNarrowerThan('regular');
  if (!point) {
    return (
      <MissingInformation
        icon="clock-outline"
        text="No forecast for this hour"
      />
    );
  }
  const details = (
    <Text variant="caption" color="textSecondary">
      {joinParts([
        point.feelsLikeC !== null &&
          `Feels like ${formatTemperature(point.feelsLikeC)}`,
        formatRainChance(point),
      ])}
    </Text>
  );
  return (
    <View accessible>
      <View style={styles.weather}>
        <Icon {...getHourIcon(point)} size={isNarrow ? 40 : 52} />
        <Text maxFontSizeMultiplier={1.4} style={styles.temperature}>
          {formatTemperature(point.airTempC)}
        </Text>
        <View style={styles.description}>
          <Text variant="labelStrong" color="primary">
            {timeLabel}
          </Text>
          <Text variant="heading">{getSymbolName(getSymbol(point))}</Text>
          {!isNarrow && details}
        </View>
      </View>
      {isNarrow && details}
    </View>
  );
}

interface Props {
  blocks: ConditionsBlocks;
  today: Day;
  exposure: Exposure;
  onRetry(): void;
}

export function CurrentCard({
  blocks: { forecast, swell },
  today,
  exposure,
  onRetry,
}: Props): JSX.Element {
  const { zone, nowMs } = today;
  const point = findPointAt(forecast.data?.items ?? [], nowMs);
  const swellPoint = findPointAt(swell.data?.items ?? [], nowMs);
  const timeLabel =
    point && formatUpdateTime([forecast], today) !== null
      ? `Forecast for ${formatTime(zone, Date.parse(point.time), 'short')}`
      : 'Now';

  return (
    <Card testID="card-current">
      <UpdateTime blocks={[forecast, swell]} day={today} />
      {forecast.status === 'ok' ? (
        <CurrentWeather point={point} timeLabel={timeLabel} />
      ) : (
        <>
          <Text variant="heading" role="heading">
            Current weather
          </Text>
          <BlockFallback
            status={forecast.status}
            subject="the current weather"
            onRetry={onRetry}
          />
        </>
      )}
      {(point || swellPoint) && (
        <CurrentMetrics
          point={point}
          swellPoint={swellPoint}
          facingDeg={exposure.facingDeg}
        />
      )}
      {swellPoint && exposure.isSheltered && (
        <Text variant="label" color="textSecondary">
          Swell is the height offshore. This beach is sheltered.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  weather: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm + 2,
  },
  temperature: {
    fontSize: 46,
    lineHeight: 56,
    fontWeight: '700',
    letterSpacing: -1.5,
  },
  description: { flexShrink: 1 },
});
