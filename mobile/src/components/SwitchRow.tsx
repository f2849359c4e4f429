import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { motion } from '@/theme/tokens';

import { joinLabels } from './joinLabels';
import { useRowStyles } from './rowStyles';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row that is one accessible switch. A nested native Switch would be a second element. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  disabled,
  style,
}: SwitchRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.indicatorSpring) }],
  }));
  return (
    <ScalePressable
      role="switch"
      scale="row"
      aria-label={joinLabels(label, description)}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[rowStyles.row, style]}
    >
      <View style={rowStyles.texts}>
        <Text variant="bodyStrong" color={disabled ? 'onSurfaceVariant' : 'onSurface'}>
          {label}
        </Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
      </View>
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    width: 52,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
