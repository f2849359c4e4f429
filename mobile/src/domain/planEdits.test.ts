import { createPlanDatabase } from '@test/fakes/planDatabase';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';

import type { Plan } from '@/api/generated/schema';

import cases from '../../../backend/tests/plans/sync_cases.json';
import { formatEditTime, type QueuedEdit } from './edits';
import { applyPlanEdits, applyPlanListEdits, toListItem } from './planEdits';
import { computePercentDone } from './progress';

const tasks = cases.initialStep.taskDueDates.map((dueDate) => createTask({ dueDate }));
const step = createStep({ dueDate: cases.initialStep.dueDate, tasks });
const plan = createPlan({ steps: [step, createStep({ tasks: [createTask()] })] });

function createEdit({ second = 1, taskIndex, changes }: any): QueuedEdit & { changes: object } {
  const edit = { id: 'edit', planId: plan.id, editedAtMs: second * 1000, changes };
  return taskIndex === undefined
    ? { ...edit, type: 'step', stepId: step.id }
    : { ...edit, type: 'task', taskId: tasks[taskIndex]!.id };
}

function getStepState({ steps: [step] }: Plan) {
  return {
    ...step,
    tasksDone: step!.tasks.map(({ done }) => done),
    taskDueDates: step!.tasks.map(({ dueDate }) => dueDate),
  };
}

function listPermutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((item) =>
    listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
  );
}

describe('the cases shared with the server', () => {
  test.each(cases.percentDone)('$doneStepCount of $stepCount is $expected%', (testCase) => {
    expect(computePercentDone(testCase.doneStepCount, testCase.stepCount)).toBe(testCase.expected);
  });

  test.each(cases.edits)('on the phone, $name', ({ edits, expected }) => {
    expect(getStepState(applyPlanEdits(plan, edits.map(createEdit)))).toMatchObject(expected);
  });

  test.each(cases.edits)('on the fake server, $name', (testCase) => {
    const edits = testCase.edits.map(createEdit);
    for (const order of testCase.dependsOnDeliveryOrder ? [edits] : listPermutations(edits)) {
      let serverTimeMs = Date.now();
      const database = createPlanDatabase([plan], () => serverTimeMs++);
      for (const edit of [...order, order[0]!]) {
        const rowId = edit.type === 'task' ? edit.taskId : step.id;
        database.editRow(rowId, { ...edit.changes, editedAt: formatEditTime(edit) });
      }
      expect(getStepState(database.plans[0]!)).toMatchObject(testCase.expected);
    }
  });
});

test('a tick leaves other tasks and steps identical', () => {
  const { steps } = applyPlanEdits(plan, [createEdit({ taskIndex: 0, changes: { done: true } })]);

  expect(steps[0]!.tasks[1]).toBe(plan.steps[0]!.tasks[1]);
  expect(steps[1]).toBe(plan.steps[1]);
});

test('a move that the saved copy already contains does not move the tasks again', () => {
  const edits = [createEdit({ changes: { dueDate: '2027-04-01' } })];
  const movedPlan = applyPlanEdits(plan, edits);

  expect(applyPlanEdits(movedPlan, edits)).toEqual(movedPlan);
});

test('a linked resource is available before the edit is sent', () => {
  const resources = [{ id: 'resource' }];
  const edit = { ...createEdit({ changes: { resourceIds: ['resource'] } }), resources };

  expect(applyPlanEdits(plan, [edit as QueuedEdit]).resources).toEqual(resources);
});

describe('a list item', () => {
  const items = [toListItem(plan)];
  const queueFields = { id: 'edit', editedAtMs: 1 };

  test('shows the progress of queued edits', () => {
    const [item] = applyPlanListEdits(items, [createEdit({ changes: { done: true } })], () => plan);

    expect(item).toMatchObject({ percentDone: 50, openStepDueDates: [plan.steps[1]!.dueDate] });
  });

  test('shows a queued title without a saved detail', () => {
    const edit = {
      ...queueFields,
      type: 'plan',
      planId: plan.id,
      changes: { title: 'New' },
    } as const;

    expect(applyPlanListEdits(items, [edit], () => undefined)[0]!.title).toBe('New');
  });

  test('is hidden when the deletion of its draft is queued', () => {
    const edit = { ...queueFields, type: 'draftDelete', draftId: plan.assessmentId } as const;

    expect(applyPlanListEdits(items, [edit], () => plan)).toEqual([]);
  });
});
