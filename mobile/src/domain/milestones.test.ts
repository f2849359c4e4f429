import { createPlan, createStep, createTask } from '@test/fixtures/plans';

import { findMilestone } from './milestones';

const step = createStep({ tasks: [createTask({ id: 'first' }), createTask({ id: 'last' })] });

test.each([
  ['step', 'its phase has another open step', {}],
  ['section', 'only a later phase is open', { phase: 'd30' as const }],
  ['section', 'only a step before release is open', { isBeforeRelease: true }],
  ['plan', 'every other step is done', { done: true }],
])('ticking a step completes the %s when %s', (expectedScope, _, otherStep) => {
  const plan = createPlan({ steps: [step, createStep(otherStep)] });

  expect(findMilestone(plan, step.id)?.scope).toBe(expectedScope);
});

test('a task with an open sibling is no milestone', () => {
  expect(findMilestone(createPlan({ steps: [step] }), step.id, 'last')).toBeNull();
});

test('the last open task completes its step', () => {
  const tasks = [createTask({ done: true }), createTask({ id: 'last' })];
  const plan = createPlan({ steps: [{ ...step, tasks }, createStep()] });

  expect(findMilestone(plan, step.id, 'last')).toMatchObject({
    scope: 'step',
    doneCount: 1,
    stepCount: 2,
  });
});

test('a task of a done step is no milestone', () => {
  const doneStep = createStep({ done: true, tasks: [createTask({ id: 'last' })] });

  expect(findMilestone(createPlan({ steps: [doneStep] }), doneStep.id, 'last')).toBeNull();
});
