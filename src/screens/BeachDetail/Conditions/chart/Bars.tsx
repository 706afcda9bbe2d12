import type { JSX } from 'react';
import { Rect } from 'react-native-svg';
import type { Sample } from '../../../../domain/conditions/series';
import { HOUR_MS } from '../../../../domain/durations';
import { useTheme, type ColorRole } from '../../../../theme';
import type { Frame, Scale } from './frame';

const BAR_WIDTH_RATIO = 0.74;
const MIN_BAR_HEIGHT = 2;

interface Props {
  frame: Frame;
  samples: readonly Sample[];
  getY: Scale;
  getColor(sample: Sample): ColorRole;
  opacity?: number;
}

/** One bar an hour, centred on its sample's time and standing on zero. */
export function Bars({
  frame,
  samples,
  getY,
  getColor,
  opacity = 1,
}: Props): JSX.Element[] {
  const { colors } = useTheme();
  const width = frame.getX(frame.day.startMs + HOUR_MS) * BAR_WIDTH_RATIO;

  return samples.map((sample) => {
    const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(sample.value));
    return (
      <Rect
        key={sample.timeMs}
        x={frame.getX(sample.timeMs) - width / 2}
        y={getY(0) - height}
        width={width}
        height={height}
        rx={3}
        fill={colors[getColor(sample)]}
        opacity={opacity}
      />
    );
  });
}
