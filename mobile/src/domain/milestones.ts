import type { Plan } from '@/api/generated/schema';

import { countDone, getSectionKey, type SectionKey } from './planSections';

export interface Milestone {
  scope: 'step' | 'section' | 'plan';
  sectionKey: SectionKey;
  doneCount: number;
  stepCount: number;
}

/** Returns the largest milestone that ticking the step, or its task `taskId`, reaches in `plan`. */
export function findMilestone(
  plan: Pick<Plan, 'steps' | 'transitionType'>,
  stepId: string,
  taskId?: string,
): Milestone | null {
  const step = plan.steps.find(({ id }) => id === stepId);
  if (!step || step.done) return null;
  if (taskId && step.tasks.some((task) => !task.done && task.id !== taskId)) return null;

  const sectionKey = getSectionKey(plan, step);
  const details = {
    sectionKey,
    doneCount: countDone(plan.steps) + 1,
    stepCount: plan.steps.length,
  };
  const remainingSteps = plan.steps.filter((other) => !other.done && other !== step);
  if (remainingSteps.length === 0) return { scope: 'plan', ...details };
  const isSectionOpen = remainingSteps.some((other) => getSectionKey(plan, other) === sectionKey);
  return { scope: isSectionOpen ? 'step' : 'section', ...details };
}
