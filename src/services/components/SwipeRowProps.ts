import type { ReactNode } from 'react';

export interface SwipeRowProps {
  /** A row ignores presses while `isMoving`, or a drag could end in one. */
  renderRow(isMoving: boolean): ReactNode;
  /** Drawn behind the row while it is dragged. */
  action: ReactNode;
  /** A row that is still mounted when this resolves slides back. */
  onSwipe(): Promise<void>;
}
