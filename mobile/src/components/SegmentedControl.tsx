import type { ReactElement } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Segments share the width equally, so set a width when the control is in a row. */
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]}>
      <SlidingIndicator
        selectedIndex={options.findIndex((option) => option.value === value)}
        segmentCount={options.length}
      />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={18} color={colors[color]} />}
            <Text variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ border, colors, radii, sizes, spacing }) => ({
  control: {
    ...border,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
