import type { Theme } from '@react-navigation/native';

import { fontFamilies } from './typography';
import { useAppTheme } from './useAppTheme';

const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme();
  return {
    dark,
    fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
