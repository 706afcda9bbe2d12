import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BeachSummary } from '../domain/beach';
import { HAZARD_BANDS, MAX_HAZARD_RATING } from '../domain/hazardRating';
import { useTheme } from '../theme';
import { Text } from './Text';

const SIZE = 46;
/** Three quarters of a circle of radius 19, open at the bottom. */
const ARC_PATH = 'M9.565 36.435A19 19 0 1 1 36.435 36.435';
const ARC_LENGTH = 1.5 * Math.PI * 19;

type Props = Pick<BeachSummary, 'hazardRating' | 'hazardLabel'>;

/** The rating chip of a row: an arc, the number and its label. */
export function HazardGauge({ hazardRating, hazardLabel }: Props): JSX.Element {
  const { colors } = useTheme();
  const band = hazardLabel && HAZARD_BANDS[hazardLabel];
  const filledLength = (ARC_LENGTH * (hazardRating ?? 0)) / MAX_HAZARD_RATING;
  const arcProps = {
    d: ARC_PATH,
    fill: 'none',
    strokeWidth: 4.5,
    strokeLinecap: 'round',
  } as const;

  return (
    <View style={styles.gauge}>
      <View style={styles.dial}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Path {...arcProps} stroke={colors.track} />
          {band && (
            <Path
              {...arcProps}
              stroke={colors[band.colorRole]}
              strokeDasharray={[filledLength, ARC_LENGTH]}
            />
          )}
        </Svg>
        <Text
          variant="heading"
          color={band ? 'textPrimary' : 'textSecondary'}
          allowFontScaling={false}
        >
          {hazardRating ?? '?'}
        </Text>
      </View>
      <Text
        variant="labelStrong"
        color={band?.colorRole ?? 'textSecondary'}
        style={styles.label}
      >
        {band?.title ?? 'Not rated'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { minWidth: 58, alignItems: 'center' },
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { marginTop: -2 },
});
