import type { ViewStyle } from 'react-native';

/** Separates a control from the map: the shadow in light, the ring in dark. */
export const floatingStyle: ViewStyle = {
  boxShadow:
    '0 0 0 1px rgba(150, 180, 190, 0.3), 0 2px 10px rgba(4, 18, 24, 0.24)',
};
