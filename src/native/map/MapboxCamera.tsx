import type { Camera, CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type JSX } from 'react';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '../../domain/mapCamera';
import type { MapboxProps } from './MapboxProps';
import { toCoordinates } from './overlayFeatures';

function toCameraStop(camera: MapCamera): CameraStop {
  return { centerCoordinate: toCoordinates(camera), zoomLevel: camera.zoom };
}

/**
 * `MapView` mounts its children only after its own layout. This child holds
 * the effect, so a move that is requested before then is not lost.
 */
export function MapboxCamera({
  mapbox,
  initialCamera,
  targetCamera,
  moveDurationMs,
}: MapboxProps): JSX.Element {
  const cameraRef = useRef<Camera>(null);
  const [defaultStop] = useState(() => toCameraStop(initialCamera));

  useEffect(() => {
    if (targetCamera) {
      cameraRef.current?.setCamera({
        ...toCameraStop(targetCamera),
        animationMode: moveDurationMs > 0 ? 'easeTo' : 'none',
        animationDuration: moveDurationMs,
      });
    }
  }, [targetCamera, moveDurationMs]);

  return (
    <mapbox.Camera
      ref={cameraRef}
      defaultSettings={defaultStop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
