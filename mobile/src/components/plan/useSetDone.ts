import { useCallback, useLayoutEffect, useRef } from 'react';

import type { Plan } from '@/api/generated/schema';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { useDevice } from '@/device/DeviceContext';
import { findMilestone } from '@/domain/milestones';

import { useShowMilestone } from './MilestoneProvider';

export type SetDone = (target: { stepId: string; taskId?: string }, done: boolean) => void;

/**
 * Returns a function that ticks or unticks a step or one of its tasks, and marks a milestone. Its
 * identity does not change with `plan`, so memoized rows do not re-render on another row's tick.
 */
export function useSetDone(plan: Plan): SetDone {
  const { haptics } = useDevice();
  const { editStep, editTask } = usePlanEdits();
  const showMilestone = useShowMilestone();
  const planRef = useRef(plan);
  useLayoutEffect(() => {
    planRef.current = plan;
  });

  return useCallback(
    ({ stepId, taskId }, done) => {
      const currentPlan = planRef.current;
      const milestone = done ? findMilestone(currentPlan, stepId, taskId) : null;
      if (taskId) editTask(currentPlan.id, taskId, { done });
      else editStep(currentPlan.id, stepId, { done });
      if (milestone) haptics.playSuccess();
      else haptics.playSelection();
      showMilestone(milestone);
    },
    [editStep, editTask, haptics, showMilestone],
  );
}
