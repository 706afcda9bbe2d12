import type { ReactNode } from 'react';

export interface SwipeRowProps {
  children: ReactNode;
  /** Drawn behind the row while it is dragged. */
  action: ReactNode;
  onSwipe(): void;
}
