import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { motion } from '@/theme/tokens';

interface SlidingIndicatorProps {
  selectedIndex: number;
  segmentCount: number;
}

/** The pill behind the selected one of `segmentCount` equal segments. It fills its parent. */
export function SlidingIndicator({
  selectedIndex,
  segmentCount,
}: SlidingIndicatorProps): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const width = trackWidth / segmentCount;
  const position = useDerivedValue(() => withSpring(selectedIndex, motion.indicatorSpring));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));
  return (
    <View style={styles.track} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <Animated.View style={[styles.indicator, { width }, animatedStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
    pointerEvents: 'none',
  },
  indicator: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
}));
