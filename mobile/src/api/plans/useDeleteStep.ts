import { type PlanMutation, usePlanMutation } from './usePlanMutation';

export function useDeleteStep(): PlanMutation<string> {
  return usePlanMutation((api, stepId) => api.delete(`/steps/${stepId}`));
}
