import Mapbox from '@rnmapbox/maps';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { BeachMapProps } from '../../services/components/BeachMapProps';

export function createBeachMap(
  accessToken: string,
): ComponentType<BeachMapProps> {
  void Mapbox.setAccessToken(accessToken).then(() =>
    Mapbox.setTelemetryEnabled(false),
  );

  return function BeachMap() {
    return <Mapbox.MapView style={StyleSheet.absoluteFill} />;
  };
}
