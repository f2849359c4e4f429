import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useToast } from '@/components/Toast';
import { useDevice } from '@/device/DeviceContext';
import { getDialUrl, getTextUrl } from '@/domain/phone';
import { getDirectionsUrl } from '@/domain/resources';

export interface LinkOpener {
  call(phone: string): void;
  text(phone: string): void;
  openWebsite(url: string): void;
  openDirections(destination: string): void;
}

/** Opens another app. If none can open the link, a toast shows its value and offers to copy it. */
export function useOpenLink(): LinkOpener {
  const { t } = useTranslation('directory');
  const { links, clipboard } = useDevice();
  const { showToast } = useToast();

  function openLink(
    kind: 'call' | 'text' | 'website' | 'directions',
    url: string,
    value: string,
  ): void {
    links.openUrl(url).catch(() =>
      showToast({
        message: t(`linkFailed.${kind}`, { value }),
        action: { label: t('linkFailed.copy'), onPress: () => void clipboard.copyText(value) },
      }),
    );
  }

  return {
    call: (phone) => openLink('call', getDialUrl(phone), phone),
    text: (phone) => openLink('text', getTextUrl(phone), phone),
    openWebsite: (url) => openLink('website', url, url),
    openDirections: (destination) =>
      openLink('directions', getDirectionsUrl(destination, Platform.OS), destination),
  };
}
