import { darkColors, lightColors, type ColorName } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Each ground, with the colours of the text that is drawn on it. */
const TEXT_COLORS_BY_GROUND: Partial<Record<ColorName, ColorName[]>> = {
  background: ['text', 'textSecondary', 'textMuted', 'primary', 'error', 'warning', 'success'],
  card: ['text', 'textSecondary', 'textMuted', 'primary', 'error', 'warning', 'success'],
  chip: ['text', 'textSecondary', 'primary'],
  thumb: ['primary'],
  border: ['textSecondary'],
  primary: ['onPrimary'],
  error: ['onError'],
  errorTint: ['error'],
  warningTint: ['warning', 'textSecondary'],
  highlight: ['text'],
  text: ['background'],
};

const TEXT_PAIRS = Object.entries(TEXT_COLORS_BY_GROUND).flatMap(([ground, textColors]) =>
  textColors.map((textColor) => [textColor, ground as ColorName] as const),
);

/** As defined by WCAG 2.2, for a colour written as #RRGGBB. */
function getRelativeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures black on white as 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('WCAG AA in the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('holds for %s on %s', (textColor, ground) => {
    expect(getContrastRatio(colors[textColor], colors[ground])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'card'] as const)('holds for an input border on %s', (ground) => {
    expect(getContrastRatio(colors.inputBorder, colors[ground])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
