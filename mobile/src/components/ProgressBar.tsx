import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { useProgressAnimation } from './useProgressAnimation';

export interface ProgressProps {
  /** An integer from 0 to 100. */
  percent: number;
  /** The accessible name. Defaults to "Progress". */
  label?: string;
  /** Defaults to the surface colour, which suits a pastel card. */
  trackColor?: string;
}

export function ProgressBar({
  percent,
  label,
  trackColor,
  style,
}: ProgressProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const fraction = useProgressAnimation(percent);
  const fillWidth = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('progress.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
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
