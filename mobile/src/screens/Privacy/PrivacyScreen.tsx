import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '@/api/profile/useProfile';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PastelCard } from '@/components/PastelCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { StackScreenProps } from '@/navigation/routes';
import type { PastelName } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

const TOPICS = {
  kept: { icon: 'folder-lock-outline', pastel: 'blue' },
  conviction: { icon: 'eraser', pastel: 'lavender' },
  readers: { icon: 'eye-outline', pastel: 'teal' },
  catalog: { icon: 'format-list-checks', pastel: 'yellow' },
  chat: { icon: 'creation-outline', pastel: 'yellow' },
  location: { icon: 'map-marker-outline', pastel: 'peach' },
  phone: { icon: 'cellphone-lock', pastel: 'pink' },
  control: { icon: 'account-check-outline', pastel: 'green' },
} as const satisfies Record<string, { icon: IconName; pastel: PastelName }>;

function TopicCard({ topic }: { topic: keyof typeof TOPICS }): ReactElement {
  const { t } = useTranslation('settings');
  const { pastels } = useAppTheme();
  const styles = useStyles();
  const { icon, pastel } = TOPICS[topic];
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconTile icon={icon} colors={pastels[pastel]} size={40} />
        <Text variant="heading" style={styles.title}>
          {t(`privacy.${topic}.title`)}
        </Text>
      </View>
      <Text color="onSurfaceVariant">{t(`privacy.${topic}.body`)}</Text>
    </Card>
  );
}

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('settings');
  const planner = useProfile().data?.planner;
  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack}>
      <PastelCard>
        <Text variant="title">{t('privacy.summaryTitle')}</Text>
        <Text>{t('privacy.summary')}</Text>
      </PastelCard>
      <TopicCard topic="kept" />
      <TopicCard topic="conviction" />
      <TopicCard topic="readers" />
      {planner && <TopicCard topic={planner} />}
      <TopicCard topic="location" />
      <TopicCard topic="phone" />
      <TopicCard topic="control" />
      <Button variant="tonal" label={t('privacy.back')} onPress={navigation.goBack} />
    </Screen>
  );
}
