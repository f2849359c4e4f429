import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { press } from '@test/interactions';
import { getDate, renderHome, returnToForeground } from '@test/planScreens';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Plan, Task } from '@/api/generated/schema';

const createPlanWithTasks = (...tasks: Partial<Task>[]) =>
  createPlan({
    steps: [createStep({ tasks: tasks.map(createTask) }), createStep({ dueDate: getDate(90) })],
  });

async function renderToday(...plans: Plan[]) {
  const result = await renderHome(plans);
  await press('tab', 'Today');
  return result;
}

function setClock(timestamp: string) {
  jest.useFakeTimers({ advanceTimers: true, now: new Date(timestamp) });
}

afterEach(() => jest.useRealTimers());

test('names an overdue task as overdue and lists it first', async () => {
  await renderToday(
    createPlanWithTasks({ title: 'Due now' }, { title: 'Late', dueDate: getDate(-1) }),
  );

  const checkboxes = await screen.findAllByRole('checkbox');

  expect(checkboxes.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
    'Late',
    'Due now',
  ]);
  expect(screen.getByText(/^Overdue · /)).toBeOnTheScreen();
});

test('a ticked task stays listed and can be unticked', async () => {
  await renderToday(createPlanWithTasks({ title: 'Call' }, { title: 'Visit' }));
  await press('checkbox', 'Call');
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();

  await press('checkbox', 'Call');

  expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
});

test('a ticked task is no longer listed after leaving the tab', async () => {
  await renderToday(createPlanWithTasks({ title: 'Call' }, { title: 'Visit' }));
  await press('checkbox', 'Call');

  await press('tab', 'Plans');
  await press('tab', 'Today');

  expect(screen.queryByRole('checkbox', { name: 'Call' })).toBeNull();
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('a clear day shows what is next', async () => {
  await renderToday(createPlanWithTasks({ title: 'Visit', dueDate: getDate(1) }));

  expect(await screen.findByText('The next task is due tomorrow.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Visit' })).toBeOnTheScreen();
});

test('a task is due today at 21:30 in New York, and overdue on the next morning', async () => {
  setClock('2027-03-14T21:30:00-04:00');
  await renderToday(createPlanWithTasks({ dueDate: '2027-03-14' }));
  expect(await screen.findByRole('heading', { name: 'Due today' })).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-03-15T07:00:00-04:00'));
  await returnToForeground();

  expect(screen.getByText('Overdue · Sun, Mar 14')).toBeOnTheScreen();
});

test('rolls over at midnight while the screen is open', async () => {
  setClock('2027-03-14T23:50:00-04:00');
  await renderToday(createPlanWithTasks({ dueDate: '2027-03-15' }));
  await screen.findByText('Nothing due today');

  await act(() => jest.advanceTimersByTime(11 * 60_000));

  expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
});

test('switching plans shows the tasks of the chosen plan', async () => {
  const otherPlan = { ...createPlanWithTasks({ title: 'Other task' }), subjectLabel: 'J.D.' };
  await renderToday(createPlanWithTasks({ title: 'Call' }), otherPlan);

  await press('button', /^Switch plan/);
  await press('radio', /^J\.D\./);

  expect(await screen.findByRole('checkbox', { name: 'Other task' })).toBeOnTheScreen();
});

describe('finishing a step', () => {
  test('plays a success haptic and tells a screen reader', async () => {
    const { services } = await renderToday(createPlanWithTasks({ title: 'Call' }));

    await press('checkbox', 'Call');

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('status')).toHaveTextContent(/Step done1 of 2 steps done/);
    if (Platform.OS === 'ios') {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Step done, 1 of 2 steps done.',
      );
    }
  });

  test('is withdrawn by an undo', async () => {
    await renderToday(createPlanWithTasks({ title: 'Call' }));
    await press('checkbox', 'Call');

    await press('checkbox', 'Call');

    expect(screen.queryByText('Step done')).toBeNull();
  });

  test('on another phone is not marked here', async () => {
    const { services, serverPlans } = await renderToday(createPlanWithTasks({ title: 'Call' }));
    await screen.findByRole('checkbox', { name: 'Call' });

    serverPlans[0]!.steps[0]!.done = true;
    serverPlans[0]!.revision += 1;
    await returnToForeground();

    await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'Call' })).toBeNull());
    expect(services.haptics.playSuccess).not.toHaveBeenCalled();
  });
});
