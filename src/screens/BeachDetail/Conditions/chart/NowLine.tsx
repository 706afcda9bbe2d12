import type { JSX } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../../theme';
import { buildInterruptedLinePath, type Box } from './annotations';

const PAST_OVERLAY_OPACITY = 0.45;

interface Props {
  x: number;
  height: number;
  labelBoxes: readonly Box[];
}

/** Marks the present, and fades the past hours that the sentence leaves out. */
export function NowLine({ x, height, labelBoxes }: Props): JSX.Element {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        width={x}
        height={height}
        fill={colors.surface}
        opacity={PAST_OVERLAY_OPACITY}
      />
      <Path
        d={buildInterruptedLinePath(x, height, labelBoxes)}
        stroke={colors.textPrimary}
        strokeDasharray="3 3"
      />
    </>
  );
}
