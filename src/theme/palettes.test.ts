import { darkPalette, lightPalette } from './palettes';

const TEXT_ON_FILL = [
  ['textPrimary', 'backgroundBottom'],
  ['textSecondary', 'backgroundBottom'],
  ['textSecondary', 'neutralFill'],
  ['textSecondary', 'track'],
  ['primary', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['patrolled', 'patrolledFill'],
  ['notice', 'noticeFill'],
  ['danger', 'dangerFill'],
  ['hazardLow', 'surface'],
  ['hazardModerate', 'surface'],
  ['hazardHigh', 'surface'],
  ['hazardExtreme', 'surface'],
];

/** WCAG 2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_ON_FILL)(
    '%s on %s has a contrast of 4.5 or more',
    (text, fill) => {
      expect(getContrast(palette[text], palette[fill])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
