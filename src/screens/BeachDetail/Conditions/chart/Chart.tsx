import { runInAction } from 'mobx';
import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { isToday } from '../../../../domain/conditions/day';
import { bindUnits, joinParts } from '../../../../domain/conditions/wording';
import { MINUTE_MS } from '../../../../domain/durations';
import { formatTime } from '../../../../domain/timeLabels';
import { useNativeComponents } from '../../../../hooks/useNativeComponents';
import { brandColors, spacing } from '../../../../theme';
import { AnnotationLayer } from './AnnotationLayer';
import { placeAnnotations, type Annotation } from './annotations';
import {
  Cursor,
  HiddenUnderCursor,
  type CursorTime,
  type Readout,
} from './Cursor';
import { Dot } from './Dot';
import type { Frame } from './frame';
import { NightShade } from './NightShade';
import { NowLine } from './NowLine';
import type { Vertex } from './paths';

const CURSOR_STEP_MS = 10 * MINUTE_MS;
const AXIS_GAP = 5;

/** What every chart of the selected day receives. */
export interface Timeline {
  frame: Frame;
  cursorTime: CursorTime;
}

interface Props extends PropsWithChildren, Timeline {
  /** Starts the screen-reader label, such as "Tide chart". */
  name: string;
  sentence: string;
  height: number;
  /** In order of priority: a later one gives way to an earlier one. */
  annotations: readonly Annotation[];
  /** Points of note on the curve. */
  markers?: readonly Vertex[];
  /** The position of the dot on the line that marks the present. */
  nowY?: number | null;
  getReadout(timeMs: number): Readout | null;
}

/** Reads out the values at each tick of the time axis. */
function describeTicks(
  frame: Frame,
  getReadout: Props['getReadout'],
): string[] {
  return frame.ticks
    .flatMap(({ timeMs }) => getReadout(timeMs) ?? [])
    .map(({ timeMs, title, detail }) => {
      const time = formatTime(frame.day.zone, timeMs, 'short');
      return `${time}: ${joinParts([title, detail], ', ')}`;
    });
}

/** A sentence over a plot of one day. `children` are the plot's SVG shapes. */
export function Chart({
  frame,
  cursorTime,
  name,
  sentence,
  height,
  annotations,
  markers = [],
  nowY = null,
  getReadout,
  children,
}: Props): JSX.Element {
  const { ScrubArea } = useNativeComponents();
  const { day, lineHeight } = frame;
  const nowX = frame.getX(day.nowMs);
  const plotAnnotations = placeAnnotations(annotations, frame);
  const axisAnnotations = placeAnnotations(
    [
      ...frame.ticks.map(({ timeMs, label }) => ({
        x: frame.getX(timeMs),
        top: height + AXIS_GAP,
        subtitle: label,
      })),
      ...(isToday(day)
        ? [{ x: nowX, top: -lineHeight - 2, title: 'Now' }]
        : []),
    ],
    frame,
  );

  const moveCursor = (x: number | null): void => {
    const timeMs =
      x === null
        ? null
        : Math.round(frame.getTimeMs(x) / CURSOR_STEP_MS) * CURSOR_STEP_MS;
    runInAction(() => cursorTime.set(timeMs));
  };

  return (
    <View>
      <HiddenUnderCursor cursorTime={cursorTime}>
        <Text>{bindUnits(sentence)}</Text>
      </HiddenUnderCursor>
      <View
        style={{
          paddingTop: isToday(day) ? lineHeight + spacing.sm : spacing.lg,
          paddingBottom: lineHeight + AXIS_GAP,
        }}
      >
        <ScrubArea onScrub={moveCursor}>
          <View
            accessible
            role="img"
            aria-label={[name, ...describeTicks(frame, getReadout)].join('. ')}
          >
            <View style={styles.plot}>
              <Svg width={frame.width} height={height}>
                <NightShade frame={frame} />
                {children}
                {isToday(day) && (
                  <NowLine
                    x={nowX}
                    height={height}
                    labelBoxes={plotAnnotations}
                  />
                )}
              </Svg>
            </View>
            {markers.map((marker) => (
              <Dot
                key={marker.x}
                {...marker}
                size={10}
                fill="surface"
                outline="primary"
              />
            ))}
            {isToday(day) && nowY !== null && (
              <Dot
                x={nowX}
                y={nowY}
                size={13}
                fill={brandColors.flagYellow}
                outline={brandColors.onYellow}
              />
            )}
            <AnnotationLayer
              frame={frame}
              annotations={[...plotAnnotations, ...axisAnnotations]}
            />
            <Cursor
              frame={frame}
              cursorTime={cursorTime}
              height={height}
              labelBoxes={plotAnnotations}
              getReadout={getReadout}
            />
          </View>
        </ScrubArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderRadius: spacing.sm, overflow: 'hidden' },
});
