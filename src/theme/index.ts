export { MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { brandColors, type ColorRole, type Palette } from './palettes';
export { HEADING_FONT, typography, type TextVariant } from './typography';
export { useColor, useTheme, type Color, type Theme } from './useTheme';
