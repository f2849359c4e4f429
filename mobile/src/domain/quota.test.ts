import { countRemainingPlans, getQuotaMonth } from './quota';

test.each([
  ['2027-02-01T04:59:59Z', '2027-01'],
  ['2027-02-01T05:00:00Z', '2027-02'],
  ['2027-07-01T03:59:59Z', '2027-06'],
  ['2027-07-01T04:00:00Z', '2027-07'],
  ['2028-01-01T04:59:59Z', '2027-12'],
])('the quota month at %s is %s', (timestamp, expectedMonth) => {
  expect(getQuotaMonth(new Date(timestamp))).toBe(expectedMonth);
});

test.each([
  { plansThisMonth: 2, month: '2027-01', expectedCount: 3 },
  { plansThisMonth: 6, month: '2027-01', expectedCount: 0 },
  { plansThisMonth: 5, month: '2027-02', expectedCount: 5 },
  { plansThisMonth: 5, month: '2026-12', expectedCount: 0 },
])(
  '$plansThisMonth plans in 2027-01 leave $expectedCount when the phone reads $month',
  ({ plansThisMonth, month, expectedCount }) => {
    const profile = { plansThisMonth, monthlyPlanLimit: 5, quotaMonth: '2027-01' };

    expect(countRemainingPlans(profile, month)).toBe(expectedCount);
  },
);
