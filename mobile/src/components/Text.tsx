import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, type TextVariant } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'headline', 'title', 'heading'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Defaults to true for the display, headline, title and heading variants. */
  isHeading?: boolean;
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color,
  align,
  isHeading,
  'aria-live': ariaLive,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useAppTheme();
  const colorName = color ?? (variant === 'secondary' ? 'onSurfaceVariant' : 'onSurface');
  return (
    <NativeText
      role={(isHeading ?? HEADING_VARIANTS.includes(variant)) ? 'heading' : undefined}
      // Unlike View, React Native's Text does not translate aria-live.
      accessibilityLiveRegion={ariaLive}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        theme.typography[variant],
        { color: theme.colors[colorName], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
