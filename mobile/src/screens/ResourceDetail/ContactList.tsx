import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/api/generated/schema';
import { type InfoItem, InfoList } from '@/components/InfoList';
import { useOpenLink } from '@/hooks/useOpenLink';

function getHostname(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '');
}

/** Hours are shown as written: free text cannot say reliably whether a place is open now. */
export function ContactList({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const { call, openWebsite } = useOpenLink();
  const { phone, address, city, county, website, hours, eligibility } = resource;
  const countyName = county && t('common:county.name', { county });
  const serviceArea = resource.isStatewide
    ? t('detail.statewide')
    : resource.serviceCounties.join(', ');

  const items: InfoItem[] = [];
  if (phone) {
    items.push({
      icon: 'phone-outline',
      title: phone,
      description: t('detail.phone'),
      onPress: () => call(phone),
    });
  }
  const area = [city, countyName].filter(Boolean).join(', ');
  if (address || area) {
    items.push({
      icon: 'map-marker-outline',
      title: t('detail.address'),
      description: address
        ? [address, countyName].filter(Boolean).join('\n')
        : t('detail.noStreet', { area }),
    });
  }
  if (website) {
    items.push({
      icon: 'web',
      title: t('detail.website'),
      description: getHostname(website),
      trailingIcon: 'open-in-new',
      onPress: () => openWebsite(website),
    });
  }
  if (hours) items.push({ icon: 'clock-outline', title: t('detail.hours'), description: hours });
  if (eligibility) {
    items.push({
      icon: 'account-check-outline',
      title: t('detail.eligibility'),
      description: eligibility,
    });
  }
  if (serviceArea) {
    items.push({ icon: 'map-outline', title: t('detail.serviceArea'), description: serviceArea });
  }
  return <InfoList items={items} />;
}
