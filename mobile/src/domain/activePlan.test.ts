import { createPlan } from '@test/fixtures/plans';

import { findActivePlanId } from './activePlan';

const plans = [
  createPlan({ id: 'failed', status: 'failed' }),
  createPlan({ id: 'archived', status: 'archived' }),
  createPlan({ id: 'newer' }),
  createPlan({ id: 'older' }),
];

test.each([
  ['older', 'older'],
  [null, 'newer'],
  ['archived', 'newer'],
  ['deleted', 'newer'],
])('with %s chosen, the active plan is %s', (chosenPlanId, expectedPlanId) => {
  expect(findActivePlanId(plans, chosenPlanId)).toBe(expectedPlanId);
});

test('there is no active plan without a ready one', () => {
  expect(findActivePlanId(plans.slice(0, 2), null)).toBeNull();
});
