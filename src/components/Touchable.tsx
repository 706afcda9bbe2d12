import type { JSX, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it dims and shrinks a little while pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): JSX.Element {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
