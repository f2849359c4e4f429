import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAppTheme } from '@/theme/useAppTheme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: string;
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
}

export function Spinner({ size = 'small', color, label }: SpinnerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    // ActivityIndicator does not translate aria props for the native view.
    <View accessible={!!label} role="progressbar" aria-label={label} aria-hidden={!label}>
      <ActivityIndicator aria-hidden size={size} color={color ?? colors.primary} />
    </View>
  );
}
