import {
  Map as MapLibre,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { PIN_IMAGES } from '../../../../src/assets/mapPins';
import { MAX_ZOOM, MIN_ZOOM } from '../../../../src/domain/mapCamera';
import { getMapColors } from '../../../../src/native/map/mapColors';
import {
  findPressTarget,
  toCoordinates,
} from '../../../../src/native/map/overlayFeatures';
import { PRESS_BOX_SIZE } from '../../../../src/native/map/overlayLayers';
import type { BeachMapProps } from '../../../../src/services/components/BeachMapProps';
import { LABEL_FONT } from './convertOverlayLayer';
import './labelFont.css';
import { buildMapStyle } from './mapStyle';

setWorkerUrl(workerUrl);

/** Metro picks a density by itself; Vite has to be told. */
async function loadPinImage(name: string): Promise<[string, HTMLImageElement]> {
  const image = new Image();
  image.src = new URL(
    `../../../../src/assets/mapPins/${name}@3x.png`,
    import.meta.url,
  ).href;
  await image.decode();
  return [name, image];
}

const pinImages = await Promise.all(Object.keys(PIN_IMAGES).map(loadPinImage));
await document.fonts.load(`12px "${LABEL_FONT}"`);

async function handleClick(
  { target: map, point, lngLat }: MapMouseEvent,
  props: BeachMapProps,
): Promise<void> {
  const reach = PRESS_BOX_SIZE / 2;
  const features = map
    .queryRenderedFeatures([
      [point.x - reach, point.y - reach],
      [point.x + reach, point.y + reach],
    ])
    .filter(({ source }) => source === 'pins');
  const target = findPressTarget(features, lngLat);
  if (target === null) {
    props.onBackgroundPress();
  } else if (target.kind === 'pin') {
    props.onPinPress(target.pinId);
  } else {
    const zoom = await (
      map.getSource('pins') as GeoJSONSource
    ).getClusterExpansionZoom(target.feature.properties?.cluster_id);
    props.onClusterPress({ ...target.position, zoom });
  }
}

export function createMap(
  container: HTMLElement,
  getProps: () => BeachMapProps,
): MapLibre {
  const { initialCamera, isDark } = getProps();
  const map = new MapLibre({
    container,
    style: buildMapStyle(getMapColors(isDark)),
    center: toCoordinates(initialCamera),
    zoom: initialCamera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  map.once('style.load', () =>
    pinImages.forEach(([name, image]) =>
      map.addImage(name, image, { pixelRatio: 3 }),
    ),
  );
  map.on('click', (event) => handleClick(event, getProps()));
  map.on('move', ({ originalEvent }) =>
    getProps().onCameraChange(
      { ...map.getCenter(), zoom: map.getZoom() },
      originalEvent !== undefined,
    ),
  );
  // Browser tests wait for this attribute before a press or a screenshot.
  map.on('render', () => container.setAttribute('data-idle', 'false'));
  map.on('idle', () => container.setAttribute('data-idle', 'true'));
  return map;
}
