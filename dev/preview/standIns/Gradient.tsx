import type { JSX } from 'react';
import type { GradientProps } from '../../../src/services/components/GradientProps';

const FILL_PARENT = {
  position: 'absolute',
  inset: 0,
  zIndex: -1,
  pointerEvents: 'none',
} as const;

export function Gradient({ colors, direction }: GradientProps): JSX.Element {
  const side = direction === 'diagonal' ? 'to bottom right' : 'to bottom';
  const background = `linear-gradient(${side}, ${colors.join()})`;
  return <div style={{ ...FILL_PARENT, background }} />;
}
