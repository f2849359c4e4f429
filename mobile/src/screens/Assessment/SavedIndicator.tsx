import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

// The title shares this row, and must stay on one line.
const MAX_FONT_SCALE = 1.2;

export function SavedIndicator(): ReactElement {
  const { t } = useTranslation('assessment');
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  return (
    <View testID="capped-text" style={styles.savedIndicator}>
      <Icon name={isOnline ? 'check' : 'wifi-off'} size={16} color={colors.onSurfaceVariant} />
      <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.savedText}>
        {t(isOnline || isLargeText ? 'saved' : 'savedOffline')}
      </Text>
    </View>
  );
}
