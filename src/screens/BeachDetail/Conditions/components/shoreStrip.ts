import type { ForecastPoint } from '../../../../api/generated';
import { splitIntoRuns } from '../../../../domain/conditions/series';
import {
  getShoreRelation,
  type ShoreRelation,
} from '../../../../domain/conditions/wind';
import { HOUR_MS } from '../../../../domain/durations';
import { estimateTextWidth } from '../chart/annotations';
import { clamp, type Frame } from '../chart/frame';

const SEGMENT_GAP = 2;
const MIN_LABEL_PADDING = 4;

/** The longest label that fits is used. */
const LABELS: Record<ShoreRelation, string[]> = {
  onshore: ['Onshore', 'On'],
  offshore: ['Offshore', 'Off'],
  'cross-shore': ['Cross-shore', 'Cross'],
};

export interface ShoreSegment {
  relation: ShoreRelation;
  left: number;
  width: number;
  label: string | null;
}

/** Lays out one segment for each run of hours with the same shore relation. */
export function listShoreSegments(
  points: readonly ForecastPoint[],
  facingDeg: number | null,
  frame: Frame,
): ShoreSegment[] {
  const hours = points.flatMap((point) => {
    const relation = getShoreRelation(point, facingDeg);
    return relation ? { relation, timeMs: Date.parse(point.time) } : [];
  });
  const runs = splitIntoRuns(
    hours,
    (previous, next) =>
      previous.relation === next.relation &&
      next.timeMs - previous.timeMs === HOUR_MS,
  );
  const getEdgeX = (timeMs: number, inset: number): number =>
    clamp(frame.getX(timeMs) + inset, 0, frame.width);

  return runs
    .map(({ first, last }) => {
      const { relation } = first;
      const left = getEdgeX(first.timeMs - HOUR_MS / 2, SEGMENT_GAP / 2);
      const width =
        getEdgeX(last.timeMs + HOUR_MS / 2, -SEGMENT_GAP / 2) - left;
      const label = LABELS[relation].find(
        (text) => estimateTextWidth(text, frame) + MIN_LABEL_PADDING <= width,
      );
      return { relation, left, width, label: label ?? null };
    })
    .filter(({ width }) => width > 0);
}
