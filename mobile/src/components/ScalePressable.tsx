import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.85;

export interface ScalePressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  scale?: keyof typeof motion.pressScale;
  style?: StyleProp<ViewStyle>;
}

/** A pressable that shrinks while held. Under reduced motion, Reanimated skips the spring. */
export function ScalePressable({
  scale = 'button',
  role = 'button',
  style,
  ...props
}: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedScale = motion.pressScale[scale];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - (1 - PRESSED_OPACITY) * Math.max(pressProgress.get(), 0),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, motion.pressInSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.pressOutSpring))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
