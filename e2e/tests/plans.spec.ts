import { expect, type Page, test } from '@playwright/test';

import {
  createUser,
  generatePlan,
  getDate,
  getJson,
  runServerCode,
  type TestUser,
} from '../support/api';
import { signIn } from '../support/app';
import { chooseDate } from '../support/assessment';
import { chooseOption, pressButton } from '../support/interactions';

async function openPlan(page: Page, user: TestUser) {
  await signIn(page, user);
  await pressButton(page, /^Open plan/);
}

test('completing the tasks of one of four steps ticks it and reads 25%', async ({ page }) => {
  const user = await createUser();
  await runServerCode(`
from tests.factories import PlanFactory, StepFactory, TaskFactory
plan = PlanFactory(user=User.objects.get(pk="${user.id}"))
for phase in ["h72", "d30", "d90", "m6"]:
    step = StepFactory(plan=plan, phase=phase, title=f"Step of {phase}")
    TaskFactory(step=step, title="First task")
    TaskFactory(step=step, title="Second task")`);
  await openPlan(page, user);
  await pressButton(page, /^Open step, Step of h72/);

  await page.getByRole('checkbox', { name: 'First task' }).click();
  await expect(page.getByRole('checkbox', { name: 'Step done' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Second task' }).click();

  await expect(page.getByRole('checkbox', { name: 'Step done' })).toBeChecked();
  await pressButton(page, 'Back');
  await expect(page.getByRole('checkbox', { name: 'Step of h72' })).toBeChecked();
  await expect(page.getByRole('progressbar')).toHaveText('25%');
  await expect.poll(async () => (await getJson(user, '/plans'))[0].percentDone).toBe(25);
});

test('a phase chip scrolls to a section that was not rendered', async ({ page }) => {
  const user = await createUser();
  await generatePlan(user, { needs: ['housing', 'employment', 'health', 'legal', 'financial'] });
  await openPlan(page, user);

  await pressButton(page, 'Go to 6 months');

  await expect(page.getByRole('heading', { name: '6 months' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Go to 6 months' })).toBeInViewport();
});

test('a step of their own takes a task and can be removed', async ({ page }) => {
  const user = await createUser();
  const plan = await generatePlan(user);
  await openPlan(page, user);

  await pressButton(page, 'Add a step');
  await page.getByLabel('What needs to be done?').fill('Get work boots');
  await chooseOption(page, 'Jobs');
  await pressButton(page, 'Add step');
  await pressButton(page, 'View');
  await expect(page.getByRole('heading', { name: 'Get work boots' })).toBeVisible();

  await pressButton(page, 'Add a task');
  await page.getByLabel('What needs to be done?').fill('Ask about a voucher');
  await pressButton(page, 'Add task');
  await expect(page.getByRole('checkbox', { name: 'Ask about a voucher' })).toBeVisible();

  await pressButton(page, 'Remove this step');
  await pressButton(page, 'Remove step');
  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
  expect((await getJson(user, `/plans/${plan.id}`)).stepCount).toBe(plan.stepCount);
});

test('a new release date moves the open steps and uses no quota', async ({ page }) => {
  const user = await createUser();
  const plan = await generatePlan(user, { releaseStatus: 'pre_release', releaseDate: getDate(30) });
  await openPlan(page, user);

  await pressButton(page, /^Release date/);
  await chooseDate(page, getDate(90), /^New date/);
  await pressButton(page, 'Move the dates');

  await expect(page.getByText('The dates are moved.')).toBeVisible();
  const { steps } = await getJson(user, `/plans/${plan.id}`);
  expect(steps.at(-1).dueDate > plan.steps.at(-1).dueDate).toBe(true);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'New plan, 4 of 5 left' })).toBeVisible();
});
