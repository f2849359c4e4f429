import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

const PULSE_DURATION_MS = 1400;

export function PulsingIcon(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.55 * progress.get() }],
  }));
  return (
    <View style={styles.disc}>
      <Animated.View style={[styles.pulse, pulseStyle]} />
      <Icon name="stairs-up" size={44} color={colors.primary} />
    </View>
  );
}
