import { createStep, createTask } from '@test/fixtures/plans';

import { addCalendarDays } from './calendarDate';
import { buildReminders, MAX_REMINDER_COUNT } from './reminderSchedule';

// jest.config.js sets the zone to America/New_York.
const NOW = new Date('2027-03-10T08:00:00-05:00');

const createStepWithTasks = (dueDates, overrides = {}) =>
  createStep({ tasks: dueDates.map((dueDate) => createTask({ dueDate })), ...overrides });

const getTimes = (steps, time = '09:00', now = NOW) =>
  buildReminders({ steps }, time, now).map(({ timeMs }) => new Date(timeMs).toISOString());

test('schedules one reminder on each day that has an open task', () => {
  const step = createStepWithTasks(['2027-03-12', '2027-03-10', '2027-03-12']);

  expect(getTimes([step])).toEqual(['2027-03-10T14:00:00.000Z', '2027-03-12T14:00:00.000Z']);
});

test('keeps the wall-clock time when daylight saving starts', () => {
  const step = createStepWithTasks(['2027-03-13', '2027-03-14']);

  expect(getTimes([step])).toEqual(['2027-03-13T14:00:00.000Z', '2027-03-14T13:00:00.000Z']);
});

test('keeps the wall-clock time when daylight saving ends', () => {
  const step = createStepWithTasks(['2027-11-06', '2027-11-07']);

  expect(getTimes([step])).toEqual(['2027-11-06T13:00:00.000Z', '2027-11-07T14:00:00.000Z']);
});

test('moves a skipped time to 3:30 on the same day', () => {
  expect(getTimes([createStepWithTasks(['2027-03-14'])], '02:30')).toEqual([
    '2027-03-14T07:30:00.000Z',
  ]);
});

test('schedules a repeated time once', () => {
  expect(getTimes([createStepWithTasks(['2027-11-07'])], '01:30')).toEqual([
    '2027-11-07T05:30:00.000Z',
  ]);
});

test('omits a time that has passed', () => {
  expect(getTimes([createStepWithTasks(['2027-03-09', '2027-03-10'])], '08:00')).toEqual([]);
});

test('omits done tasks and the tasks of a done step', () => {
  const doneTask = createTask({ dueDate: '2027-03-11', done: true });
  const steps = [
    createStep({ tasks: [doneTask, createTask({ dueDate: '2027-03-12' })] }),
    createStepWithTasks(['2027-03-13'], { done: true, isDeadline: true, dueDate: '2027-03-20' }),
  ];

  expect(getTimes(steps)).toEqual(['2027-03-12T14:00:00.000Z']);
});

test('counts the items that will be overdue, as Today does', () => {
  const steps = [createStepWithTasks(['2027-03-01', '2027-03-11', '2027-03-12'])];

  const reminders = buildReminders({ steps }, '09:00', NOW);

  expect(reminders.map(({ itemCount }) => itemCount)).toEqual([2, 3]);
});

test('adds a reminder on the day before a deadline', () => {
  const steps = [createStep({ isDeadline: true, dueDate: '2027-03-15' })];

  expect(buildReminders({ steps }, '09:00', NOW)).toMatchObject([
    { timeMs: Date.parse('2027-03-14T09:00-04:00'), itemCount: 0, precedesDeadline: true },
    { timeMs: Date.parse('2027-03-15T09:00-04:00'), itemCount: 1, precedesDeadline: false },
  ]);
});

test("merges a deadline reminder with that day's task reminder", () => {
  const steps = [createStepWithTasks(['2027-03-11'], { isDeadline: true, dueDate: '2027-03-12' })];

  expect(buildReminders({ steps }, '09:00', NOW)).toMatchObject([
    { itemCount: 1, precedesDeadline: true },
  ]);
});

test('keeps a late deadline and the earliest days within the limit', () => {
  const dueDates = Array.from({ length: 100 }, (_, index) => addCalendarDays('2027-03-01', index));
  const deadline = createStep({ isDeadline: true, dueDate: '2027-12-02' });

  const times = getTimes([createStepWithTasks(dueDates), deadline]);

  expect(times).toHaveLength(MAX_REMINDER_COUNT);
  expect([times[0], times.at(-1)]).toEqual([
    '2027-03-10T14:00:00.000Z',
    '2027-12-01T14:00:00.000Z',
  ]);
});
