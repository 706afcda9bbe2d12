import type { JSX } from 'react';
import type { ForecastPoint } from '../../../../api/generated';
import {
  extendToNextPoint,
  findNearestPoint,
  interpolateValue,
  listPointsDuring,
  listSamples,
} from '../../../../domain/conditions/series';
import {
  describeWeather,
  formatRainChance,
  formatUvIndex,
  getRainChancePercent,
  getSymbol,
  getSymbolName,
  MIN_NOTABLE_RAIN_CHANCE_PERCENT,
} from '../../../../domain/conditions/weather';
import {
  formatTemperature,
  joinParts,
} from '../../../../domain/conditions/wording';
import { HOUR_MS } from '../../../../domain/durations';
import {
  getTickRowBottom,
  listTickPoints,
  TICK_ROW_TOP,
} from '../chart/annotations';
import { Bars } from '../chart/Bars';
import { Chart, type Timeline } from '../chart/Chart';
import type { Readout } from '../chart/Cursor';
import { Curve } from '../chart/Curve';
import { createScale } from '../chart/frame';
import { Legend } from '../chart/Legend';
import { getHourIcon } from '../weatherIcons';
import { MissingDay } from './BlockCard';

const CURVE_HEIGHT = 48;
const RAIN_HEIGHT = 34;
const SECTION_GAP = 10;
const MIN_DRAWN_RAIN_CHANCE_PERCENT = 10;
/** Keeps a mild day from looking changeable. */
const MIN_SCALE_RANGE_C = 8;

function formatNotableRainChance(point: ForecastPoint): string | null {
  const chancePercent = getRainChancePercent(point) ?? 0;
  return chancePercent >= MIN_NOTABLE_RAIN_CHANCE_PERCENT
    ? `${chancePercent}%`
    : null;
}

interface Props extends Timeline {
  points: readonly ForecastPoint[];
}

export function WeatherChart({ points, ...timeline }: Props): JSX.Element {
  const { frame } = timeline;
  const sentence = describeWeather(points, frame.day);
  if (sentence === null) {
    return <MissingDay />;
  }

  const dayPoints = listPointsDuring(points, extendToNextPoint(frame.day));
  const temperatures = listSamples(dayPoints, ({ airTempC }) => airTempC);
  const rainChances = listSamples(dayPoints, getRainChancePercent).filter(
    ({ value }) => value >= MIN_DRAWN_RAIN_CHANCE_PERCENT,
  );
  const curveTop = getTickRowBottom(frame) + SECTION_GAP;
  const height = curveTop + CURVE_HEIGHT + SECTION_GAP + RAIN_HEIGHT;
  const getY = createScale(
    temperatures.map(({ value }) => value),
    curveTop + CURVE_HEIGHT,
    curveTop,
    MIN_SCALE_RANGE_C,
  );
  const currentTempC = interpolateValue(temperatures, frame.day.nowMs);

  const getReadout = (timeMs: number): Readout | null => {
    const point = findNearestPoint(dayPoints, timeMs);
    if (!point) {
      return null;
    }
    const { time, airTempC, precipMm } = point;
    return {
      timeMs: Date.parse(time),
      title: joinParts([
        formatTemperature(airTempC),
        getSymbolName(getSymbol(point)),
      ]),
      detail: joinParts([
        formatRainChance(point),
        precipMm !== null && precipMm > 0 && `${precipMm.toFixed(1)} mm`,
        point.isDay !== false && formatUvIndex(point),
      ]),
      y: airTempC === null ? null : getY(airTempC),
    };
  };

  return (
    <>
      <Chart
        {...timeline}
        name="Hourly weather chart"
        sentence={sentence}
        height={height}
        annotations={listTickPoints(dayPoints, frame).map(({ point, x }) => ({
          x,
          top: TICK_ROW_TOP,
          icon: getHourIcon(point),
          title: formatTemperature(point.airTempC),
          subtitle: formatNotableRainChance(point),
        }))}
        nowY={currentTempC === null ? null : getY(currentTempC)}
        getReadout={getReadout}
      >
        <Curve
          frame={frame}
          shape={{
            samples: temperatures,
            stepMs: HOUR_MS,
            getY,
            bottomY: height,
          }}
          color="chartAccent"
          fill="chartAccent"
        />
        <Bars
          frame={frame}
          samples={rainChances}
          getY={createScale([0, 100], height, height - RAIN_HEIGHT)}
          getColor={() => 'chart'}
        />
      </Chart>
      <Legend
        entries={[
          { title: 'Temperature', color: 'chartAccent', shape: 'line' },
          { title: 'Chance of rain', color: 'chart', shape: 'bar' },
        ]}
      />
    </>
  );
}
