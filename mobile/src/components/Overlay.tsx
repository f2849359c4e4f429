import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapLock } from '@/hooks/useDoubleTapLock';
import { createStyles } from '@/theme/createStyles';
import { motion, spacing } from '@/theme/tokens';

import { OverlayQueueProvider, useIsOverlayPresented } from './OverlayQueue';

const ENTRANCE_DISTANCES = { bottom: 240, center: 18 } as const;

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  placement: keyof typeof ENTRANCE_DISTANCES;
  onClose: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal panel over a scrim. It has no exit animation, which would delay the next overlay. */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useIsOverlayPresented() ? <OverlayModal {...props} /> : null;
}

function OverlayModal({
  label,
  placement,
  onClose,
  panelStyle,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A double tap on the control that opens the overlay would close it again.
  const [isScrimLocked] = useDoubleTapLock(true);
  const progress = useSharedValue(0);
  const distance = ENTRANCE_DISTANCES[placement];
  useEffect(() => {
    progress.set(withSpring(1, { ...motion.sheetSpring, overshootClamping: true }));
  }, [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={isScrimLocked ? undefined : onClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.fill, styles[placement], { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, entranceStyle]}
        >
          <OverlayQueueProvider>{children}</OverlayQueueProvider>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.backdrop },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  panel: { flexShrink: 1, borderCurve: 'continuous' },
}));
