import { useTheme } from 'react-native-paper';

import { type AppTheme, darkTheme, lightTheme } from './themes';

export function useAppTheme(): AppTheme {
  return useTheme().dark ? darkTheme : lightTheme;
}
