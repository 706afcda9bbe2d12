import {
  splitIntoRuns,
  type Run,
  type Sample,
} from '../../../../domain/conditions/series';
import type { Frame, Scale } from './frame';

export interface Vertex {
  x: number;
  y: number;
}

/** Joins the vertices with a Catmull-Rom spline, which passes through each. */
function buildSplinePath({ first, items: vertices }: Run<Vertex>): string {
  // The first segment has no length: round caps draw a lone vertex as a dot.
  const segments = vertices.map((end, index) => {
    const start = vertices[index - 1];
    if (!start) {
      return 'h0';
    }
    const before = vertices[index - 2] ?? start;
    const after = vertices[index + 1] ?? end;
    return [
      `C${start.x + (end.x - before.x) / 6} ${start.y + (end.y - before.y) / 6}`,
      `${end.x - (after.x - start.x) / 6} ${end.y - (after.y - start.y) / 6}`,
      `${end.x} ${end.y}`,
    ].join(' ');
  });
  return [`M${first.x} ${first.y}`, ...segments].join(' ');
}

export interface CurveShape {
  samples: readonly Sample[];
  /** Samples further apart than this are not joined. */
  stepMs: number;
  getY: Scale;
  bottomY: number;
}

export function buildCurvePaths(
  { samples, stepMs, getY, bottomY }: CurveShape,
  frame: Frame,
): { line: string; area: string } {
  const runs = splitIntoRuns(
    samples.map(({ timeMs, value }) => ({
      timeMs,
      x: frame.getX(timeMs),
      y: getY(value),
    })),
    (previous, next) => next.timeMs - previous.timeMs <= stepMs,
  );
  return {
    line: runs.map(buildSplinePath).join(' '),
    area: runs
      .map((run) => `${buildSplinePath(run)} V${bottomY} H${run.first.x} Z`)
      .join(' '),
  };
}
