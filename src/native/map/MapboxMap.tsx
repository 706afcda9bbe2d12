import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { PIN_IMAGES } from '../../assets/mapPins';
import { spacing } from '../../theme';
import { buildBaseStyleJson } from './baseStyle';
import { MapboxCamera } from './MapboxCamera';
import { MapboxOverlays } from './MapboxOverlays';
import type { MapboxProps } from './MapboxProps';
import { getMapColors } from './mapColors';
import { toPosition } from './overlayFeatures';

/** The attribution button sits to the right of Mapbox's logo. */
const LOGO_WIDTH = 92;

export function MapboxMap(props: MapboxProps): JSX.Element {
  const { mapbox, isDark, bottomInset } = props;
  const [colors] = useState(getMapColors(isDark));
  const [styleJson] = useState(() => buildBaseStyleJson(colors));
  const bottom = Math.round(bottomInset) + spacing.sm;

  return (
    <mapbox.MapView
      style={styles.map}
      styleJSON={styleJson}
      // `getVisibleBounds` assumes a flat, north-up map.
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android's default SurfaceView ignores the stack's screen transitions.
      surfaceView={false}
      logoEnabled
      logoPosition={{ bottom, left: spacing.md }}
      attributionEnabled
      attributionPosition={{ bottom, left: spacing.md + LOGO_WIDTH }}
      onPress={() => props.onBackgroundPress()}
      onCameraChanged={({ properties: { center, zoom }, gestures }) =>
        props.onCameraChange(
          { ...toPosition(center), zoom },
          gestures.isGestureActive,
        )
      }
    >
      <MapboxCamera {...props} />
      <mapbox.Images images={PIN_IMAGES} />
      <MapboxOverlays {...props} colors={colors} />
    </mapbox.MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
