import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataCredits } from '@/api/resources/useDataCredits';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { IconName } from '@/components/Icon';
import { InfoList } from '@/components/InfoList';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { StackScreenProps } from '@/navigation/routes';

const BUNDLED_SOURCES = [
  { name: 'geoNames', icon: 'city-variant-outline' },
  { name: 'naturalEarth', icon: 'road-variant' },
  { name: 'noaa', icon: 'map-outline' },
  { name: 'mapLibre', icon: 'layers-outline' },
  { name: 'font', icon: 'format-font' },
  { name: 'icons', icon: 'shape-outline' },
] as const satisfies { name: string; icon: IconName }[];

function DirectoryCredits(): ReactElement {
  const { t } = useTranslation('settings');
  const { data: credits, error, refetch } = useDataCredits();
  const { openWebsite } = useOpenLink();
  if (!credits) {
    return error ? <ErrorBanner error={error} onRetry={() => void refetch()} /> : <SkeletonRows />;
  }
  if (credits.length === 0) return <Text variant="secondary">{t('credits.empty')}</Text>;
  return (
    <InfoList
      items={credits.map(({ publisher, attributions, url }) => ({
        icon: 'database-outline',
        title: publisher,
        description: attributions.join('\n'),
        trailingIcon: 'open-in-new',
        onPress: url ? () => openWebsite(url) : undefined,
      }))}
    />
  );
}

export function CreditsScreen({ navigation }: StackScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('credits.title')} onBack={navigation.goBack}>
      <Text color="onSurfaceVariant">{t('credits.message')}</Text>
      <SectionHeader title={t('credits.directory')} />
      <DirectoryCredits />
      <SectionHeader title={t('credits.bundled')} />
      <InfoList
        items={BUNDLED_SOURCES.map(({ name, icon }) => ({
          icon,
          title: t(`credits.sources.${name}.title`),
          description: t(`credits.sources.${name}.description`),
        }))}
      />
    </Screen>
  );
}
