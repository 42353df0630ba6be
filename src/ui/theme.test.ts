import { createTheme } from './theme';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['background', 'surface', 'primaryTint', 'dangerTint', 'warningTint', 'successTint'].flatMap(
    (background) => [
      ['text', background],
      ['textMuted', background],
    ],
  ),
  ...['primary', 'danger', 'warning', 'success'].flatMap((tone) => [
    [tone, `${tone}Tint`],
    [tone, 'background'],
    ['onSolid', tone],
  ]),
  ['onHeader', 'headerControl'],
  ['onHeaderMuted', 'header'],
  ['accent', 'header'],
  ['onFill', 'primaryFill'],
  ['onFill', 'dangerFill'],
  ['onAccentFill', 'accentFill'],
];

describe.each([
  ['day', false],
  ['night', true],
])('%s theme', (_name, isNight) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const { colors } = createTheme(isNight, 1);

    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test('no night color has a green or blue component', () => {
  const { colors } = createTheme(true, 1);

  expect(Object.entries(colors).filter(([, color]) => color.slice(3, 7) !== '0000')).toEqual([]);
});
