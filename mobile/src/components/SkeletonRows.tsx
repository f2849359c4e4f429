import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { motion } from '@/theme/tokens';

import { Card } from './Card';

interface SkeletonRowsProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Pulsing placeholders for the first load of a list. */
export function SkeletonRows({ rowCount = 3, rowHeight }: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      aria-busy
      style={[styles.list, pulse]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { minHeight: rowHeight }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.outlineVariant,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  title: { width: '75%', height: spacing.lg },
  subtitle: { width: '45%', height: spacing.md },
}));
