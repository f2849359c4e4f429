import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

// The title shares this row, and must stay on one line.
const MAX_FONT_SCALE = 1.2;

export function SavedIndicator(): ReactElement {
  const { t } = useTranslation('assessment');
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  return (
    <View testID="capped-text" style={styles.savedIndicator}>
      <Icon name={isOnline ? 'check' : 'wifi-off'} size={16} color={colors.onSurfaceVariant} />
      <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.savedText}>
        {t(isOnline || isNarrow ? 'saved' : 'savedOffline')}
      </Text>
    </View>
  );
}
