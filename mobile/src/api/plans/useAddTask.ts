import type { TaskCreateRequest } from '../generated/schema';
import { useCreateMutation } from './useCreateMutation';
import type { PlanMutation } from './usePlanMutation';

export function useAddTask(stepId: string): PlanMutation<Omit<TaskCreateRequest, 'id'>> {
  return useCreateMutation(`/steps/${stepId}/tasks`);
}
