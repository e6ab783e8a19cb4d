import { darkTheme, lightTheme, toneColors } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const textPairs = [
  ...Object.values(toneColors).map((tone) => [
    tone.foreground,
    tone.background,
  ]),
  ...['background', 'surface', 'surfaceRaised', 'primarySurface'].flatMap(
    (background) =>
      ['text', 'textSecondary', 'primaryText', 'danger'].map((foreground) => [
        foreground,
        background,
      ]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryMuted', 'primary'],
  ['background', 'danger'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors }) => {
  it.each(textPairs)('keeps %s readable on %s', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
