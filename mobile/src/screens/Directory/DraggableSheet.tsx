import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/IconButton';
import { motion } from '@/theme/tokens';

import { findStopIndex } from './sheetStops';
import { useStyles } from './styles';

const DRAG_THRESHOLD = 8;

interface DraggableSheetProps {
  /** The heights at which the sheet rests, ascending. */
  stopHeights: number[];
  stopIndex: number;
  onChangeStop: (stopIndex: number) => void;
  /** Dragging this area moves the sheet. */
  header: ReactNode;
  children: ReactNode;
}

export function DraggableSheet({
  stopHeights,
  stopIndex,
  onChangeStop,
  header,
  children,
}: DraggableSheetProps): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const restingHeight = stopHeights[stopIndex] ?? 0;
  const minHeight = Math.min(...stopHeights);
  const maxHeight = Math.max(...stopHeights);
  const isExpanded = stopIndex === stopHeights.length - 1;
  const height = useSharedValue(restingHeight);

  useEffect(() => {
    height.set(withSpring(restingHeight, motion.sheetSpring));
  }, [height, restingHeight]);

  function settleSheet(releaseHeight: number, upwardVelocity: number): void {
    const index = findStopIndex(stopHeights, releaseHeight, upwardVelocity);
    height.set(withSpring(stopHeights[index] ?? restingHeight, motion.sheetSpring));
    onChangeStop(index);
  }

  const pan = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ changeY }) => {
      'worklet';
      height.set(Math.min(Math.max(height.get() - changeY, minHeight), maxHeight));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      scheduleOnRN(settleSheet, height.get(), -velocityY);
    },
  });
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View testID="results-sheet" style={[styles.sheet, heightStyle]}>
      <GestureDetector gesture={pan}>
        <View style={styles.sheetHeader}>
          <View style={styles.sheetHandle} />
          <View style={styles.sheetTitleRow}>
            {header}
            <IconButton
              icon={isExpanded ? 'chevron-down' : 'chevron-up'}
              label={t(isExpanded ? 'map.collapse' : 'map.expand')}
              onPress={() => onChangeStop(isExpanded ? 0 : stopIndex + 1)}
              style={styles.sheetToggle}
            />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
