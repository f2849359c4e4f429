import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Text } from './Text';
import { type ProgressProps, useProgress } from './useProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const DEFAULT_SIZE = 96;

export function ProgressRing({
  percent,
  label,
  trackColor,
  size = DEFAULT_SIZE,
}: ProgressProps & { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const strokeWidth = Math.round(size / 9.6);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const { fraction, accessibilityProps } = useProgress(percent, label);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  return (
    <View {...accessibilityProps} style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor ?? colors.surface} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={size < DEFAULT_SIZE ? 'bodyStrong' : 'title'}
        isHeading={false}
        maxFontSizeMultiplier={1.1}
      >
        {t('progress.percent', { percent })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
}));
