import { expect, type Page, test } from '@playwright/test';

import {
  createDraft,
  createUser,
  generatePlan,
  getDate,
  runServerCode,
  type TestUser,
} from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import { chooseDate, failNextGeneration } from '../support/assessment';
import {
  captureAfterText,
  captureAroundText,
  captureScreen,
  suspendLongTimers,
} from '../support/capture';
import { API_URL } from '../support/environment';
import { pressButton } from '../support/interactions';

const ANSWERS = {
  needs: ['housing', 'employment', 'health', 'legal', 'financial'],
  supervisionType: 'post_release',
  hasHousing: 'no',
  takesMedication: 'yes',
};
const FUTURE_SEPARATION = {
  transitionType: 'military',
  isVeteran: true,
  releaseStatus: 'pre_release',
  releaseDate: getDate(200),
  county: 'Cumberland',
};

/** Generates a plan with two steps done and one overdue. */
async function generatePlanInProgress(user: TestUser, answers: object = {}, label = '') {
  const plan = await generatePlan(user, { ...ANSWERS, ...answers }, label);
  const [, second, third, fourth] = plan.steps;
  await user.api.patch(`/steps/${second.id}`, { data: { done: true } });
  await user.api.patch(`/steps/${third.id}`, { data: { done: true } });
  await user.api.patch(`/steps/${fourth.id}`, { data: { dueDate: getDate(-2) } });
  return plan;
}

async function generateFailedPlan(user: TestUser) {
  await failNextGeneration(user);
  await user.api.post('/plans/generate', { data: { assessmentId: await createDraft(user) } });
}

async function openStep(page: Page, title: string) {
  await pressButton(page, /^Open plan/);
  await page.getByRole('button', { name: `Open step, ${title}` }).click();
}

test('no plan', async ({ page }) => {
  await signIn(page, await createUser());
  await captureAfterText(page, 'No plan yet', 'home-empty');
  await openTab(page, 'Today');
  await captureAfterText(page, 'No plan yet', 'today-empty');
  await openTab(page, 'Plans');
  await captureAfterText(page, 'No plan yet', 'plans-empty');
});

test('loading and error', async ({ page }) => {
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/plans`, (route) => failure.then(() => route.abort()));
  await signIn(page, await createUser());
  await captureAfterText(page, '5 of 5 left', 'home-loading');
  await openTab(page, 'Today');
  await captureScreen(page, 'today-loading');
  await openTab(page, 'Plans');
  await captureScreen(page, 'plans-loading');
  failRequests();
  await openTab(page, 'Today');
  await captureAfterText(page, "Can't connect", 'today-error');
  await openTab(page, 'Home');
  await captureAfterText(page, "Can't connect", 'home-error');
  await openTab(page, 'Plans');
  await captureAfterText(page, "Can't connect", 'plans-error');
});

test('Home and Today', async ({ page }) => {
  const user = await createUser();
  await generatePlanInProgress(user);
  await signIn(page, user);
  await captureAfterText(page, 'Active plan', 'home');
  await openTab(page, 'Today');
  await page.getByRole('checkbox').first().click();
  await captureAfterText(page, /^\d+ of \d+ done$/, 'today');
  await setOnline(page, false);
  await page.getByRole('checkbox').nth(2).click();
  await captureAfterText(page, /^\d+ of \d+ done$/, 'today-offline');
});

test('Plan Detail', async ({ page }) => {
  const user = await createUser();
  const plan = await generatePlanInProgress(user);
  await signIn(page, user);
  await pressButton(page, /^Open plan/);
  await captureAfterText(page, 'Release date', 'plan');
  await pressButton(page, /^Release date/);
  await captureAfterText(page, 'Move the dates', 'plan-reschedule');
  await chooseDate(page, getDate(90), /^New date/);
  await captureAfterText(page, 'Only the dates move', 'plan-reschedule-far');
  await pressButton(page, 'Close');
  // A browser does not report rows that a resize moved, so the list is opened again.
  await pressButton(page, 'Back');
  await pressButton(page, /^Open plan/);
  await pressButton(page, 'Go to First 30 days');
  await captureScreen(page, 'plan-steps');
  await pressButton(page, 'Add a step');
  await pressButton(page, 'Add step');
  await captureAfterText(page, 'Give the step a name', 'plan-add-step');
  await setOnline(page, false);
  await captureAfterText(page, 'needs a connection', 'plan-add-step-offline');
  await pressButton(page, 'Close');
  await captureAroundText(page, 'Offline. You can keep going', 'plan-offline');
  await setOnline(page, true);
  await user.api.delete(`/plans/${plan.id}`);
  await captureAfterText(page, 'This plan is gone', 'plan-deleted');
});

test('Plan Detail without a saved copy, and without steps', async ({ page }) => {
  const user = await createUser();
  const plan = await generatePlan(user);
  for (const { id } of plan.steps) await user.api.delete(`/steps/${id}`);
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/plans/${plan.id}`, (route) => failure.then(() => route.abort()));
  await signIn(page, user);
  await openTab(page, 'Plans');
  await pressButton(page, /^Open plan/);
  await captureScreen(page, 'plan-loading');
  failRequests();
  await captureAfterText(page, "Can't connect", 'plan-error');
  await page.unroute(`${API_URL}/plans/${plan.id}`);
  await pressButton(page, 'Retry');
  await captureAroundText(page, 'No steps in this plan', 'plan-no-steps');
});

