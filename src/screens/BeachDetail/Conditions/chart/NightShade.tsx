import type { JSX } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../../../theme';
import type { Frame } from './frame';

export function NightShade({ frame }: { frame: Frame }): JSX.Element | null {
  const { colors, isDark } = useTheme();
  if (frame.daylight === null) {
    return null;
  }
  const sunsetX = frame.getX(frame.daylight.endMs);
  const shade = isDark
    ? { fill: colors.backgroundBottom, opacity: 0.55 }
    : { fill: colors.textPrimary, opacity: 0.08 };
  return (
    <>
      <Rect
        width={frame.getX(frame.daylight.startMs)}
        height="100%"
        {...shade}
      />
      <Rect
        x={sunsetX}
        width={frame.width - sunsetX}
        height="100%"
        {...shade}
      />
    </>
  );
}
