import { useWindowDimensions } from 'react-native';

const BREAKPOINTS = {
  /** Below this, text cannot share a row with much else. */
  compact: 300,
  /** Below this, a card has no room for four columns. */
  regular: 385,
};

/** Large text counts as a narrower window. */
export function useIsNarrowerThan(
  breakpoint: keyof typeof BREAKPOINTS,
): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < BREAKPOINTS[breakpoint];
}
