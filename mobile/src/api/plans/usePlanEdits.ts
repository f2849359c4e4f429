import { useMemo } from 'react';

import type { PlanChanges, StepChanges, TaskChanges } from '@/domain/edits';
import { useSync } from '@/sync/useSync';

import type { Resource } from '../generated/schema';

interface PlanEdits {
  editPlan(planId: string, changes: PlanChanges): void;
  editStep(planId: string, stepId: string, changes: Omit<StepChanges, 'resourceIds'>): void;
  editTask(planId: string, taskId: string, changes: TaskChanges): void;
  setStepResources(planId: string, stepId: string, resources: Resource[]): void;
}

/** Each edit shows at once and is sent when there is a connection. */
export function usePlanEdits(): PlanEdits {
  const { queue } = useSync();
  // Memoized rows receive these functions, so their identity is part of the interface.
  return useMemo(
    () => ({
      editPlan: (planId, changes) => queue.enqueue({ type: 'plan', planId, changes }),
      editStep: (planId, stepId, changes) =>
        queue.enqueue({ type: 'step', planId, stepId, changes }),
      editTask: (planId, taskId, changes) =>
        queue.enqueue({ type: 'task', planId, taskId, changes }),
      setStepResources: (planId, stepId, resources) => {
        const changes = { resourceIds: resources.map(({ id }) => id) };
        queue.enqueue({ type: 'step', planId, stepId, changes, resources });
      },
    }),
    [queue],
  );
}
