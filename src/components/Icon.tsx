import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, JSX } from 'react';
import { useColor, type Color } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decorative: the text or control around it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
}: Props): JSX.Element {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={useColor(color)}
      aria-hidden
    />
  );
}
