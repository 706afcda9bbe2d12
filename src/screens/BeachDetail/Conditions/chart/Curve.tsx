import { useId, type JSX } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColor, type Color } from '../../../../theme';
import type { Frame } from './frame';
import { buildCurvePaths, type CurveShape } from './paths';

interface Props {
  frame: Frame;
  shape: CurveShape;
  color?: Color;
  /** Without a fill, the curve is a secondary, dashed line. */
  fill?: Color;
}

export function Curve({
  frame,
  shape,
  color = 'primary',
  fill,
}: Props): JSX.Element {
  const gradientId = useId();
  const stroke = useColor(color);
  const fillColor = useColor(fill ?? color);
  const { line, area } = buildCurvePaths(shape, frame);

  return (
    <>
      {fill && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={fillColor} stopOpacity={0.4} />
              <Stop offset="1" stopColor={fillColor} stopOpacity={0.08} />
            </LinearGradient>
          </Defs>
          <Path d={area} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={line}
        fill="none"
        stroke={stroke}
        strokeWidth={fill ? 2.5 : 1.5}
        strokeDasharray={fill ? undefined : '1 4'}
        strokeLinecap="round"
      />
    </>
  );
}
