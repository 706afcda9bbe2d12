import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../src/components/Text';
import {
  buildPinFeatures,
  buildUserFeatures,
  toCoordinates,
} from '../../../../src/native/map/overlayFeatures';
import type { BeachMapProps } from '../../../../src/services/components/BeachMapProps';
import { spacing, useTheme } from '../../../../src/theme';
import { createMap } from './createMap';

const CONTAINER_STYLE = { flex: 1 };

export default function MapLibreMap(props: BeachMapProps): JSX.Element {
  const { pins, selectedPinId, userFix, targetCamera, moveDurationMs } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const backgroundColor = useTheme().colors.surface;
  const propsRef = useRef(props);
  const [map, setMap] = useState<MapLibre | null>(null);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const newMap = createMap(containerRef.current!, () => propsRef.current);
    newMap.once('style.load', () => setMap(newMap));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    const features = buildPinFeatures(pins, selectedPinId);
    map?.getSource<GeoJSONSource>('pins')?.setData(features);
    map?.getSource<GeoJSONSource>('labels')?.setData(features);
  }, [map, pins, selectedPinId]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>('user')?.setData(buildUserFeatures(userFix));
  }, [map, userFix]);

  useEffect(() => {
    if (targetCamera) {
      map?.easeTo({
        center: toCoordinates(targetCamera),
        zoom: targetCamera.zoom,
        duration: moveDurationMs,
      });
    }
  }, [map, targetCamera, moveDurationMs]);

  return (
    <>
      <div ref={containerRef} data-testid="beach-map" style={CONTAINER_STYLE} />
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={[
          styles.attribution,
          { bottom: props.bottomInset, backgroundColor },
        ]}
      >
        © OpenStreetMap, GeoNames
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    left: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 9,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