test('Step Detail', async ({ page }) => {
  const user = await createUser();
  const plan = await generatePlan(user, ANSWERS);
  const step = plan.steps.find(({ isDeadline }: { isDeadline: boolean }) => isDeadline);
  const resourceIds = plan.resources.slice(0, 2).map(({ id }: { id: string }) => id);
  await user.api.patch(`/steps/${step.id}`, { data: { resourceIds } });
  await page.route(`${API_URL}/plans/${plan.id}`, async (route) => {
    const response = await route.fetch();
    if (response.status() !== 200) return route.fulfill({ response });
    const json = await response.json();
    json.resources[1].active = false;
    return route.fulfill({ response, json });
  });
  await signIn(page, user);
  await openStep(page, step.title);
  await captureAfterText(page, 'Legal help and ID', 'step');
  await captureAroundText(page, /^Tasks$/, 'step-tasks');
  await captureAroundText(page, 'Find more help', 'step-resources');
  await page.getByLabel('Notes').fill('Front desk said to come at 9. Bring both papers.');
  await captureScreen(page, 'step-notes', page.getByLabel('Notes'));
  await captureAroundText(page, 'Remove this step', 'step-end');
  await pressButton(page, 'Remove this step');
  await captureAfterText(page, 'gone for good', 'step-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add a task');
  await captureAfterText(page, 'What needs to be done', 'step-add-task');
  await pressButton(page, 'Close');
  await chooseDate(page, getDate(9), /^Due date/);
  await captureAfterText(page, 'The real deadline does not move', 'step-deadline');
  await pressButton(page, 'Keep the date');
  await user.api.delete(`/steps/${step.id}`);
  await captureAfterText(page, 'This step is gone', 'step-deleted');
});

test('before separation, and milestones', async ({ page }) => {
  const user = await createUser({ role: 'veteran' });
  const plan = await generatePlan(user, FUTURE_SEPARATION);
  for (const { id, phase } of plan.steps.slice(0, -1)) {
    if (phase === 'h72')
      await user.api.patch(`/steps/${id}`, { data: { done: id !== plan.steps[0].id } });
  }
  await user.api.patch(`/steps/${plan.steps[0].id}`, { data: { dueDate: getDate(60) } });
  await signIn(page, user);
  await captureAfterText(page, 'Nothing due today', 'home-clear');
  await openTab(page, 'Today');
  await captureAfterText(page, 'Up next', 'today-clear');
  await openTab(page, 'Home');
  await pressButton(page, /^Open plan/);
  await captureAfterText(page, 'Separation date', 'plan-military');

  await suspendLongTimers(page);
  const checkbox = page.getByRole('checkbox', { name: plan.steps[0].title });
  await checkbox.click();
  await captureAfterText(page, /: all done$/, 'milestone-phase');
  for (const { id } of plan.steps) await user.api.patch(`/steps/${id}`, { data: { done: true } });
  await expect(page.getByRole('progressbar')).toHaveText('100%');
  await checkbox.uncheck();
  await checkbox.check();
  await captureAfterText(page, 'The whole plan is done', 'milestone-plan');
  // The milestone's suspended timer would keep it over the next screens.
  await page.reload();
  await captureAfterText(page, 'Every step is done', 'home-finished');
  await openTab(page, 'Today');
  await captureAfterText(page, 'Every step is done', 'today-finished');
});

test('Plans of a case manager', async ({ page }) => {
  const user = await createUser({ role: 'professional', county: 'Durham' });
  const client = { subjectType: 'client' };
  const archivedPlan = await generatePlan(user, { ...client, county: 'Tyrrell' }, 'R.S.');
  await user.api.patch(`/plans/${archivedPlan.id}`, { data: { status: 'archived' } });
  await generatePlan(user, { ...client, ...FUTURE_SEPARATION }, 'M.T.');
  await generatePlanInProgress(user, { ...client, county: 'Durham' }, 'J.D.');
  await signIn(page, user);
  await openTab(page, 'Today');
  await pressButton(page, /^Switch plan/);
  await captureAfterText(page, 'plan you pick', 'today-switcher');
  await pressButton(page, 'Close');
  await openTab(page, 'Plans');
  await captureAfterText(page, 'For J.D.', 'plans');
  await pressButton(page, /^Options for .*M\.T\./);
  await captureAfterText(page, 'Rename', 'plans-menu');
  await pressButton(page, 'Rename');
  await captureAfterText(page, 'Plan name', 'plans-rename');
  await pressButton(page, 'Close');
  await pressButton(page, /^Options for .*M\.T\./);
  await pressButton(page, 'Delete');
  await captureAfterText(page, 'gone for good', 'plans-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Show archived/);
  await captureAroundText(page, 'For R.S.', 'plans-archived');
  await pressButton(page, /^Open plan.*R\.S\./);
  await captureAfterText(page, 'This plan is archived', 'plan-archived');
});

test('unfinished work and the limit', async ({ page }) => {
  const user = await createUser();
  await generateFailedPlan(user);
  await createDraft(user, { subjectType: 'loved_one' }, 'A.B.');
  await signIn(page, user);
  await captureAfterText(page, "We couldn't make this plan", 'home-failed');
  await openTab(page, 'Plans');
  await captureAfterText(page, 'Not finished yet', 'plans-unfinished');
  await runServerCode(`
from tests.factories import GenerationLogFactory
GenerationLogFactory.create_batch(5, user=User.objects.get(pk="${user.id}"))`);
  await page.reload();
  await captureAroundText(page, 'Limit reached', 'home-limit');
  await openTab(page, 'Plans');
  await captureAfterText(page, 'Limit reached', 'plans-limit');
});
