import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useProgressAnimation } from '@/components/useProgressAnimation';
import { SECTION_COUNT } from '@/domain/assessment';

import { useStyles } from './styles';

function Segment({ isFilled }: { isFilled: boolean }): ReactElement {
  const styles = useStyles();
  const fraction = useProgressAnimation(isFilled ? 100 : 0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.segmentFill, widthStyle]} />
    </View>
  );
}

/** Decorative: the screen's title states the same position in words. */
export function SectionProgress({ section }: { section: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: SECTION_COUNT }, (_, index) => (
        <Segment key={index} isFilled={index < section} />
      ))}
    </View>
  );
}
