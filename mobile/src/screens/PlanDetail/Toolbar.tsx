import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/Toast';
import { WrapRow } from '@/components/WrapRow';

import { useStyles } from './styles';

export function Toolbar({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showToast } = useToast();

  function openExport(shouldShare: boolean): void {
    if (isOnline) navigation.navigate('Export', { planId, shouldShare });
    else showToast({ message: t('exportNeedsConnection') });
  }

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="arrow-left"
        label={t('common:actions.back')}
        onPress={() => navigation.goBack()}
      />
      <WrapRow style={styles.toolbarActions}>
        <Button
          isCompact
          variant="tonal"
          icon="tray-arrow-down"
          label={t('export')}
          onPress={() => openExport(false)}
          style={styles.toolbarButton}
        />
        <Button
          isCompact
          variant="tonal"
          icon="share-variant-outline"
          label={t('share')}
          onPress={() => openExport(true)}
          style={styles.toolbarButton}
        />
      </WrapRow>
    </View>
  );
}
