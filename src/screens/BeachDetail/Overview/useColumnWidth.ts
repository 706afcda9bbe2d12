import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Column {
  minWidth: number;
  onCellLayout(event: LayoutChangeEvent): void;
}

/** Tracks the widest of a column's cells, which lie in separate flex rows. */
export function useColumnWidth(): Column {
  const [minWidth, setMinWidth] = useState(0);
  return {
    minWidth,
    onCellLayout: ({ nativeEvent: { layout } }) =>
      // Rounding down keeps pixel snapping from widening the column repeatedly.
      setMinWidth((width) => Math.max(width, Math.floor(layout.width))),
  };
}
