import { View } from 'react-native';
import type { SwipeRowProps } from '../../src/services/components/SwipeRowProps';

/** Tests call `fireEvent(row, 'swipe')`, which finds the `onSwipe` prop. */
export function SwipeRow({ renderRow }: SwipeRowProps) {
  return <View>{renderRow(false)}</View>;
}
