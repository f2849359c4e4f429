import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={18} color={colors.error} />
      <Text variant="label" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
}));
