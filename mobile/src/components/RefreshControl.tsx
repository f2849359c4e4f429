import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '@/theme/useAppTheme';

/** Passes every prop on, because Android's ScrollView injects `children` and `style`. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
