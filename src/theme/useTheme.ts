import { useColorScheme, type ViewStyle } from 'react-native';
import {
  darkPalette,
  lightPalette,
  type ColorRole,
  type Palette,
} from './palettes';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  cardShadow: ViewStyle;
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightPalette,
  cardShadow: { boxShadow: '0 2px 8px rgba(92, 68, 20, 0.09)' },
};

const darkTheme: Theme = { isDark: true, colors: darkPalette, cardShadow: {} };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** A role in the current palette, or a fixed colour such as a brand colour. */
export type Color = ColorRole | `#${string}`;

export function useColor(color: Color): string {
  const { colors } = useTheme();
  return color.startsWith('#') ? color : colors[color as ColorRole];
}
