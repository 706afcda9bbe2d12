import type Mapbox from '@rnmapbox/maps';
import { useEffect, useState, type ComponentType } from 'react';
import type { BeachMapProps } from '../../services/components/BeachMapProps';
import { logFailure } from '../../services/logger';
import { MapboxMap } from './MapboxMap';

export function createBeachMap(
  mapbox: typeof Mapbox,
  accessToken: string,
): ComponentType<BeachMapProps> {
  let setUpPromise: Promise<void> | undefined;

  async function setUpMapbox(): Promise<void> {
    await mapbox.setAccessToken(accessToken);
    // On Android this constructs a map view, which needs the token.
    mapbox.setTelemetryEnabled(false);
  }

  /** Starts Mapbox on first use, and mounts no map until telemetry is off. */
  return function BeachMap(props) {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      setUpPromise ??= setUpMapbox();
      setUpPromise.then(
        () => setIsReady(true),
        (error) => logFailure('Starting Mapbox', error),
      );
    }, []);
    return isReady ? <MapboxMap mapbox={mapbox} {...props} /> : null;
  };
}
