import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const BORDER_WIDTH = 1.5;

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'primary',
  tonal: 'onPrimaryContainer',
  danger: 'onError',
  dangerTonal: 'error',
  text: 'primary',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Lowers the button to the minimum touch target, for use in a row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Replaces Paper's Button, which truncates its label to one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  disabled = false,
  'aria-label': ariaLabel,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const labelColor = disabled ? 'onSurfaceVariant' : LABEL_COLORS[variant];
  return (
    <ScalePressable
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors[labelColor]} />}
      <Text variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%' },
  primary: { backgroundColor: colors.accent },
  secondary: {
    paddingVertical: spacing.sm - BORDER_WIDTH,
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
  },
  tonal: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.error },
  dangerTonal: { backgroundColor: colors.errorContainer },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { backgroundColor: colors.surfaceDisabled, borderColor: colors.surfaceDisabled },
  label: { flexShrink: 1 },
}));
