import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColor, type Color } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  /** An icon's name, or a drawing. */
  icon: IconName | JSX.Element;
  size?: number;
  color?: Color;
  fill?: Color;
}

export function IconDisc({
  icon,
  size = 44,
  color = 'primary',
  fill = 'primaryTint',
}: Props): JSX.Element {
  const backgroundColor = useColor(fill);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {typeof icon === 'string' ? (
        <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
      ) : (
        icon
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
