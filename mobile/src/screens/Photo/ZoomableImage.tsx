import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/IconButton';

import { useStyles } from './styles';

const BUTTON_SCALE = 2.5;
const MAX_SCALE = 6;

/** Limits `offset` so that the scaled image still covers a viewer of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(setIsZoomed, scale.get() > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  function toggleZoom(): void {
    scale.set(withTiming(isZoomed ? 1 : BUTTON_SCALE));
    setIsZoomed(!isZoomed);
  }

  return (
    <View style={styles.viewer} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, transform]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        variant="floating"
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </View>
  );
}
