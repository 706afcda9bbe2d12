import type { JSX } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { brandColors, useTheme } from '../theme';

/** The red and yellow flag as an icon. */
export function PatrolFlagIcon({ size = 15 }: { size?: number }): JSX.Element {
  const poleColor = useTheme().colors.textSecondary;
  return (
    <Svg width={size} height={size} viewBox="0 0 16 16" aria-hidden>
      <Rect x={2} y={2} width={13} height={4.5} fill={brandColors.flagRed} />
      <Rect
        x={2}
        y={6.5}
        width={13}
        height={4.5}
        fill={brandColors.flagYellow}
      />
      <Rect x={1} y={1} width={1.5} height={15} rx={0.7} fill={poleColor} />
    </Svg>
  );
}

interface FlyingFlagProps {
  /** The foot of the pole, in the parent `Svg`'s units. */
  x: number;
  y: number;
  /** At 1 the pole is 60 units tall. */
  scale?: number;
  poleColor?: string;
}

/** A flag on its pole, to draw inside an `Svg`. */
export function FlyingFlag({
  x,
  y,
  scale = 1,
  poleColor = '#FFFFFF',
}: FlyingFlagProps): JSX.Element {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cx={4} rx={9} ry={2} fill="#000000" opacity={0.14} />
      <Path
        d="M0-58q8-4 16 0t16 0v23q-8 4-16 0t-16 0z"
        fill={brandColors.flagYellow}
      />
      <Path
        d="M0-58q8-4 16 0t16 0v11.5q-8 4-16 0t-16 0z"
        fill={brandColors.flagRed}
      />
      <Rect
        x={-1.1}
        y={-60}
        width={2.2}
        height={60}
        rx={1.1}
        fill={poleColor}
      />
    </G>
  );
}
