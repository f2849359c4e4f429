import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDataCredits } from '@/api/resources/useDataCredits';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { IconName } from '@/components/Icon';
import { InfoList, InfoRow } from '@/components/InfoList';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { StackScreenProps } from '@/navigation/routes';

import { useStyles } from './styles';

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
  const styles = useStyles();
  const { openWebsite } = useOpenLink();
  if (!credits) {
    return error ? <ErrorBanner error={error} onRetry={() => void refetch()} /> : <SkeletonRows />;
  }
  if (credits.length === 0) return <Text variant="secondary">{t('credits.empty')}</Text>;
  // Most publishers require no attribution. They share one row, after those that do.
  const attributedCredits = credits.filter(({ attributions }) => attributions.length > 0);
  const otherCredits = credits.filter(({ attributions }) => attributions.length === 0);
  return (
    <RowGroup>
      {attributedCredits.map(({ publisher, attributions, url }) => (
        <InfoRow
          key={publisher}
          icon="database-outline"
          title={publisher}
          description={attributions.join('\n')}
          trailingIcon="open-in-new"
          onPress={url ? () => openWebsite(url) : undefined}
        />
      ))}
      {otherCredits.length > 0 && (
        <View style={styles.otherSources}>
          <Text variant="bodyStrong">{t('credits.others')}</Text>
          <Text variant="secondary">
            {otherCredits.map(({ publisher }) => publisher).join('\n')}
          </Text>
        </View>
      )}
    </RowGroup>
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
