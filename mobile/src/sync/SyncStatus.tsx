import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Banner } from '@/components/Banner';

import { useQueueState } from './useQueueState';

/** Renders nothing while edits are being sent normally, so that a tick does not shift the page. */
export function SyncStatus({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const hasStorageError = useQueueState((state) => state.hasStorageError);
  const count = useQueueState(({ edits, isRetrying }) =>
    isRetrying || !isOnline ? edits.length : 0,
  );

  if (hasStorageError) {
    return (
      <Banner
        style={style}
        tone="error"
        title={t('storageError.title')}
        message={t('storageError.message')}
      />
    );
  }
  if (!isOnline) {
    const message = count > 0 ? t('offlineWaiting', { count }) : t('offline');
    return <Banner style={style} tone="warning" icon="cloud-off-outline" message={message} />;
  }
  if (count === 0) return null;
  return (
    <Banner
      style={style}
      tone="warning"
      icon="cloud-sync-outline"
      message={t('waiting', { count })}
    />
  );
}
