import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 300;

/** Whether text is too large for the screen to share a row with much else. */
export function useIsTextCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
