import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { type ProgressProps, useProgress } from './useProgress';

export function ProgressBar({
  percent,
  label,
  trackColor,
  style,
}: ProgressProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { fraction, accessibilityProps } = useProgress(percent, label);
  const fillWidth = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View
      {...accessibilityProps}
      style={[styles.track, { backgroundColor: trackColor ?? colors.surface }, style]}
    >
      <Animated.View style={[styles.fill, fillWidth]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
