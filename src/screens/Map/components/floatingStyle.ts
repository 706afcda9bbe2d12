import type { ViewStyle } from 'react-native';

/** Lifts a control off the map, in both palettes. */
export const floatingStyle: ViewStyle = {
  boxShadow: '0 2px 10px rgba(4, 18, 24, 0.24)',
};
