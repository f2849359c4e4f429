import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '@/api/generated/schema';
import { PastelCard } from '@/components/PastelCard';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { useStyles } from './styles';

export function IdentityCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <PastelCard style={styles.identity}>
      {!isNarrow && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="primary" isHeading={false}>
            {profile.email.charAt(0).toUpperCase()}
          </Text>
        </View>
      )}
      <View style={styles.identityTexts}>
        <Text variant="secondary">{t('signedInAs')}</Text>
        <Text variant="bodyStrong">{profile.email}</Text>
      </View>
    </PastelCard>
  );
}
