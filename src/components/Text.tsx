import type { JSX } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useColor, type Color, type TextVariant } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: Props): JSX.Element {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], { color: useColor(color) }, style]}
    />
  );
}
