import { getPastelForId } from './colors';
import { darkTheme, lightTheme } from './themes';

function computeLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast([first, second]: string[]) {
  const luminances = [computeLuminance(first!), computeLuminance(second!)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, pastels, tones }) => {
  const backgrounds = [
    colors.background,
    colors.surface,
    colors.surfaceVariant,
    ...Object.values(pastels).map(({ tint }) => tint),
  ];

  test('text has a contrast of at least 4.5', () => {
    const pairs = [
      ...[colors.onSurface, colors.onSurfaceVariant, colors.primary, colors.error].flatMap((text) =>
        backgrounds.map((background) => [text, background]),
      ),
      ...Object.values({ ...pastels, ...tones }).map(({ ink, tint }) => [ink, tint]),
      [colors.onAccent, colors.accent],
      [colors.onPrimary, colors.primary],
      [colors.onError, colors.error],
      [colors.onSurfaceVariant, colors.surfaceDisabled],
      [colors.inverseOnSurface, colors.inverseSurface],
      [colors.inversePrimary, colors.inverseSurface],
    ];

    expect(pairs.filter((pair) => !(computeContrast(pair) >= 4.5))).toEqual([]);
  });

  test('control outlines have a contrast of at least 3', () => {
    const pairs = backgrounds.map((background) => [colors.outline, background]);

    expect(pairs.filter((pair) => !(computeContrast(pair) >= 3))).toEqual([]);
  });
});

test('different ids get different pastels', () => {
  expect(new Set(['a', 'b', 'c', 'd', 'e'].map(getPastelForId)).size).toBe(5);
});
