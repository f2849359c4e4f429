import { createErrorResponse } from '@test/fakes/server';
import { createPlan, createStep } from '@test/fixtures/plans';
import { press } from '@test/interactions';
import { getDate, renderHome } from '@test/planScreens';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Plan, Profile } from '@/api/generated/schema';

async function renderPlans(plans: Plan[], profile?: Partial<Profile>) {
  const result = await renderHome(plans, profile);
  await press('tab', 'Plans');
  return result;
}

async function chooseAction(name: string | RegExp, title = 'Test plan') {
  await press('button', `Options for ${title}`);
  await press('button', name);
}

const queryCard = () => screen.queryByRole('button', { name: /^Open plan/ });

test('a card gives the next due date, the overdue count and the percent done', async () => {
  const steps = [createStep({ done: true }), createStep({ dueDate: getDate(-1) }), createStep()];

  await renderPlans([createPlan({ steps })]);

  expect(
    await screen.findByRole('button', { name: /Next step due today, 1 step overdue, 33%$/ }),
  ).toBeOnTheScreen();
});

test('a case manager sees one heading for each client', async () => {
  const plans = ['J.D.', 'M.T.', 'J.D.'].map((subjectLabel) => createPlan({ subjectLabel }));

  await renderPlans(plans, { role: 'professional' });

  expect(await screen.findAllByRole('heading', { name: 'J.D.' })).toHaveLength(1);
  expect(screen.getByText('2 plans')).toBeOnTheScreen();
});

test('of 60 plans only the first are rendered', async () => {
  await renderPlans(Array.from({ length: 60 }, () => createPlan()));

  expect((await screen.findAllByRole('button', { name: /^Open plan/ })).length).toBeLessThan(20);
});

test('renaming sends the trimmed title', async () => {
  const { serverPlans } = await renderPlans([createPlan()]);
  await chooseAction('Rename');

  await fireEvent.changeText(await screen.findByLabelText('Plan name'), ' Spring plan ');
  await press('button', 'Save');

  await waitFor(() => expect(serverPlans[0]?.title).toBe('Spring plan'));
});

test('a blank title is refused beside its field', async () => {
  await renderPlans([createPlan()]);
  await chooseAction('Rename');

  await fireEvent.changeText(await screen.findByLabelText('Plan name'), '  ');
  await press('button', 'Save');

  expect(await screen.findByText('Give the plan a name.')).toBeOnTheScreen();
});

test('an archived plan leaves the list and can be restored', async () => {
  await renderPlans([createPlan()]);
  await chooseAction(/^Archive/);
  expect(queryCard()).toBeNull();

  await press('button', 'Show archived (1)');
  await chooseAction('Restore');

  expect(
    screen.getByRole('button', { name: /^Open plan, Test plan, Active plan/ }),
  ).toBeOnTheScreen();
});

test('Make active puts the plan on Home', async () => {
  await renderPlans([createPlan(), createPlan({ title: 'Older plan' })]);

  await chooseAction(/^Make active/, 'Older plan');
  await press('tab', 'Home');

  expect(await screen.findByRole('button', { name: /^Open plan, Older plan/ })).toBeOnTheScreen();
});

describe('deleting', () => {
  test('removes the plan only after confirmation', async () => {
    const { serverPlans } = await renderPlans([createPlan()]);
    await chooseAction('Delete');
    expect(serverPlans).toHaveLength(1);

    await press('button', 'Delete plan');

    expect(await screen.findByText('No plan yet — start the assessment.')).toBeOnTheScreen();
    expect(serverPlans).toHaveLength(0);
  });

  test('says offline that it needs a connection', async () => {
    const { services } = await renderPlans([createPlan()]);
    await chooseAction('Delete');

    await act(() => services.network.setOnline(false));

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete plan' })).toBeDisabled();
  });

  test('shows a server error in the dialog', async () => {
    const { services } = await renderPlans([createPlan()]);
    services.server.handle('DELETE /plans/:id', () => createErrorResponse(500, 'server_error'));
    await chooseAction('Delete');

    await press('button', 'Delete plan');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});

test('a failed plan offers Retry and help', async () => {
  await renderPlans([createPlan({ status: 'failed', title: '' })]);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get help now' })).toBeOnTheScreen();
});

test('at the limit, New plan is disabled and help is offered', async () => {
  await renderPlans([], { plansThisMonth: 5, quotaMonth: getDate(0).slice(0, 7) });

  const name = 'New plan, Limit reached, resets on the 1st';
  expect(await screen.findByRole('button', { name })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Get help now' })).toBeOnTheScreen();
});

test('a profile saved in an earlier month has its whole quota', async () => {
  await renderPlans([], { plansThisMonth: 5, quotaMonth: '2020-01' });

  expect(await screen.findByRole('button', { name: 'New plan, 5 of 5 left' })).toBeEnabled();
});
