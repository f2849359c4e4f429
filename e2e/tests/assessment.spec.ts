import { expect, test } from '@playwright/test';

import type { Plan } from '../../mobile/src/api/generated/schema';
import { createDraft, createUser, generatePlan, getDate, getJson } from '../support/api';
import { signIn } from '../support/app';
import { answerThroughCounty, failNextGeneration } from '../support/assessment';
import { pressButton } from '../support/interactions';

test('the assessment resumes at section 3 after the app is killed', async ({ page }) => {
  await signIn(page, await createUser());
  await answerThroughCounty(page, 'Durham');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Step 3 of 6' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'County, Durham County' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Not yet' })).toBeChecked();
});

for (const county of ['Wake', 'Tyrrell']) {
  test(`a complete assessment in ${county} becomes a plan with local help`, async ({ page }) => {
    const user = await createUser();
    await signIn(page, user);
    await answerThroughCounty(page, county);
    await pressButton(page, 'Next');
    await page.getByRole('checkbox', { name: /^Housing/ }).click();
    await page.getByRole('checkbox', { name: /^Jobs/ }).click();
    await pressButton(page, 'Next');
    await pressButton(page, 'Next');

    await pressButton(page, 'Make the plan');

    await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
    const [{ id }] = await getJson(user, '/plans');
    const { title, steps, resources }: Plan = await getJson(user, `/plans/${id}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    expect([...new Set(steps.map(({ phase }) => phase))]).toEqual(['h72', 'd30', 'd90', 'm6']);
    for (const step of steps) {
      expect(step.dueDate >= getDate()).toBe(true);
      expect(step.resourceIds.length).toBeLessThanOrEqual(3);
    }
    expect(resources).toContainEqual(expect.objectContaining({ county }));
    for (const resource of resources.filter(({ isStatewide }) => !isStatewide)) {
      expect([resource.county, ...resource.serviceCounties]).toContain(county);
    }
  });
}

test('New plan is disabled after five plans this month', async ({ page }) => {
  const user = await createUser();
  await Promise.all(Array.from({ length: 5 }, () => generatePlan(user)));

  await signIn(page, user);

  const newPlanButton = page.getByRole('button', { name: /^New plan/ });
  await expect(newPlanButton).toBeDisabled();
  await expect(newPlanButton).toContainText('Limit reached, resets on the 1st');
});

test('a model timeout uses no quota, and Retry makes the plan', async ({ page }) => {
  const user = await createUser();
  await createDraft(user);
  await Promise.all([failNextGeneration(user), signIn(page, user)]);
  await pressButton(page, /^Continue/);

  await pressButton(page, 'Make the plan');

  await expect(page.getByText('It took too long.')).toBeVisible();
  expect(await getJson(user, '/plans')).toMatchObject([{ status: 'failed' }]);
  expect(await getJson(user, '/profile')).toMatchObject({ plansThisMonth: 0 });
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
});
