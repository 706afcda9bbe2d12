export { MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { brandColors, type ColorRole } from './palettes';
export { typography, type TextVariant } from './typography';
export { useColor, useTheme, type Color } from './useTheme';
