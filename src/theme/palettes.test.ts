import { DARK_THEME, INVERSE_THEME, LIGHT_THEME } from './palettes';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'placeholder',
  'link',
  'success',
  'error',
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones, tints }) => {
  describe.each(['surface', 'background', 'accentTint'])(
    'on %s',
    background => {
      it.each(TEXT_COLORS)('gives %s a contrast of at least 4.5', color => {
        expect(
          getContrastRatio(colors[color], colors[background]),
        ).toBeGreaterThanOrEqual(4.5);
      });
    },
  );

  it.each(TEXT_COLORS)('gives inverse %s a contrast of at least 4.5', color => {
    expect(
      getContrastRatio(INVERSE_THEME.colors[color], colors.inverseSurface),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries({ ...tones, ...tints }))(
    'gives the %s pair a contrast of at least 4.5',
    (_pairName, { foreground, background }) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  it('gives a primary button label a contrast of at least 4.5', () => {
    expect(
      getContrastRatio(colors.onAccent, colors.accent),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('gives an input border a contrast of at least 3', () => {
    expect(
      getContrastRatio(colors.inputBorder, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
