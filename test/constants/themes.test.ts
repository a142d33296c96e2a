import { THEMES } from '../../src/constants/themes';
import type { ColorToken } from '../../src/types/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = [
  'primary',
  'secondary',
  'success',
  'warning',
  'danger',
  'seriesZ',
  'seriesH',
] as const;

type ColorPair = [foreground: ColorToken, background: ColorToken];

const TEXT_COLOR_PAIRS: ColorPair[] = [
  ...(['text', 'trueNorth', ...TONES] as const).flatMap((token): ColorPair[] => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ...TONES.flatMap((tone): ColorPair[] => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['secondary', 'track'],
  ['onPrimaryFill', 'primaryFill'],
  ['onDanger', 'danger'],
];

function parseChannels(hexColor: string) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function computeLuminance(hexColor: string) {
  const [red, green, blue] = parseChannels(hexColor).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.values(THEMES))('$name has 4.5:1 contrast for every text color', ({ colors }) => {
  const lowContrastPairs = TEXT_COLOR_PAIRS.filter(
    ([foreground, background]) =>
      computeContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(lowContrastPairs).toEqual([]);
});

it('night uses only black and shades of red', () => {
  const otherColors = Object.values(THEMES.night.colors).filter((color) => {
    const [red, green, blue] = parseChannels(color);
    return green > red / 2 || blue > red / 2;
  });

  expect(otherColors).toEqual([]);
});
