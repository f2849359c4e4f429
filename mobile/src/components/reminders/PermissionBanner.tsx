import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';

import { Banner } from '../Banner';

export function PermissionBanner(): ReactElement {
  const { t } = useTranslation('reminders');
  const { links } = useDevice();
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('denied')}
      action={{ label: t('openSettings'), onPress: () => void links.openSettings() }}
    />
  );
}
