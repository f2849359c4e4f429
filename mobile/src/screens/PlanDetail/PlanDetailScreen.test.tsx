import { createErrorResponse } from '@test/fakes/server';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { createResource } from '@test/fixtures/resources';
import { press } from '@test/interactions';
import { renderHome, returnToForeground } from '@test/planScreens';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Plan } from '@/api/generated/schema';
import * as CheckboxModule from '@/components/Checkbox';

async function renderPlan(overrides: Partial<Plan> = {}) {
  const result = await renderHome([createPlan({ steps: [createStep()], ...overrides })]);
  await press('button', /^Open plan/);
  await screen.findByRole('button', { name: 'Export' });
  return result;
}

function createLargePlan() {
  const resource = createResource();
  const steps = Array.from({ length: 35 }, (_, index) =>
    createStep({ title: `Step ${index}`, resourceIds: [resource.id], tasks: [createTask()] }),
  );
  return { steps, resources: [resource] };
}

afterEach(() => jest.restoreAllMocks());

test('a tick and its acknowledgement re-render its row and the progress, and no other row', async () => {
  const checkboxSpy = jest.spyOn(CheckboxModule, 'Checkbox');
  const { serverPlans } = await renderPlan(createLargePlan());
  checkboxSpy.mockClear();

  await press('checkbox', 'Step 4');
  await waitFor(() => expect(serverPlans[0]?.steps[4]?.done).toBe(true));
  await returnToForeground();

  const renderedLabels = new Set(checkboxSpy.mock.calls.map(([{ label }]) => label));
  expect([...renderedLabels]).toEqual(['Step 4']);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 3 });
});

test('of 35 steps only the first are rendered', async () => {
  await renderPlan(createLargePlan());

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(20);
});

test.each([
  ['catalog', false],
  ['chat', true],
] as const)('a %s plan mentions AI: %s', async (planner, isExpected) => {
  await renderPlan({ planner });

  expect(screen.queryByText(/\bAI\b/) !== null).toBe(isExpected);
  expect(screen.getByText(/not legal or medical advice/)).toBeOnTheScreen();
});

test('a legal step with a deadline is marked as a deadline', async () => {
  await renderPlan({ steps: [createStep({ kind: 'legal', isDeadline: true })] });

  expect(screen.getByText('Deadline')).toBeOnTheScreen();
});

test('a deadline step shows the date of its next task', async () => {
  const tasks = [createTask({ dueDate: '2090-02-20' })];
  await renderPlan({ steps: [createStep({ isDeadline: true, dueDate: '2090-08-18', tasks })] });

  expect(screen.getByText('Next task Feb 20, 2090')).toBeOnTheScreen();
});

test('a military plan says separation and never release', async () => {
  await renderPlan({ transitionType: 'military', steps: [createStep({ isBeforeRelease: true })] });
  expect(screen.getByRole('heading', { name: 'Before separation' })).toBeOnTheScreen();

  await press('button', /^Separation date/);

  expect(screen.queryAllByText(/release/i)).toEqual([]);
});

test.each(['Export', 'Share'])('%s says offline that it needs a connection', async (name) => {
  const { services } = await renderPlan();
  await act(() => services.network.setOnline(false));

  await press('button', name);

  expect(screen.getByText(/^Export and Share need a connection/)).toBeOnTheScreen();
});

test('ticking the last step marks the whole plan', async () => {
  await renderPlan();

  await press('checkbox', 'Test step');

  expect(screen.getByText('The whole plan is done')).toBeOnTheScreen();
});

test('a plan deleted on another phone says so', async () => {
  const { serverPlans } = await renderPlan();

  serverPlans.pop();
  await returnToForeground();

  expect(await screen.findByText('This plan is gone')).toBeOnTheScreen();
});

describe('adding a step', () => {
  const findNameField = () => screen.findByLabelText('What needs to be done?');

  test('keeps the typed name when the sheet is closed', async () => {
    await renderPlan();
    await press('button', 'Add a step');
    await fireEvent.changeText(await findNameField(), 'Get boots');

    await press('button', 'Close');
    await press('button', 'Add a step');

    expect(await findNameField()).toHaveDisplayValue('Get boots');
  });

  test('explains a full plan and keeps the name', async () => {
    const { services } = await renderPlan();
    services.server.handle('POST /plans/:id/steps', () =>
      createErrorResponse(409, 'step_limit_reached'),
    );
    await press('button', 'Add a step');
    await fireEvent.changeText(await findNameField(), 'Get boots');
    await press('radio', 'Jobs');

    await press('button', 'Add step');

    expect(await screen.findByText(/^This plan is full/)).toBeOnTheScreen();
    expect(await findNameField()).toHaveDisplayValue('Get boots');
  });
});
