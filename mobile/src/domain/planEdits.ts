/** Predicts the server's result of an edit. Rows that an edit leaves equal keep their identity. */

import type { Plan, PlanListItem, Resource, Step } from '@/api/generated/schema';

import { addCalendarDays, countDaysBetween } from './calendarDate';
import { formatEditTime, type QueuedEdit, type StepChanges, type TaskChanges } from './edits';
import { computeProgress } from './progress';

function setStepDone(step: Step, done: boolean, editedAt: string): Step {
  return step.done === done ? step : { ...step, done, doneAt: done ? editedAt : null };
}

function editTask(step: Step, taskId: string, changes: TaskChanges, editedAt: string): Step {
  if (!step.tasks.some((task) => task.id === taskId)) return step;
  const tasks = step.tasks.map((task) => (task.id === taskId ? { ...task, ...changes } : task));
  const editedStep = { ...step, tasks };
  if (changes.done === false) return setStepDone(editedStep, false, editedAt);
  const isFinished = changes.done && tasks.every((task) => task.done);
  return isFinished ? setStepDone(editedStep, true, editedAt) : editedStep;
}

function editStep(step: Step, { done = step.done, ...changes }: StepChanges, editedAt: string) {
  const dayCount = changes.dueDate ? countDaysBetween(step.dueDate, changes.dueDate) : 0;
  const tasks =
    dayCount === 0
      ? step.tasks
      : step.tasks.map((task) =>
          task.done ? task : { ...task, dueDate: addCalendarDays(task.dueDate, dayCount) },
        );
  return setStepDone({ ...step, ...changes, tasks }, done, editedAt);
}

function addResources(resources: Resource[], additions: Resource[] = []): Resource[] {
  const missing = additions.filter(({ id }) => !resources.some((resource) => resource.id === id));
  return missing.length === 0 ? resources : [...resources, ...missing];
}

function applyEdit(plan: Plan, edit: QueuedEdit): Plan {
  if (!('planId' in edit) || edit.planId !== plan.id) return plan;
  if (edit.type === 'plan') return { ...plan, ...edit.changes };
  const editedAt = formatEditTime(edit);
  const steps = plan.steps.map((step) => {
    if (edit.type === 'task') return editTask(step, edit.taskId, edit.changes, editedAt);
    return step.id === edit.stepId ? editStep(step, edit.changes, editedAt) : step;
  });
  const resources =
    edit.type === 'step' ? addResources(plan.resources, edit.resources) : plan.resources;
  return { ...plan, steps, resources };
}

export function applyPlanEdits(plan: Plan, edits: readonly QueuedEdit[]): Plan {
  const editedPlan = edits.reduce(applyEdit, plan);
  if (editedPlan.steps === plan.steps) return editedPlan;
  return { ...editedPlan, ...computeProgress(editedPlan.steps) };
}

export function toListItem(plan: Plan): PlanListItem {
  const { summary, subjectType, transitionType, releaseDate, steps, resources, ...item } = plan;
  return item;
}

/** `findPlan` returns the saved detail, from which an edited plan's progress is computed. */
export function applyPlanListEdits(
  items: readonly PlanListItem[],
  edits: readonly QueuedEdit[],
  findPlan: (planId: string) => Plan | undefined,
): PlanListItem[] {
  return items.flatMap((item) => {
    if (edits.some((edit) => edit.type === 'draftDelete' && edit.draftId === item.assessmentId)) {
      return [];
    }
    const planEdits = edits.filter((edit) => 'planId' in edit && edit.planId === item.id);
    if (planEdits.length === 0) return item;
    const plan = findPlan(item.id);
    if (plan) return toListItem(applyPlanEdits(plan, planEdits));
    return planEdits.reduce<PlanListItem>(
      (editedItem, edit) =>
        edit.type === 'plan' ? { ...editedItem, ...edit.changes } : editedItem,
      item,
    );
  });
}
