import { expect, test } from '@playwright/test';

import { createUser, generatePlan, getJson } from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import {
  DANVILLE_VIRGINIA,
  getResourceRows,
  grantLocation,
  openDirectory,
  searchDirectory,
} from '../support/directory';
import { pickCounty } from '../support/interactions';

test('acceptance 7: Housing and the veteran toggle list only those resources in Wake', async ({
  page,
}) => {
  const user = await openDirectory(page);
  const expectedNames: string[] = (await getJson(user, '/resources'))
    .filter(
      (resource: any) =>
        resource.active &&
        resource.county === 'Wake' &&
        resource.veteranFocused &&
        resource.categories.includes('housing'),
    )
    .map((resource: any) => resource.name);

  await page.getByRole('radio', { name: 'Housing' }).click();
  await page.getByRole('checkbox', { name: 'For veterans' }).click();

  expect(expectedNames.length).toBeGreaterThan(1);
  await expect(getResourceRows(page)).toHaveCount(expectedNames.length);
  await expect(getResourceRows(page)).toContainText(expectedNames);
});

test('acceptance 8: a position outside NC shows the message with a county picker', async ({
  page,
}) => {
  await grantLocation(page, DANVILLE_VIRGINIA);

  await openDirectory(page);

  await expect(page.getByText('Resources are available for North Carolina only')).toBeVisible();
  await pickCounty(page, 'Caswell');
  await expect(page.getByText(/places in Caswell County/)).toBeVisible();
});

test('a misspelled search finds a resource that can be added to a plan', async ({ page }) => {
  const user = await createUser({ role: 'self', county: 'Wake' });
  const plan = await generatePlan(user);
  const step = plan.steps.find(({ resourceIds }: any) => resourceIds.length < 3);
  await signIn(page, user);
  await openTab(page, 'Directory');

  await searchDirectory(page, 'cary libary');
  await page.getByRole('button', { name: /^Cary Regional Library/ }).click();
  await page.getByRole('button', { name: 'Add to plan' }).click();
  await page.getByRole('dialog').getByRole('button', { name: step.title, exact: true }).click();

  await expect
    .poll(async () => (await getJson(user, `/plans/${plan.id}`)).resources)
    .toContainEqual(expect.objectContaining({ name: 'Cary Regional Library' }));
});

test('after an offline restart, the saved copy can be searched and opened', async ({ page }) => {
  await openDirectory(page);
  await searchDirectory(page, 'food stamps');
  await expect(getResourceRows(page).first()).toContainText('Social Services');
  await setOnline(page, false);
  await page.reload();
  await openTab(page, 'Directory');

  await expect(page.getByText('Saved copy')).toBeVisible();
  await searchDirectory(page, 'probation');
  await page.getByRole('button', { name: /^Wake County Probation/ }).click();

  await expect(page.getByRole('heading', { name: /Probation and Parole Office/ })).toBeVisible();
});

test('dragging the map sheet up expands it', async ({ page }) => {
  await openDirectory(page);
  await page.getByRole('tab', { name: 'Map' }).click();

  await page.getByText(/no pin on the map/).hover();
  await page.mouse.down();
  await page.mouse.move(150, 180, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show more of the map' })).toBeVisible();
});
