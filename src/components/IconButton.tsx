import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { brandColors, MIN_TOUCH_SIZE, radius, type Color } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: Color;
}

export function IconButton({
  icon,
  color = 'primary',
  style,
  ...props
}: Props): JSX.Element {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

/** An `IconButton` that reads on the header's gradient and on a picture. */
export function HeaderButton(props: Omit<Props, 'style'>): JSX.Element {
  return (
    <IconButton color={brandColors.onHeader} {...props} style={styles.header} />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { backgroundColor: 'rgba(7, 32, 42, 0.55)' },
});
