import type { MapColors } from './mapColors';

const LABEL_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];
const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
const MINOR_ROAD_CLASSES = ['tertiary', 'street', 'street_limited', 'track'];
const PARK_CLASSES = ['park', 'grass', 'wood', 'scrub'];

function selectFeatures(sourceLayer: string, classes?: string[]): object {
  return {
    source: 'streets',
    'source-layer': sourceLayer,
    filter: classes && ['match', ['get', 'class'], classes, true, false],
  };
}

function scaleWithZoom(atZoom8: number, atZoom17: number): unknown[] {
  const curve = ['exponential', 1.5];
  return ['interpolate', curve, ['zoom'], 8, atZoom8, 17, atZoom17];
}

function buildAreaLayers(colors: MapColors): object[] {
  const areas = [
    ['reserves', colors.park, 'landuse_overlay', ['national_park']],
    ['parks', colors.park, 'landuse', PARK_CLASSES],
    ['sand', colors.sand, 'landuse', ['sand']],
    ['water', colors.water, 'water', undefined],
  ] satisfies [string, string, string, string[] | undefined][];
  return areas.map(([id, color, sourceLayer, classes]) => ({
    id,
    type: 'fill',
    ...selectFeatures(sourceLayer, classes),
    paint: { 'fill-color': color },
  }));
}

function buildRoadLayers(colors: MapColors): object[] {
  const roads = [
    ['minor-roads', MINOR_ROAD_CLASSES, scaleWithZoom(0, 9)],
    ['main-roads', MAIN_ROAD_CLASSES, scaleWithZoom(0.8, 16)],
  ] satisfies [string, string[], unknown[]][];
  return roads.map(([id, classes, width]) => ({
    id,
    type: 'line',
    ...selectFeatures('road', classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.road, 'line-width': width },
  }));
}

function buildLabelLayers(colors: MapColors): object[] {
  const layout = { 'text-field': ['get', 'name'], 'text-font': LABEL_FONT };
  const paint = {
    'text-color': colors.placeLabel,
    'text-halo-color': colors.land,
    'text-halo-width': 1.2,
  };
  return [
    {
      id: 'road-labels',
      type: 'symbol',
      ...selectFeatures('road', [...MAIN_ROAD_CLASSES, ...MINOR_ROAD_CLASSES]),
      minzoom: 13,
      layout: { ...layout, 'text-size': 11, 'symbol-placement': 'line' },
      paint,
    },
    {
      id: 'place-labels',
      type: 'symbol',
      ...selectFeatures('place_label', [
        'settlement',
        'settlement_subdivision',
      ]),
      layout: {
        ...layout,
        'text-size': ['match', ['get', 'class'], 'settlement', 14, 12],
        'text-padding': 14,
        'symbol-sort-key': ['get', 'symbolrank'],
      },
      paint,
    },
  ];
}

/**
 * Returns a style for the Mapbox Streets v8 tiles. It is inline because the
 * map draws no pin until its style has loaded, and a hosted one needs Mapbox.
 */
export function buildBaseStyleJson(colors: MapColors): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {
      streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' },
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': colors.land },
      },
      ...buildAreaLayers(colors),
      ...buildRoadLayers(colors),
      ...buildLabelLayers(colors),
    ],
  });
}
