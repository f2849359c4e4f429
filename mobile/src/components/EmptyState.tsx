import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the position of `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'info',
  illustration,
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const { tones } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      {illustration ?? (icon && <IconTile icon={icon} size={72} colors={tones[tone]} />)}
      <View style={styles.texts}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 180, paddingHorizontal: spacing.xxl },
}));
