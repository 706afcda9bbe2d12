import type { JSX } from 'react';
import { Rect } from 'react-native-svg';
import type { ForecastPoint } from '../../../../api/generated';
import { getCompassAbbreviation } from '../../../../domain/conditions/compass';
import { getRemainder } from '../../../../domain/conditions/day';
import {
  extendToNextPoint,
  findNearestPoint,
  getPeak,
  listPointsDuring,
  listSamples,
  type Sample,
} from '../../../../domain/conditions/series';
import {
  describeWind,
  formatWind,
  getGustKmh,
  getShoreRelation,
  getSpeedKmh,
  type ShoreRelation,
} from '../../../../domain/conditions/wind';
import { capitalize, joinParts } from '../../../../domain/conditions/wording';
import { HOUR_MS } from '../../../../domain/durations';
import { useTheme, type ColorRole } from '../../../../theme';
import {
  createArrow,
  getTickRowBottom,
  listTickPoints,
  TICK_ROW_TOP,
  type Annotation,
} from '../chart/annotations';
import { Bars } from '../chart/Bars';
import { Chart, type Timeline } from '../chart/Chart';
import type { Readout } from '../chart/Cursor';
import { createScale, type Frame, type Scale } from '../chart/frame';
import { FAINT_OPACITY, Legend } from '../chart/Legend';
import { MissingDay } from './BlockCard';
import { listShoreSegments } from './shoreStrip';

const BARS_HEIGHT = 76;
const STRIP_GAP = 4;
const STRIP_PADDING = 3;
/** Keeps a light wind from filling the chart. */
const MIN_SCALE_KMH = 40;
const MIN_FRESH_WIND_KMH = 30;
const GUST_LABEL_HALF_SPAN_MS = 2 * HOUR_MS;

const STRIP_FILLS: Record<ShoreRelation, ColorRole> = {
  onshore: 'primaryTint',
  offshore: 'noticeFill',
  'cross-shore': 'track',
};

function getBarColor({ value }: Sample): ColorRole {
  return value >= MIN_FRESH_WIND_KMH ? 'chartAccent' : 'chart';
}

/** Labels the strongest gust still to come, above the bars that it spans. */
function annotatePeakGust(
  gusts: readonly Sample[],
  getY: Scale,
  { day, getX, lineHeight }: Frame,
): Annotation[] {
  const { startMs, endMs } = getRemainder(day);
  const remainingGusts = gusts.filter(
    ({ timeMs }) => timeMs + HOUR_MS > startMs && timeMs < endMs,
  );
  if (remainingGusts.length === 0) {
    return [];
  }
  const peak = getPeak(remainingGusts);
  const spannedGusts = gusts.filter(
    ({ timeMs }) => Math.abs(timeMs - peak.timeMs) <= GUST_LABEL_HALF_SPAN_MS,
  );
  const top = getY(getPeak(spannedGusts).value) - lineHeight - 2;
  return [{ x: getX(peak.timeMs), top, title: `Gusts ${peak.value}` }];
}

interface Props extends Timeline {
  points: readonly ForecastPoint[];
  facingDeg: number | null;
}

export function WindChart({
  points,
  facingDeg,
  ...timeline
}: Props): JSX.Element {
  const { colors } = useTheme();
  const { frame } = timeline;
  const sentence = describeWind(points, frame.day, facingDeg);
  if (sentence === null) {
    return <MissingDay />;
  }

  const dayPoints = listPointsDuring(points, extendToNextPoint(frame.day));
  const speeds = listSamples(dayPoints, getSpeedKmh);
  const gusts = listSamples(dayPoints, getGustKmh);
  const segments = listShoreSegments(dayPoints, facingDeg, frame);
  const barsTop = getTickRowBottom(frame) + frame.lineHeight + 6;
  const barsBottom = barsTop + BARS_HEIGHT;
  const stripTop = barsBottom + STRIP_GAP;
  const stripHeight = frame.lineHeight + 2 * STRIP_PADDING;
  const getY = createScale(
    [0, MIN_SCALE_KMH, getPeak([...gusts, ...speeds]).value],
    barsBottom,
    barsTop,
  );

  const getReadout = (timeMs: number): Readout | null => {
    const point = findNearestPoint(dayPoints, timeMs);
    const speedKmh = point ? getSpeedKmh(point) : null;
    if (!point || speedKmh === null) {
      return null;
    }
    const gustKmh = getGustKmh(point);
    const details = [
      getShoreRelation(point, facingDeg),
      gustKmh !== null && `gusts ${gustKmh} km/h`,
    ];
    return {
      timeMs: Date.parse(point.time),
      title: formatWind(point) ?? '',
      detail: capitalize(joinParts(details)),
      y: getY(speedKmh),
    };
  };

  const annotations: Annotation[] = [
    ...listTickPoints(dayPoints, frame).map(({ point, x }) => ({
      x,
      top: TICK_ROW_TOP,
      icon: createArrow(point.windFromDeg),
      title: getSpeedKmh(point)?.toString(),
      subtitle: getCompassAbbreviation(point.windFromDeg),
    })),
    ...segments.map(({ left, width, label }) => ({
      x: left + width / 2,
      top: stripTop + STRIP_PADDING,
      title: label,
    })),
    ...annotatePeakGust(gusts, getY, frame),
  ];

  return (
    <>
      <Chart
        {...timeline}
        name="Wind chart"
        sentence={sentence}
        height={segments.length > 0 ? stripTop + stripHeight : barsBottom}
        annotations={annotations}
        getReadout={getReadout}
      >
        <Bars
          frame={frame}
          samples={gusts}
          getY={getY}
          getColor={() => 'chart'}
          opacity={FAINT_OPACITY}
        />
        <Bars
          frame={frame}
          samples={speeds}
          getY={getY}
          getColor={getBarColor}
        />
        {segments.map(({ relation, left, width }) => (
          <Rect
            key={left}
            x={left}
            y={stripTop}
            width={width}
            height={stripHeight}
            rx={4}
            fill={colors[STRIP_FILLS[relation]]}
          />
        ))}
      </Chart>
      <Legend
        entries={[
          { title: 'Wind, km/h', color: 'chart', shape: 'bar' },
          {
            title: `${MIN_FRESH_WIND_KMH} or more`,
            color: 'chartAccent',
            shape: 'bar',
          },
          { title: 'Gusts', color: 'chart', shape: 'faintBar' },
        ]}
      />
    </>
  );
}
