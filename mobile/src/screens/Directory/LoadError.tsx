import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listSavedCounties } from '@/api/resources/useCountyResources';
import { useAccount } from '@/auth/SessionContext';
import { ErrorBanner } from '@/components/ErrorBanner';
import { InfoList } from '@/components/InfoList';

import { useStyles } from './styles';
import type { Directory } from './types';

/** Shown when the county has no saved copy. It offers the counties that have one. */
export function LoadError({ directory }: { directory: Directory }): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const { queryClient } = useAccount();
  const { query, selection } = directory;
  const savedCounties = listSavedCounties(queryClient);
  return (
    <View style={styles.loadError}>
      <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
      {savedCounties.length > 0 && (
        <InfoList
          items={savedCounties.map((county) => ({
            icon: 'map-marker-outline',
            title: t('savedCopy.open', { county }),
            onPress: () => selection.selectCounty(county),
          }))}
        />
      )}
    </View>
  );
}
