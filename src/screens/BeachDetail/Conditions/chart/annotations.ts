import type { IconName } from '../../../../components/Icon';
import { getArrowRotationDeg } from '../../../../domain/conditions/compass';
import {
  findPointAt,
  type HourlyPoint,
} from '../../../../domain/conditions/series';
import type { Color } from '../../../../theme';
import { clamp, type Frame } from './frame';

const MIN_EDGE_DISTANCE = 3;
const LINE_CLEARANCE = 4;
export const ICON_SIZE = 20;

export interface ChartIcon {
  name: IconName;
  color: Color;
  size?: number;
  rotationDeg?: number;
}

/** An icon over lines of text, centred on `x`. */
export interface Annotation {
  x: number;
  top: number;
  icon?: ChartIcon | null;
  /** Shown in semibold. */
  title?: string | null;
  subtitle?: string | null;
  color?: Color;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type PlacedAnnotation = Annotation & Box;

/** An estimate for a semibold system font. */
function getCharacterWidthEm(character: string): number {
  if ('%mW'.includes(character)) {
    return 1;
  }
  return ' .:-'.includes(character) ? 0.3 : 0.63;
}

export function estimateTextWidth(text: string, { fontSize }: Frame): number {
  return [...text].reduce(
    (width, character) => width + fontSize * getCharacterWidthEm(character),
    0,
  );
}

function measureAnnotation(annotation: Annotation, frame: Frame): Box {
  const { x, top, icon, title, subtitle } = annotation;
  const lines = [title, subtitle].flatMap((line) => line ?? []);
  const iconSize = icon ? ICON_SIZE : 0;
  const width = Math.max(
    iconSize,
    ...lines.map((line) => estimateTextWidth(line, frame)),
  );
  const maxLeft = frame.width - width - MIN_EDGE_DISTANCE;
  return {
    left: clamp(x - width / 2, MIN_EDGE_DISTANCE, maxLeft),
    top,
    width,
    height: iconSize + lines.length * frame.lineHeight,
  };
}

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Keeps each inside the frame, and drops one that overlaps an earlier one. */
export function placeAnnotations(
  annotations: readonly Annotation[],
  frame: Frame,
): PlacedAnnotation[] {
  const placed: PlacedAnnotation[] = [];
  for (const annotation of annotations) {
    const box = measureAnnotation(annotation, frame);
    if (!placed.some((other) => areOverlapping(box, other))) {
      placed.push({ ...annotation, ...box });
    }
  }
  return placed;
}

/** Returns the path of a vertical line at `x` that skips `boxes`. */
export function buildInterruptedLinePath(
  x: number,
  height: number,
  boxes: readonly Box[],
): string {
  const skips = boxes
    .filter(
      ({ left, width }) =>
        left - LINE_CLEARANCE <= x && x <= left + width + LINE_CLEARANCE,
    )
    .sort((first, second) => first.top - second.top)
    .map((box) => `V${box.top} M${x} ${box.top + box.height}`);
  return [`M${x} 0`, ...skips, `V${height}`].join(' ');
}

/** Returns an arrow that points where a flow from `fromDeg` is going. */
export function createArrow(fromDeg: number | null): ChartIcon | null {
  return fromDeg === null
    ? null
    : {
        name: 'navigation',
        color: 'textPrimary',
        size: 15,
        rotationDeg: getArrowRotationDeg(fromDeg),
      };
}

/** Lists the point at each tick of the time axis, with its position. */
export function listTickPoints<Point extends HourlyPoint>(
  points: readonly Point[],
  frame: Frame,
): { point: Point; x: number }[] {
  return frame.ticks.flatMap(({ timeMs }) => {
    const point = findPointAt(points, timeMs);
    return point ? { point, x: frame.getX(Date.parse(point.time)) } : [];
  });
}

/** The row at the top of a chart: an icon over two lines, for each tick. */
export const TICK_ROW_TOP = 6;

export function getTickRowBottom({ lineHeight }: Frame): number {
  return TICK_ROW_TOP + ICON_SIZE + 2 * lineHeight;
}
