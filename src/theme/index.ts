export { MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export { brandColors, type ColorRole, type Palette } from './palettes';
export { HEADING_FONT, typography, type TextVariant } from './typography';
export { useTheme, type Theme } from './useTheme';
