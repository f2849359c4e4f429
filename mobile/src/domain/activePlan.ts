import type { PlanListItem } from '@/api/generated/schema';

/** Returns the chosen plan if it is ready, else the first ready one in `plans`, which is newest. */
export function findActivePlanId(
  plans: readonly PlanListItem[],
  chosenPlanId: string | null | undefined,
): string | null {
  const readyPlans = plans.filter(({ status }) => status === 'ready');
  return (readyPlans.find(({ id }) => id === chosenPlanId) ?? readyPlans[0])?.id ?? null;
}
