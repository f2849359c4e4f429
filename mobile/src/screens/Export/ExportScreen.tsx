import type { ReactElement } from 'react';

import { usePlan } from '@/api/plans/usePlan';
import { MissingPlanScreen } from '@/components/plan/MissingPlanScreen';
import type { StackScreenProps } from '@/navigation/routes';

import { PlanExport } from './PlanExport';

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>): ReactElement {
  const { planId, shouldShare = false } = route.params;
  const query = usePlan(planId);
  if (!query.data) return <MissingPlanScreen query={query} />;
  return <PlanExport plan={query.data} shouldShare={shouldShare} onBack={navigation.goBack} />;
}
