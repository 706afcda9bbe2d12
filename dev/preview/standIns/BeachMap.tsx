import { lazy, Suspense, type JSX } from 'react';
import type { BeachMapProps } from '../../../src/services/components/BeachMapProps';

// MapLibre and the coastline are most of the preview's size.
const MapLibreMap = lazy(() => import('./map/MapLibreMap'));

/** Draws the phone's pin layers over a coastline, with no network. */
export function BeachMap(props: BeachMapProps): JSX.Element {
  return (
    <Suspense>
      <MapLibreMap {...props} />
    </Suspense>
  );
}
