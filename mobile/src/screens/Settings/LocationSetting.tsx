import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { UNSAVED } from '@/api/savedQueries';
import { useToast } from '@/components/Toast';
import { useDevice } from '@/device/DeviceContext';

import { SettingCard } from './SettingCard';

export function LocationSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const { links, location } = useDevice();
  const { showToast } = useToast();
  // The permission changes in the system settings, and in prompts on other screens.
  const { data: status = 'undetermined', refetch } = useQuery({
    queryKey: [UNSAVED, 'locationPermission'],
    queryFn: () => location.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function openSystemSettings(): void {
    links.openSettings().catch(() => showToast({ message: t('location.openFailed') }));
  }

  function requestPermission(): void {
    location.requestPermission().then(() => refetch(), openSystemSettings);
  }

  const canPrompt = status === 'undetermined' || status === 'denied';
  const actionName = canPrompt ? 'allow' : 'openSettings';
  return (
    <SettingCard
      title={t('location.title')}
      description={t('location.description')}
      value={t(`location.status.${status}`)}
      action={{
        label: t(`location.${actionName}`),
        'aria-label': t(`location.${actionName}Label`),
        onPress: canPrompt ? requestPermission : openSystemSettings,
      }}
    />
  );
}
