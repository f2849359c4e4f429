import { createPlan } from '@test/fixtures/plans';

import { filterUnsubmittedDrafts, groupPlansByClient, summarizeDueDates } from './planList';

test('groups plans by label regardless of case, in order of first appearance', () => {
  const labels = ['M.T.', null, 'J.D.', 'm.t. '];
  const plans = labels.map((subjectLabel) => createPlan({ subjectLabel }));

  expect(groupPlansByClient(plans)).toEqual([
    { label: 'M.T.', plans: [plans[0], plans[3]] },
    { label: null, plans: [plans[1]] },
    { label: 'J.D.', plans: [plans[2]] },
  ]);
});

test('a step due today is next, not overdue', () => {
  const openStepDueDates = ['2027-03-01', '2027-03-13', '2027-03-14', '2027-04-01'];

  expect(summarizeDueDates({ openStepDueDates }, '2027-03-14')).toEqual({
    overdueCount: 2,
    nextDueDate: '2027-03-14',
  });
});

test('a draft that has a plan is not offered to resume', () => {
  const plan = createPlan({ status: 'failed', assessmentId: 'submitted' });

  expect(filterUnsubmittedDrafts([{ id: 'submitted' }, { id: 'open' }], [plan])).toEqual([
    { id: 'open' },
  ]);
});
