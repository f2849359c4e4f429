import { createPlan, createStep, createTask } from '@test/fixtures/plans';

import type { Task } from '@/api/generated/schema';

import { type AgendaItem, buildAgenda, listDueItems, listOpenItems } from './agenda';

const YESTERDAY = '2027-03-13';
const TODAY = '2027-03-14';
const TOMORROW = '2027-03-15';

const createDueTask = (id: string, dueDate: string, done = false) =>
  createTask({ id, dueDate, done });
const createPlanWithTasks = (...tasks: Task[]) => createPlan({ steps: [createStep({ tasks })] });
const getIds = (items: AgendaItem[]) => items.map(({ id }) => id);

test('splits open tasks into overdue and today', () => {
  const plan = createPlanWithTasks(
    createDueTask('today', TODAY),
    createDueTask('overdue', YESTERDAY),
    createDueTask('later', TOMORROW),
  );

  const { overdueItems, todayItems } = buildAgenda(plan, TODAY);

  expect([getIds(overdueItems), getIds(todayItems)]).toEqual([['overdue'], ['today']]);
});

test('sorts safety and legal tasks before routine ones, then by due date', () => {
  const plan = createPlan({
    steps: [
      createStep({
        tasks: [createDueTask('routine', YESTERDAY), createDueTask('oldest', '2027-01-01')],
      }),
      createStep({ kind: 'legal', tasks: [createDueTask('legal', '2027-03-01')] }),
      createStep({ kind: 'safety', tasks: [createDueTask('safety', YESTERDAY)] }),
    ],
  });

  expect(getIds(buildAgenda(plan, TODAY).overdueItems)).toEqual([
    'legal',
    'safety',
    'oldest',
    'routine',
  ]);
});

test("listDueItems puts today's legal task before an overdue routine task", () => {
  const plan = createPlan({
    steps: [
      createStep({ tasks: [createDueTask('routine', YESTERDAY)] }),
      createStep({ kind: 'legal', tasks: [createDueTask('legal', TODAY)] }),
    ],
  });

  expect(getIds(listDueItems(buildAgenda(plan, TODAY)))).toEqual(['legal', 'routine']);
});

test('hides the open tasks of a done step', () => {
  const step = createStep({ done: true, tasks: [createDueTask('open', TODAY)] });

  expect(buildAgenda(createPlan({ steps: [step] }), TODAY)).toMatchObject({
    todayItems: [],
    totalCount: 0,
  });
});

test.each([
  ['has no tasks', []],
  ['was unticked after its tasks were done', [createDueTask('done', YESTERDAY, true)]],
])('lists the step itself when it %s', (_, tasks) => {
  const plan = createPlan({ steps: [createStep({ id: 'step', dueDate: TODAY, tasks })] });

  expect(getIds(listOpenItems(plan))).toEqual(['step']);
});

test('lists a done task only while it is retained', () => {
  const plan = createPlanWithTasks(
    createDueTask('done', YESTERDAY, true),
    createDueTask('retained', YESTERDAY, true),
    createDueTask('open', YESTERDAY),
  );

  expect(getIds(buildAgenda(plan, TODAY, new Set(['retained'])).overdueItems)).toEqual([
    'retained',
    'open',
  ]);
});

test("counts today's done tasks but not those of earlier days", () => {
  const plan = createPlanWithTasks(
    createDueTask('done earlier', YESTERDAY, true),
    createDueTask('overdue', YESTERDAY),
    createDueTask('done today', TODAY, true),
    createDueTask('later', TOMORROW),
  );

  expect(buildAgenda(plan, TODAY)).toMatchObject({ doneCount: 1, totalCount: 2 });
});

test('nextItems holds the first later date that has open tasks', () => {
  const plan = createPlanWithTasks(
    createDueTask('done', TOMORROW, true),
    createDueTask('last', '2027-04-01'),
    createDueTask('first', '2027-03-20'),
    createDueTask('second', '2027-03-20'),
  );

  expect(getIds(buildAgenda(plan, TODAY).nextItems)).toEqual(['first', 'second']);
});
