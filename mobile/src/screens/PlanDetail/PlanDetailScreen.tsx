import type { ReactElement } from 'react';

import { usePlan } from '@/api/plans/usePlan';
import { MissingPlanScreen } from '@/components/plan/MissingPlanScreen';
import { UnfinishedPlanCard } from '@/components/plan/UnfinishedPlanCard';
import { Screen } from '@/components/Screen';
import { isUnfinished } from '@/domain/planList';
import type { StackScreenProps } from '@/navigation/routes';

import { StepList } from './StepList';
import { Toolbar } from './Toolbar';

export function PlanDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PlanDetail'>): ReactElement {
  const query = usePlan(route.params.planId);
  const plan = query.data;
  if (!plan) return <MissingPlanScreen query={query} />;
  if (isUnfinished(plan)) {
    return (
      <Screen onBack={() => navigation.goBack()}>
        <UnfinishedPlanCard plan={plan} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={<Toolbar planId={plan.id} />}>
      <StepList plan={plan} />
    </Screen>
  );
}
