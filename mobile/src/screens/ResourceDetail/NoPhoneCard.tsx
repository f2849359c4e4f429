import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/api/generated/schema';
import { useCountyResources } from '@/api/resources/useCountyResources';
import { Button } from '@/components/Button';
import { PastelCard } from '@/components/PastelCard';
import { CallReferralButton } from '@/components/ReferralCard';
import { Text } from '@/components/Text';
import { findCoordinatedEntry, isShelterWithoutPhone } from '@/domain/resources';
import { useOpenLink } from '@/hooks/useOpenLink';

/** Offers the county's coordinated-entry line for a shelter, and NC 211 otherwise. */
export function NoPhoneCard({ resource }: { resource: Resource }): ReactElement | null {
  const { t } = useTranslation('directory');
  const { call } = useOpenLink();
  const isShelter = isShelterWithoutPhone(resource);
  const { data: countyResources = [] } = useCountyResources(isShelter ? resource.county : null);
  const phone = findCoordinatedEntry(countyResources)?.phone;
  if (!isShelter && resource.website) return null;

  return (
    <PastelCard>
      <Text variant="heading">{t('detail.noPhoneTitle')}</Text>
      {phone ? (
        <>
          <Text>{t('detail.coordinatedEntryMessage', { county: resource.county })}</Text>
          <Button
            icon="phone"
            label={t('detail.callNumber', { phone })}
            onPress={() => call(phone)}
          />
        </>
      ) : (
        <>
          <Text>{t('referral.message')}</Text>
          <CallReferralButton />
        </>
      )}
    </PastelCard>
  );
}
