import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../services/components/GradientProps';

const START = { x: 0, y: 0 };
const ENDS = { vertical: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };

/** Has no children: the New Architecture's interop layer misplaces them. */
export function Gradient({ colors, direction = 'vertical' }: GradientProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      start={START}
      end={ENDS[direction]}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
