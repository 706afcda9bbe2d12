import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import basemap from 'virtual:basemap';
import type { MapColors } from '../../../../src/native/map/mapColors';
import {
  buildOverlayLayers,
  CLUSTER_MAX_ZOOM,
  CLUSTER_PROPERTIES,
  CLUSTER_RADIUS,
} from '../../../../src/native/map/overlayLayers';
import { convertOverlayLayer, LABEL_FONT } from './convertOverlayLayer';
import { smoothCoastline, smoothRing } from './smoothCoastline';
import { SYDNEY_HARBOUR_SHORE } from './sydneyHarbour';

const MOUTH_POINT_COUNT = 4;

const EMPTY_SOURCE: GeoJSONSourceSpecification = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
};

const CLUSTERED_SOURCE: GeoJSONSourceSpecification = {
  ...EMPTY_SOURCE,
  cluster: true,
  clusterRadius: CLUSTER_RADIUS,
  clusterMaxZoom: CLUSTER_MAX_ZOOM,
  clusterProperties: CLUSTER_PROPERTIES,
};

function buildHarbourSources(): Record<string, GeoJSONSourceSpecification> {
  const ring = smoothRing([...SYDNEY_HARBOUR_SHORE, SYDNEY_HARBOUR_SHORE[0]!]);
  // The ring's last points cross the mouth, which has no shore.
  const shore = ring.slice(0, -MOUTH_POINT_COUNT);
  return {
    harbour: {
      type: 'geojson',
      data: { type: 'Polygon', coordinates: [ring] },
    },
    harbourShore: {
      type: 'geojson',
      data: { type: 'LineString', coordinates: shore },
    },
  };
}

function buildShoreLayer(
  source: string,
  colors: MapColors,
): LayerSpecification {
  return {
    id: `${source}-line`,
    type: 'line',
    source,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.shoreline,
      'line-width': ['interpolate', ['linear'], ['zoom'], 2, 0.7, 12, 2],
    },
  };
}

function buildBaseLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'water',
      type: 'background',
      paint: { 'background-color': colors.water },
    },
    {
      id: 'land',
      type: 'fill',
      source: 'land',
      paint: { 'fill-color': colors.land },
    },
    buildShoreLayer('land', colors),
    {
      id: 'harbour',
      type: 'fill',
      source: 'harbour',
      paint: { 'fill-color': colors.water },
    },
    buildShoreLayer('harbourShore', colors),
    {
      id: 'towns',
      type: 'symbol',
      source: 'towns',
      // Each zoom level admits towns a third of the size.
      filter: ['>=', ['get', 'population'], ['^', 3, ['-', 14, ['zoom']]]],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [LABEL_FONT],
        'text-size': 12,
        'text-padding': 16,
        'text-variable-anchor': ['center', 'right', 'left', 'bottom'],
        'symbol-sort-key': ['-', 0, ['get', 'population']],
      },
      paint: { 'text-color': colors.placeLabel },
    },
  ];
}

export function buildMapStyle(colors: MapColors): StyleSpecification {
  const overlayLayers = Object.entries(buildOverlayLayers(colors)).flatMap(
    ([sourceId, layers]) =>
      layers.map((layer) => convertOverlayLayer(layer, sourceId)),
  );
  return {
    version: 8,
    sources: {
      land: { type: 'geojson', data: smoothCoastline(basemap.land) },
      ...buildHarbourSources(),
      towns: { type: 'geojson', data: basemap.towns },
      user: EMPTY_SOURCE,
      pins: CLUSTERED_SOURCE,
      labels: CLUSTERED_SOURCE,
    },
    layers: [...buildBaseLayers(colors), ...overlayLayers],
  };
}
