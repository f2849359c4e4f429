import type { ViewStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Category } from '@/api/generated/schema';

import {
  type ColorPair,
  type Colors,
  createCategoryColors,
  createToneColors,
  darkColors,
  darkPastels,
  lightColors,
  lightPastels,
  type Pastels,
  type Tone,
} from './colors';
import { motion, radii, sizes, spacing } from './tokens';
import { fontFamilies, typography } from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors;
  pastels: Pastels;
  categories: Record<Category, ColorPair>;
  tones: Record<Tone, ColorPair>;
  /** For floating elements: a shadow in the light theme, a border in the dark theme. */
  shadow: ViewStyle;
  /** The edge of a content card. */
  border: ViewStyle;
  typography: typeof typography;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  motion: typeof motion;
}

const baseFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

const fonts: MD3Theme['fonts'] = {
  ...baseFonts,
  labelLarge: { ...baseFonts.labelLarge, ...typography.bodyStrong },
  bodyMedium: { ...baseFonts.bodyMedium, ...typography.body },
};

/** Replaces every role for which Paper has a purple default. */
function createPaperColors(base: MD3Theme, colors: Colors): AppTheme['colors'] {
  return {
    ...base.colors,
    ...colors,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.onPrimaryContainer,
    onBackground: colors.onSurface,
    onErrorContainer: colors.error,
    onSurfaceDisabled: colors.onSurfaceVariant,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

function createTheme(base: MD3Theme, colors: Colors, pastels: Pastels): AppTheme {
  const border = { borderWidth: 1, borderColor: colors.outlineVariant };
  return {
    ...base,
    colors: createPaperColors(base, colors),
    fonts,
    pastels,
    categories: createCategoryColors(pastels),
    tones: createToneColors(colors),
    shadow: base.dark ? border : { boxShadow: '0 6px 14px rgba(0, 0, 0, 0.08)' },
    border,
    typography,
    spacing,
    radii,
    sizes,
    motion,
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, lightPastels);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, darkPastels);
