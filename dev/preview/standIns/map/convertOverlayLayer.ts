import type { LayerSpecification } from 'maplibre-gl';
import type { OverlayLayer } from '../../../../src/native/map/overlayLayers';

/** With no `glyphs` URL, MapLibre reads this as a CSS font: see labelFont.css. */
export const LABEL_FONT = 'Map Label';

const PAINT_PROPERTY_PATTERN = /^circle-|-(color|opacity)$|-halo-/;

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Turns a layer in @rnmapbox/maps' flat form into the style specification's. */
export function convertOverlayLayer(
  { style, ...layer }: OverlayLayer,
  sourceId: string,
): LayerSpecification {
  const paint: Record<string, unknown> = {};
  const layout: Record<string, unknown> = {};
  for (const [styleName, value] of Object.entries(style)) {
    const name = toKebabCase(styleName);
    const group = PAINT_PROPERTY_PATTERN.test(name) ? paint : layout;
    group[name] = name === 'text-font' ? [LABEL_FONT] : value;
  }
  return { ...layer, source: sourceId, paint, layout } as LayerSpecification;
}
