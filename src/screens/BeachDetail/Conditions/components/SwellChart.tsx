import type { JSX } from 'react';
import type { SwellPoint } from '../../../../api/generated';
import { Text } from '../../../../components/Text';
import {
  extendToNextPoint,
  findNearestPoint,
  interpolateValue,
  listPointsDuring,
  listSamples,
} from '../../../../domain/conditions/series';
import {
  describeSwell,
  formatDirectionAndPeriod,
  formatPeriod,
} from '../../../../domain/conditions/swell';
import { formatMetres, joinParts } from '../../../../domain/conditions/wording';
import { HOUR_MS } from '../../../../domain/durations';
import {
  createArrow,
  getTickRowBottom,
  listTickPoints,
  TICK_ROW_TOP,
} from '../chart/annotations';
import { Chart, type Timeline } from '../chart/Chart';
import type { Readout } from '../chart/Cursor';
import { Curve } from '../chart/Curve';
import { createScale } from '../chart/frame';
import { Legend } from '../chart/Legend';
import { MissingDay } from './BlockCard';

const CURVE_HEIGHT = 72;
/** Keeps a small swell from filling the chart. */
const MIN_SCALE_M = 2;

interface Props extends Timeline {
  points: readonly SwellPoint[];
  isSheltered: boolean | null;
}

export function SwellChart({
  points,
  isSheltered,
  ...timeline
}: Props): JSX.Element {
  const { frame } = timeline;
  const sentence = describeSwell(points, frame.day);
  if (sentence === null) {
    return <MissingDay />;
  }

  const dayPoints = listPointsDuring(points, extendToNextPoint(frame.day));
  const swells = listSamples(dayPoints, ({ heightM }) => heightM);
  const seas = listSamples(dayPoints, ({ waveHeightM }) => waveHeightM);
  const curveTop = getTickRowBottom(frame) + 10;
  const height = curveTop + CURVE_HEIGHT;
  const getY = createScale(
    [0, MIN_SCALE_M, ...[...swells, ...seas].map(({ value }) => value)],
    height,
    curveTop,
  );
  const shape = { stepMs: HOUR_MS, getY, bottomY: height };
  const currentHeightM = interpolateValue(swells, frame.day.nowMs);

  const getReadout = (timeMs: number): Readout | null => {
    const point = findNearestPoint(dayPoints, timeMs);
    if (!point) {
      return null;
    }
    return {
      timeMs: Date.parse(point.time),
      title: formatMetres(point.heightM),
      detail: joinParts([
        formatDirectionAndPeriod(point),
        point.waveHeightM !== null &&
          `${formatMetres(point.waveHeightM)} with wind waves`,
      ]),
      y: getY(point.heightM),
    };
  };

  return (
    <>
      <Chart
        {...timeline}
        name="Offshore swell chart"
        sentence={sentence}
        height={height}
        annotations={listTickPoints(dayPoints, frame).map(({ point, x }) => ({
          x,
          top: TICK_ROW_TOP,
          icon: createArrow(point.fromDeg),
          title: formatMetres(point.heightM),
          subtitle: formatPeriod(point),
        }))}
        nowY={currentHeightM === null ? null : getY(currentHeightM)}
        getReadout={getReadout}
      >
        <Curve frame={frame} shape={{ ...shape, samples: seas }} />
        <Curve
          frame={frame}
          shape={{ ...shape, samples: swells }}
          fill="chart"
        />
      </Chart>
      <Legend
        entries={[
          { title: 'Swell', color: 'primary', shape: 'line' },
          { title: 'With wind waves', color: 'primary', shape: 'dottedLine' },
        ]}
      />
      <Text variant="label" color="textSecondary">
        {isSheltered
          ? 'Heights in open water. This beach is sheltered, so its waves are usually smaller.'
          : 'Heights in open water. Waves at the beach can be bigger or smaller.'}
      </Text>
    </>
  );
}
