import { createPlan, createStep } from '@test/fixtures/plans';
import { createResource } from '@test/fixtures/resources';
import { chooseDate, press } from '@test/interactions';
import { getDate, renderHome, reportAppState, returnToForeground } from '@test/planScreens';
import { restartApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Resource, Step } from '@/api/generated/schema';

async function renderStep(overrides: Partial<Step> = {}, resources: Resource[] = []) {
  const step = createStep({ resourceIds: resources.map(({ id }) => id), ...overrides });
  const { services, serverPlans } = await renderHome([createPlan({ steps: [step], resources })]);
  await press('button', /^Open step/);
  await screen.findByLabelText('Notes');
  const serverPlan = serverPlans[0]!;
  return { services, serverPlan, serverStep: serverPlan.steps[0]! };
}

async function typeNotes(text: string) {
  await fireEvent(screen.getByLabelText('Notes'), 'focus');
  await fireEvent.changeText(screen.getByLabelText('Notes'), text);
}

describe('the step checkbox', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    [0, false],
    [500, true],
  ])('pressed %i ms after the screen opens is checked: %s', async (delayMs, checked) => {
    await renderStep();
    await act(() => jest.advanceTimersByTimeAsync(delayMs));

    await press('checkbox', 'Step done');

    expect(screen.getByRole('checkbox', { name: 'Step done', checked })).toBeOnTheScreen();
  });
});

describe('notes', () => {
  test('reach the server when the screen is left right after typing', async () => {
    const { serverStep } = await renderStep();
    await typeNotes('Ask for the intake desk');

    await press('button', 'Back');

    await waitFor(() => expect(serverStep.notes).toBe('Ask for the intake desk'));
  });

  test('typed offline survive the app being closed', async () => {
    const { services } = await renderStep();
    await act(() => services.network.setOnline(false));
    await typeNotes('Bus 7');
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();

    await reportAppState('background');
    await restartApp(services);
    await press('button', /^Open step/);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Bus 7');
  });

  test('are queued at once when the app moves to the background', async () => {
    const { services } = await renderStep();
    await act(() => services.network.setOnline(false));
    await typeNotes('Bus 7');

    await reportAppState('background');

    expect(screen.getByText(/1 change waiting/)).toBeOnTheScreen();
  });

  test('are not replaced by a refetch during typing', async () => {
    const { serverPlan, serverStep } = await renderStep();
    await typeNotes('Mine');
    await waitFor(() => expect(serverStep.notes).toBe('Mine'));

    Object.assign(serverStep, { notes: 'From another phone', title: 'Refetched' });
    serverPlan.revision += 1;
    await returnToForeground();

    await screen.findByRole('heading', { name: 'Refetched' });
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Mine');
  });

  test('say when they reach 2,000 characters', async () => {
    await renderStep();

    await typeNotes('a'.repeat(2000));

    expect(screen.getByLabelText('Notes')).toHaveProp('maxLength', 2000);
    expect(screen.getByText(/no room for more/)).toBeOnTheScreen();
  });
});

describe('the due date', () => {
  test('of a routine step changes at once', async () => {
    const { serverStep } = await renderStep();

    await chooseDate(/^Due date/, getDate(5));

    await waitFor(() => expect(serverStep.dueDate).toBe(getDate(5)));
  });

  test('of a deadline changes only after a warning', async () => {
    const { serverStep } = await renderStep({ isDeadline: true });
    await chooseDate(/^Due date/, getDate(5));
    expect(await screen.findByText('The real deadline does not move')).toBeOnTheScreen();
    expect(serverStep.dueDate).toBe(getDate(0));

    await press('button', 'Change it in my plan');

    await waitFor(() => expect(serverStep.dueDate).toBe(getDate(5)));
  });
});

test('shows the mark, the source and the review date', async () => {
  await renderStep({
    kind: 'safety',
    sourceUrl: 'https://www.example.org/a',
    reviewedOn: '2027-01-05',
  });

  expect(screen.getByText('Safety')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /example\.org\sLast reviewed January 5, 2027$/ }),
  ).toBeOnTheScreen();
});

test('one tap calls the fallback line', async () => {
  const { services } = await renderStep({
    fallbackLine: { name: 'Test line', phone: '919-555-0100' },
  });

  await press('button', /^Test line/);

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+19195550100');
});

test('an inactive resource is marked and can be removed', async () => {
  const [active, inactive] = [createResource(), createResource({ active: false })];
  const { serverStep } = await renderStep({}, [active, inactive]);
  expect(screen.getByText('No longer available')).toBeOnTheScreen();

  await press('button', /^Remove from step/);

  await waitFor(() => expect(serverStep.resourceIds).toEqual([active.id]));
});

test.each([
  ['Add a task', 'Add task'],
  ['Remove this step', 'Remove step'],
])('%s says offline that it needs a connection', async (action, confirmation) => {
  const { services } = await renderStep();
  await act(() => services.network.setOnline(false));

  await press('button', action);

  expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: confirmation })).toBeDisabled();
});

test('a step removed on another phone says so', async () => {
  const { serverPlan } = await renderStep();

  serverPlan.steps.pop();
  serverPlan.revision += 1;
  await returnToForeground();

  expect(await screen.findByText('This step is gone')).toBeOnTheScreen();
});
