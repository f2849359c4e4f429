import { expect, type Page, test } from '@playwright/test';

import { createUser, generatePlan, getDate, getJson, type TestUser } from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import { pressButton } from '../support/interactions';

const findDueTask = (plan: any) =>
  plan.steps.flatMap((step: any) => step.tasks).find((task: any) => task.dueDate === getDate());

const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** Resolves once the socket is authenticated and Today is open. */
async function openToday(page: Page, user: TestUser) {
  const socketReady = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await signIn(page, user);
  await socketReady;
  await openTab(page, 'Today');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeHidden();
}

test('a task ticked offline is saved locally and reaches the server on reconnecting', async ({
  page,
}) => {
  const user = await createUser();
  const plan = await generatePlan(user);
  const { title } = findDueTask(plan);
  const isDoneOnServer = async () => findDueTask(await getJson(user, `/plans/${plan.id}`)).done;
  await openToday(page, user);
  await expect(getCheckbox(page, title)).toBeVisible();
  await setOnline(page, false);

  await getCheckbox(page, title).click();
  await expect(getCheckbox(page, title)).toBeChecked();
  await page.reload();
  await expect(page.getByText('1 change waiting')).toBeVisible();
  expect(await isDoneOnServer()).toBe(false);
  await setOnline(page, true);

  await expect.poll(isDoneOnServer).toBe(true);
  await expect(page.getByText('change waiting')).toHaveCount(0);
});

test('a cold start offline opens a plan, step and resource never opened before', async ({
  page,
}) => {
  const user = await createUser();
  const plan = await generatePlan(user, { county: 'Tyrrell' });
  await generatePlan(user);
  await user.api.patch(`/plans/${plan.id}`, { data: { title: 'Older plan' } });
  const step = plan.steps.find(({ resourceIds }: any) => resourceIds.length > 0);
  const resource = plan.resources.find(({ id }: any) => id === step.resourceIds[0]);
  const prefetch = page.waitForResponse(
    (response) =>
      response.url().endsWith(`/plans/${plan.id}`) && response.request().method() === 'GET',
  );
  await signIn(page, user);
  await (await prefetch).finished();
  await openTab(page, 'Plans');
  await setOnline(page, false);

  await page.reload();
  await openTab(page, 'Plans');
  await pressButton(page, /^Open plan, Older plan/);
  await page.getByRole('button', { name: `Open step, ${step.title}` }).click();
  await expect(page.getByRole('checkbox', { name: step.tasks[0].title })).toBeVisible();
  await page.getByRole('button', { name: resource.name }).first().click();

  await expect(page.getByRole('heading', { name: resource.name })).toBeVisible();
});

test('a tick on one device shows on another', async ({ page, browser }) => {
  const user = await createUser();
  const { title } = findDueTask(await generatePlan(user));
  const otherPage = await browser.newPage();
  await Promise.all([openToday(page, user), openToday(otherPage, user)]);
  const otherCheckbox = otherPage.getByRole('checkbox', {
    name: title,
    exact: true,
    checked: false,
  });
  await expect(otherCheckbox).toBeVisible();

  await getCheckbox(page, title).click();

  await expect(otherCheckbox).toBeHidden();
});

test('revoking its token signs an idle device out', async ({ page }) => {
  const user = await createUser();
  const signInResponse = page.waitForResponse(
    (response) => response.url().endsWith('/auth/signin') && response.request().method() === 'POST',
  );
  await openToday(page, user);
  const { token } = await (await signInResponse).json();

  await user.api.post('/auth/signout', { headers: { Authorization: `Bearer ${token}` } });

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
