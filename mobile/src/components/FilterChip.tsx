import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
  /** A button has no checked state; use it for a chip that opens a picker. */
  role?: 'checkbox' | 'radio' | 'button';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function FilterChip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  onPress,
  role = 'checkbox',
  'aria-label': ariaLabel,
  style,
}: FilterChipProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const color = isSelected ? 'inverseOnSurface' : 'onSurface';
  return (
    <ScalePressable
      role={role}
      scale="chip"
      aria-label={ariaLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={colors[color]} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={colors[color]} />}
    </ScalePressable>
  );
}

const useStyles = createStyles(({ border, colors, radii, sizes, spacing }) => ({
  chip: {
    ...border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  label: { flexShrink: 1 },
}));
