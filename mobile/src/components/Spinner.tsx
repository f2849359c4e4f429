import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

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
    <ActivityIndicator
      size={size}
      color={color ?? colors.primary}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
