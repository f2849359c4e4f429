import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/hooks/useOpenLink';

import { Button } from './Button';
import { PastelCard } from './PastelCard';
import { Text } from './Text';

const NC_211_PHONE = '211';

export function CallReferralButton(): ReactElement {
  const { t } = useTranslation('directory');
  const { call } = useOpenLink();
  return <Button icon="phone" label={t('referral.call')} onPress={() => call(NC_211_PHONE)} />;
}

/** Offers NC 211, so that no directory screen is a dead end. */
export function ReferralCard(): ReactElement {
  const { t } = useTranslation('directory');
  return (
    <PastelCard>
      <Text variant="heading">{t('referral.title')}</Text>
      <Text>{t('referral.message')}</Text>
      <CallReferralButton />
    </PastelCard>
  );
}
