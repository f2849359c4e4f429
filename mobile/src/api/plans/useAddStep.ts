import type { StepCreateRequest } from '../generated/schema';
import { useCreateMutation } from './useCreateMutation';
import type { PlanMutation } from './usePlanMutation';

export function useAddStep(planId: string): PlanMutation<Omit<StepCreateRequest, 'id'>> {
  return useCreateMutation(`/plans/${planId}/steps`);
}
