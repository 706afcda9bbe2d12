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
import { smoothCoastline } from './smoothCoastline';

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

function buildBaseLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'water',
      type: 'background',
      paint: { 'background-color': colors.water },
    },
    {
      id: 'shoreline',
      type: 'line',
      source: 'land',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.shoreline,
        'line-width': ['interpolate', ['linear'], ['zoom'], 2, 1.5, 12, 4],
      },
    },
    {
      id: 'land',
      type: 'fill',
      source: 'land',
      paint: { 'fill-color': colors.land },
    },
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
      towns: { type: 'geojson', data: basemap.towns },
      user: EMPTY_SOURCE,
      pins: CLUSTERED_SOURCE,
      labels: CLUSTERED_SOURCE,
    },
    layers: [...buildBaseLayers(colors), ...overlayLayers],
  };
}
