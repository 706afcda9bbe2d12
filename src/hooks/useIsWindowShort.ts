import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on small phones, where decoration would push content out of view. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
