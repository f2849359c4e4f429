import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { type AppTheme, darkTheme, lightTheme } from './themes';
import { useAppTheme } from './useAppTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that yields the result of `buildStyles` for the current theme. */
export function createStyles<Styles extends NamedStyles>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
