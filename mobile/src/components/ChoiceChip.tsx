import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ChoiceChipProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({
  label,
  description,
  isSelected,
  onPress,
  role = 'radio',
  style,
}: ChoiceChipProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <ScalePressable
      role={role}
      scale="chip"
      aria-label={joinLabels(label, description)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, !!description && styles.described, isSelected && styles.selected, style]}
    >
      {isSelected && <Icon name="check-bold" size={16} color={colors.primary} />}
      <View style={description ? styles.describedTexts : styles.texts}>
        <Text
          variant="label"
          align={description ? 'left' : 'center'}
          color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        >
          {label}
        </Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.tabBar,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  texts: { flexShrink: 1 },
  // The check mark trails, so that selection does not move the text.
  described: { flexDirection: 'row-reverse', paddingHorizontal: spacing.xl },
  describedTexts: { flex: 1 },
}));
