import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { Icon as PaperIcon } from 'react-native-paper';

import { useAppTheme } from '@/theme/useAppTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value from the theme. Defaults to `onSurfaceVariant`. */
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <PaperIcon source={name} size={size} color={color ?? colors.onSurfaceVariant} />;
}
