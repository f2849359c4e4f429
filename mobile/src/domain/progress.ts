import type { PlanListItem, Step } from '@/api/generated/schema';

type Progress = Pick<PlanListItem, 'percentDone' | 'stepCount' | 'openStepDueDates'>;

/** Rounds half up, as the server does. */
export function computePercentDone(doneStepCount: number, stepCount: number): number {
  return stepCount === 0 ? 0 : Math.round((100 * doneStepCount) / stepCount);
}

export function computeProgress(steps: readonly Step[]): Progress {
  const openSteps = steps.filter((step) => !step.done);
  return {
    percentDone: computePercentDone(steps.length - openSteps.length, steps.length),
    stepCount: steps.length,
    openStepDueDates: openSteps.map((step) => step.dueDate).sort(),
  };
}
