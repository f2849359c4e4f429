import type { Plan } from '../generated/schema';
import type { PlanQueryResult } from './planQueries';
import { useActivePlanId } from './useActivePlanId';
import { usePlan } from './usePlan';
import { usePlans } from './usePlans';

/** `data` is null if the user has no ready plan. */
export function useActivePlan(): PlanQueryResult<Plan | null> {
  const planId = useActivePlanId();
  const list = usePlans();
  const plan = usePlan(planId ?? undefined);
  return {
    data: planId === null ? null : plan.data,
    error: planId ? plan.error : list.error,
    isFetching: list.isFetching || plan.isFetching,
    refetch: () => Promise.all([list.refetch(), planId && plan.refetch()]),
  };
}
