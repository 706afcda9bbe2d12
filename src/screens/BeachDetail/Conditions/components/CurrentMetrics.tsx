import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastPoint, SwellPoint } from '../../../../api/generated';
import { Text } from '../../../../components/Text';
import {
  formatDirectionAndPeriod,
  getWaterBand,
} from '../../../../domain/conditions/swell';
import { getUvBand, getUvIndex } from '../../../../domain/conditions/weather';
import {
  formatWind,
  getShoreRelation,
} from '../../../../domain/conditions/wind';
import {
  capitalize,
  formatMetres,
  formatTemperature,
  joinParts,
  MISSING_VALUE,
} from '../../../../domain/conditions/wording';
import { useIsNarrowerThan } from '../../../../hooks/useIsNarrowerThan';
import { spacing, useTheme } from '../../../../theme';
import { RotatedIcon } from '../chart/AnnotationLayer';
import { createArrow, type ChartIcon } from '../chart/annotations';

interface Props {
  point: ForecastPoint | undefined;
  swellPoint: SwellPoint | undefined;
  facingDeg: number | null;
}

interface Metric {
  name: string;
  value?: string | null;
  detail?: string | null;
  arrow?: ChartIcon | null;
}

function listMetrics({ point, swellPoint, facingDeg }: Props): Metric[] {
  const waterTempC = swellPoint?.waterTempC ?? null;
  const uvIndex = point ? getUvIndex(point) : null;
  return [
    {
      name: 'Swell',
      ...(swellPoint && {
        value: formatMetres(swellPoint.heightM),
        detail: formatDirectionAndPeriod(swellPoint),
        arrow: createArrow(swellPoint.fromDeg),
      }),
    },
    {
      name: 'Wind',
      ...(point && {
        value: formatWind(point),
        detail: getShoreRelation(point, facingDeg),
        arrow: createArrow(point.windFromDeg),
      }),
    },
    {
      name: 'Water',
      ...(waterTempC !== null && {
        value: formatTemperature(waterTempC),
        detail: getWaterBand(waterTempC),
      }),
    },
    {
      name: 'UV',
      ...(uvIndex !== null && {
        value: String(uvIndex),
        detail: getUvBand(uvIndex),
      }),
    },
  ];
}

export function CurrentMetrics(props: Props): JSX.Element {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowerThan('regular');

  return (
    <View style={[styles.metrics, { borderColor: colors.border }]}>
      {listMetrics(props).map(({ name, value, detail, arrow }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={joinParts([name, value ?? 'no data', detail], ', ')}
          style={[styles.metric, isNarrow && styles.half]}
        >
          <View style={styles.name}>
            <Text variant="caption" color="textSecondary">
              {name}
            </Text>
            {arrow && <RotatedIcon {...arrow} size={13} color="primary" />}
          </View>
          <Text variant="heading">{value ?? MISSING_VALUE}</Text>
          <Text variant="caption" color="textSecondary">
            {value ? capitalize(detail ?? '') : 'No data'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  metric: { maxWidth: '100%' },
  half: { minWidth: '47%' },
  name: { minHeight: 20, flexDirection: 'row', alignItems: 'center' },
});
