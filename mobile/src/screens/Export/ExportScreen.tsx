import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { usePlan } from '@/api/plans/usePlan';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { StackScreenProps } from '@/navigation/routes';

import { PlanExport } from './PlanExport';

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('planExport');
  const { planId, shouldShare = false } = route.params;
  const { data: plan, error, isFetching, refetch } = usePlan(planId);

  if (plan) return <PlanExport plan={plan} shouldShare={shouldShare} onBack={navigation.goBack} />;

  function renderPlaceholder(): ReactElement {
    if (!error) return <SkeletonRows />;
    if (error instanceof ApiError && error.status === 404) {
      return (
        <EmptyState icon="file-hidden" title={t('deleted.title')} message={t('deleted.message')} />
      );
    }
    return <ErrorState error={error} isRetrying={isFetching} onRetry={() => void refetch()} />;
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {renderPlaceholder()}
    </Screen>
  );
}
