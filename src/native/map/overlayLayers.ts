import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import { MAX_ZOOM } from '../../domain/mapCamera';
import type { MapColors } from './mapColors';

type Expression = Extract<CircleLayerStyle['circleRadius'], readonly unknown[]>;

export type OverlayLayer = { id: string; filter?: Expression } & (
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

/**
 * The layers of each GeoJSON source, from the bottom up. `pins` and `labels`
 * hold the same features: a source with text draws nothing until its font has
 * downloaded, and that must not hold back the pins.
 */
export type OverlayLayers = Record<'user' | 'pins' | 'labels', OverlayLayer[]>;

export const CLUSTER_RADIUS = 44;
/** Above this zoom every beach has its own pin. */
export const CLUSTER_MAX_ZOOM = 12;
/** A cluster stays neutral, but must not hide a closure or a major hazard. */
export const CLUSTER_PROPERTIES = {
  alertCount: [
    ['+', ['accumulated'], ['get', 'alertCount']],
    ['get', 'alertCount'],
  ],
};
/** A press hits whatever touches this square, so a pin's target exceeds 44. */
export const PRESS_BOX_SIZE = 20;

const LABEL_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
const NAME_MIN_ZOOM = 9;
const SELECTED_SCALE = 1.35;

const IS_CLUSTER: Expression = ['has', 'point_count'];
const IS_PIN: Expression = ['!', IS_CLUSTER];
const CLUSTER_SIZE: Expression = ['step', ['get', 'point_count'], 15, 10, 18];

function scaleIfSelected(value: number): Expression {
  const isSelected = ['==', ['get', 'isSelected'], true];
  return ['case', isSelected, value * SELECTED_SCALE, value];
}

function getAccuracyRadius(zoom: number): Expression {
  return ['*', ['get', 'accuracyAtZoom0'], 2 ** zoom];
}

function buildUserLayers(colors: MapColors): OverlayLayer[] {
  const haloStyle = { circleColor: colors.user, circleOpacity: 0.16 };
  return [
    {
      id: 'user-accuracy',
      type: 'circle',
      style: {
        ...haloStyle,
        circleRadius: [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          getAccuracyRadius(0),
          MAX_ZOOM,
          getAccuracyRadius(MAX_ZOOM),
        ],
      },
    },
    {
      id: 'user-halo',
      type: 'circle',
      style: { ...haloStyle, circleRadius: 24 },
    },
    {
      id: 'user-dot',
      type: 'circle',
      style: {
        circleColor: colors.user,
        circleRadius: 6.5,
        circleStrokeColor: colors.outline,
        circleStrokeWidth: 2.5,
      },
    },
  ];
}

function buildPinLayers(colors: MapColors): OverlayLayer[] {
  return [
    {
      id: 'cluster-shadows',
      type: 'circle',
      filter: IS_CLUSTER,
      style: {
        circleRadius: ['+', CLUSTER_SIZE, 6],
        circleOpacity: 0.3,
        circleBlur: 0.4,
        circleTranslate: [0, 1],
      },
    },
    {
      id: 'clusters',
      type: 'circle',
      filter: IS_CLUSTER,
      style: {
        circleColor: colors.cluster,
        circleRadius: CLUSTER_SIZE,
        circleStrokeColor: colors.outline,
        circleStrokeWidth: 2.4,
      },
    },
    {
      id: 'pins',
      type: 'symbol',
      filter: IS_PIN,
      style: {
        iconImage: ['get', 'kind'],
        iconSize: scaleIfSelected(1),
        iconAllowOverlap: true,
        iconPadding: 0,
        symbolSortKey: ['get', 'drawOrder'],
      },
    },
    {
      id: 'hazard-badges',
      type: 'symbol',
      filter: [
        'all',
        ['>', ['get', 'alertCount'], 0],
        ['!=', ['get', 'kind'], 'closed'],
      ],
      style: {
        iconImage: 'majorHazard',
        iconSize: scaleIfSelected(0.52),
        iconOffset: [27, -28],
        iconAllowOverlap: true,
        iconIgnorePlacement: true,
      },
    },
  ];
}

function buildLabelLayers(colors: MapColors): OverlayLayer[] {
  return [
    {
      id: 'beach-names',
      type: 'symbol',
      filter: ['all', IS_PIN, ['>=', ['zoom'], NAME_MIN_ZOOM]],
      style: {
        textField: ['get', 'name'],
        textFont: LABEL_FONT,
        textSize: 12,
        textMaxWidth: 8,
        textVariableAnchor: ['left', 'right'],
        textRadialOffset: scaleIfSelected(1.9),
        textJustify: 'auto',
        textColor: colors.beachLabel,
        textHaloColor: colors.labelHalo,
        textHaloWidth: 1.2,
        symbolSortKey: ['-', 0, ['get', 'drawOrder']],
      },
    },
    {
      // Upper layers are placed first, so these keep names off other pins.
      id: 'pin-footprints',
      type: 'symbol',
      filter: IS_PIN,
      style: {
        iconImage: ['get', 'kind'],
        iconSize: scaleIfSelected(0.8),
        iconOpacity: 0,
        iconAllowOverlap: true,
      },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      filter: IS_CLUSTER,
      style: {
        textField: ['to-string', ['get', 'point_count']],
        textFont: LABEL_FONT,
        textSize: 14,
        textColor: colors.onCluster,
        textAllowOverlap: true,
        // Keeps other labels off the cluster's circle.
        textPadding: 11,
      },
    },
  ];
}

export function buildOverlayLayers(colors: MapColors): OverlayLayers {
  return {
    user: buildUserLayers(colors),
    pins: buildPinLayers(colors),
    labels: buildLabelLayers(colors),
  };
}
