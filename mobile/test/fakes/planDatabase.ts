import type { Plan, Step, Task } from '@/api/generated/schema';
import { addCalendarDays, countDaysBetween } from '@/domain/calendarDate';
import { computeProgress } from '@/domain/progress';

type Row = Plan | Step | Task;
type EditBody = { editedAt: string } & Record<string, any>;

/**
 * The server's edit rules, independent of the app's reducers. The server's sync_cases.json
 * holds the two to the same results.
 */
export function createPlanDatabase(initialPlans: Plan[], getTimeMs: () => number = Date.now) {
  const plans: Plan[] = JSON.parse(JSON.stringify(initialPlans));
  const timestamps = new Map<string, number>();
  const getTimestamp = (row: Row, key: string) => timestamps.get(`${row.id}/${key}`) ?? 0;
  const advanceTimestamp = (row: Row, key: string, timestamp: number) =>
    timestamps.set(`${row.id}/${key}`, Math.max(timestamp, getTimestamp(row, key)));

  /** A redelivery resolves to the timestamp of the first delivery. */
  function resolveTimestamp(row: Row, editedAt: string) {
    const timestamp = getTimestamp(row, editedAt) || Math.min(Date.parse(editedAt), getTimeMs());
    advanceTimestamp(row, editedAt, timestamp);
    return timestamp;
  }

  function mergeChanges(row: Row & Record<string, any>, changes: object, timestamp: number) {
    for (const [field, value] of Object.entries(changes)) {
      const difference = timestamp - getTimestamp(row, field);
      if (difference < 0 || (difference === 0 && value <= row[field])) continue;
      row[field] = value;
      advanceTimestamp(row, field, timestamp);
    }
  }

  function updateCompletion(step: Step) {
    const areTasksDone = step.tasks.every((task) => task.done);
    const taskTimestamps = areTasksDone ? step.tasks.map((task) => getTimestamp(task, 'done')) : [];
    const timestamp = Math.max(getTimestamp(step, 'ticked'), ...taskTimestamps);
    step.done = timestamp > 0 && timestamp >= getTimestamp(step, 'unticked');
    step.doneAt = step.done ? new Date(timestamp).toISOString() : null;
  }

  function setStepDone(step: Step, done: boolean, timestamp: number) {
    advanceTimestamp(step, done ? 'ticked' : 'unticked', timestamp);
    updateCompletion(step);
  }

  function editStep(step: Step, { editedAt, done, ...changes }: EditBody) {
    const timestamp = resolveTimestamp(step, editedAt);
    const previousDueDate = step.dueDate;
    mergeChanges(step, changes, timestamp);
    const dayCount = countDaysBetween(previousDueDate, step.dueDate);
    for (const task of step.tasks.filter(({ done }) => dayCount !== 0 && !done)) {
      mergeChanges(task, { dueDate: addCalendarDays(task.dueDate, dayCount) }, timestamp);
    }
    if (done !== undefined) setStepDone(step, done, timestamp);
  }

  function editTask(step: Step, task: Task, { editedAt, ...changes }: EditBody) {
    const timestamp = resolveTimestamp(task, editedAt);
    mergeChanges(task, changes, timestamp);
    if (changes.done === false) setStepDone(step, false, timestamp);
    else if (changes.done && step.tasks.every(({ done }) => done)) updateCompletion(step);
  }

  function editRowOfPlan(plan: Plan, rowId: string, body: EditBody) {
    const { editedAt, ...changes } = body;
    const step = plan.steps.find((step) => [step, ...step.tasks].some(({ id }) => id === rowId));
    const task = step?.tasks.find(({ id }) => id === rowId);
    if (step && task) editTask(step, task, body);
    else if (step) editStep(step, body);
    else if (plan.id === rowId) mergeChanges(plan, changes, resolveTimestamp(plan, editedAt));
    else return false;
    return true;
  }

  return {
    plans,
    /** Edits the plan, step or task with this id. Returns its plan, or undefined if none has it. */
    editRow(rowId: string, body: EditBody): Plan | undefined {
      const plan = plans.find((candidate) => editRowOfPlan(candidate, rowId, body));
      return (
        plan && Object.assign(plan, computeProgress(plan.steps), { revision: plan.revision + 1 })
      );
    },
  };
}

export type PlanDatabase = ReturnType<typeof createPlanDatabase>;
