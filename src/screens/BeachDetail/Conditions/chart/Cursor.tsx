import type { IObservableValue } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { formatTime } from '../../../../domain/timeLabels';
import { radius, spacing, useTheme } from '../../../../theme';
import { buildInterruptedLinePath, type Box } from './annotations';
import { Dot } from './Dot';
import { clamp, type Frame } from './frame';

const LINE_WIDTH = 2;

/** The time under the finger, which every chart follows. */
export type CursorTime = IObservableValue<number | null>;

/** A chart's values at one time. */
export interface Readout {
  timeMs: number;
  title: string;
  detail: string;
  /** Where the chart's line or bar is at `timeMs`. */
  y: number | null;
}

interface Props {
  frame: Frame;
  cursorTime: CursorTime;
  height: number;
  labelBoxes: readonly Box[];
  getReadout(timeMs: number): Readout | null;
}

/** Fills the plot. The readout stands above it, clear of the finger. */
export const Cursor = observer(function Cursor({
  frame,
  cursorTime,
  height,
  labelBoxes,
  getReadout,
}: Props) {
  const { colors } = useTheme();
  const timeMs = cursorTime.get();
  if (timeMs === null) {
    return null;
  }
  const readout = getReadout(timeMs);
  const x = clamp(frame.getX(readout?.timeMs ?? timeMs), 0, frame.width);
  const left = x - LINE_WIDTH / 2;

  return (
    <View style={styles.cursor}>
      {/* Android rasterises a whole Svg on each change, so this one is narrow. */}
      <Svg
        width={LINE_WIDTH}
        height={height}
        viewBox={`${left} 0 ${LINE_WIDTH} ${height}`}
        style={{ marginLeft: left }}
      >
        <Path
          d={buildInterruptedLinePath(x, height, labelBoxes)}
          stroke={colors.textPrimary}
          strokeWidth={LINE_WIDTH}
        />
      </Svg>
      {readout && readout.y !== null && (
        <Dot
          x={x}
          y={readout.y}
          size={13}
          fill="textPrimary"
          outline="surface"
        />
      )}
      <View style={styles.track}>
        <View style={{ flex: x }} />
        <View
          testID="chart-readout"
          style={[styles.readout, { backgroundColor: colors.textPrimary }]}
        >
          <Text variant="captionStrong" color="surface">
            {readout
              ? `${formatTime(frame.day.zone, readout.timeMs, 'short')} · ${readout.title}`
              : 'No data for this time'}
          </Text>
          {readout && readout.detail !== '' && (
            <Text variant="label" color="surface">
              {readout.detail}
            </Text>
          )}
        </View>
        <View style={{ flex: frame.width - x }} />
      </View>
    </View>
  );
});

/** Makes room for the readout, without a change of layout. */
export const HiddenUnderCursor = observer(function HiddenUnderCursor({
  cursorTime,
  children,
}: PropsWithChildren<Pick<Props, 'cursorTime'>>) {
  return (
    <View style={cursorTime.get() !== null && styles.hidden}>{children}</View>
  );
});

const styles = StyleSheet.create({
  cursor: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  track: {
    position: 'absolute',
    bottom: '100%',
    left: -spacing.sm,
    right: -spacing.sm,
    flexDirection: 'row',
  },
  readout: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
