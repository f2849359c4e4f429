import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { ScalePressable } from './ScalePressable';

export interface CardProps {
  children: ReactNode;
  /** Makes the card one button. It must then contain no other control. */
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style, ...pressableProps }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <ScalePressable
      scale="card"
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...pressableProps}
    >
      {children}
    </ScalePressable>
  );
}

const useStyles = createStyles(({ border, colors, radii, spacing }) => ({
  card: {
    ...border,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
}));
