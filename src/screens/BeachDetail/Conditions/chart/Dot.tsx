import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColor, type Color } from '../../../../theme';
import type { Vertex } from './paths';

interface Props extends Vertex {
  size: number;
  fill: Color;
  outline: Color;
}

/** Lies over the plot, so that the plot's edges do not clip it. */
export function Dot({ x, y, size, fill, outline }: Props): JSX.Element {
  const style = {
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    backgroundColor: useColor(fill),
    borderColor: useColor(outline),
  };
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
