import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '@/api/errors';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { QueryPlaceholder } from './QueryPlaceholder';

/** A whole screen for a plan that is loading, failed to load or was deleted. */
export function MissingPlanScreen({
  query,
}: ComponentProps<typeof QueryPlaceholder>): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  return (
    <Screen onBack={() => navigation.goBack()}>
      {isNotFound(query.error) ? (
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{
            label: t('missing.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true }),
          }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
