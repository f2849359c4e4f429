import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Spinner } from './Spinner';

const ICON_COLORS = {
  outlined: 'onSurface',
  floating: 'onSurface',
  tonal: 'onPrimaryContainer',
  primary: 'onAccent',
  plain: 'onSurfaceVariant',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isBusy = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const color = disabled ? colors.outline : colors[ICON_COLORS[variant]];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      scale="chip"
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
    </ScalePressable>
  );
}

const useStyles = createStyles(({ border, colors, radii, shadow, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, ...border },
  // The dark map has the colour of `surface`, and would hide the default border.
  floating: { backgroundColor: colors.surface, ...shadow, borderColor: colors.outline },
  tonal: { backgroundColor: colors.primaryContainer },
  primary: { backgroundColor: colors.accent },
  plain: {},
}));
