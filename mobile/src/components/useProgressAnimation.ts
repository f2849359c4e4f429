import { type DerivedValue, useDerivedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

/** Returns a fraction from 0 to 1 that follows `percent`. */
export function useProgressAnimation(percent: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(percent / 100, { duration: motion.entranceMs }));
}
