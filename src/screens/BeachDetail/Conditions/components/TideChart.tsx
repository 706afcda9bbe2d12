import type { JSX } from 'react';
import type { TideBlock, TideEvent } from '../../../../api/generated';
import { Text } from '../../../../components/Text';
import { interpolateValue } from '../../../../domain/conditions/series';
import {
  describeTide,
  describeTideSource,
  formatTideHeight,
  getCurveStepMs,
  getTideDirection,
  listCurveSamples,
  listTideEvents,
} from '../../../../domain/conditions/tide';
import { formatClockTime } from '../../../../domain/timeLabels';
import type { Annotation } from '../chart/annotations';
import { Chart, type Timeline } from '../chart/Chart';
import type { Readout } from '../chart/Cursor';
import { Curve } from '../chart/Curve';
import { createScale } from '../chart/frame';
import { MissingDay } from './BlockCard';

const CURVE_HEIGHT = 84;
const LABEL_GAP = 8;
/** Keeps a small tide from filling the chart. */
const MIN_SCALE_RANGE_M = 0.9;

interface Props extends Timeline {
  tide: TideBlock;
}

export function TideChart({ tide, ...timeline }: Props): JSX.Element {
  const { frame } = timeline;
  const { day } = frame;
  const sentence = describeTide(tide, day);
  if (sentence === null) {
    return <MissingDay />;
  }

  const stepMs = getCurveStepMs(tide.curve);
  const weekSamples = listCurveSamples(tide.curve);
  const samples = weekSamples.filter(
    ({ timeMs }) =>
      timeMs > day.startMs - stepMs && timeMs < day.endMs + stepMs,
  );
  const events = listTideEvents(tide, day);
  const labelHeight = 2 * frame.lineHeight + LABEL_GAP;
  const margin = labelHeight + LABEL_GAP;
  const height = CURVE_HEIGHT + 2 * margin;
  // One scale for the week shows the range grow and shrink from day to day.
  const getY = createScale(
    weekSamples.map(({ value }) => value),
    height - margin,
    margin,
    MIN_SCALE_RANGE_M,
  );

  const getReadout = (timeMs: number): Readout | null => {
    const heightM = interpolateValue(samples, timeMs, stepMs);
    return heightM === null
      ? null
      : {
          timeMs,
          title: formatTideHeight(heightM),
          detail: getTideDirection(tide, timeMs) ?? '',
          y: getY(heightM),
        };
  };

  const annotateEvent = ({ time, kind, heightM }: TideEvent): Annotation => ({
    x: frame.getX(Date.parse(time)),
    top: getY(heightM) + (kind === 'high' ? -labelHeight : LABEL_GAP),
    title: formatClockTime(day.zone, Date.parse(time)),
    subtitle: formatTideHeight(heightM),
  });

  return (
    <>
      <Chart
        {...timeline}
        name="Tide chart"
        sentence={sentence}
        height={height}
        annotations={events.map(annotateEvent)}
        markers={events.map(({ time, heightM }) => ({
          x: frame.getX(Date.parse(time)),
          y: getY(heightM),
        }))}
        nowY={getReadout(day.nowMs)?.y}
        getReadout={getReadout}
      >
        <Curve
          frame={frame}
          shape={{ samples, stepMs, getY, bottomY: height }}
          fill="chart"
        />
      </Chart>
      <Text variant="label" color="textSecondary">
        {describeTideSource(tide.source)}
      </Text>
    </>
  );
}
