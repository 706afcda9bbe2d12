import type { ReactNode } from 'react';

export interface SwipeRowProps {
  children: ReactNode;
  /** Drawn behind the row while it is dragged. */
  action: ReactNode;
  /** A row that is still mounted when this resolves slides back. */
  onSwipe(): Promise<void>;
}
