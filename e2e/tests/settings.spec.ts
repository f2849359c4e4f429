import { expect, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createDraft, createUser, generatePlan, PASSWORD, runServerCode } from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import { deleteAccount, openSettings } from '../support/settings';

const MARKER = 'zqxjmarker';

const readPhoneStorage = (page: Page) => page.evaluate(() => ({ ...localStorage }));

/** Returns the models that hold a row whose id or foreign key is one of `ids`. */
const findModelsWithIds = (ids: string[]) =>
  runServerCode(`
from tests.user_data import USER_MODELS
ids = set(${JSON.stringify(ids)})
print([m._meta.label for m in USER_MODELS
       if any(ids & set(map(str, row)) for row in m.objects.values_list(
           *(f.attname for f in m._meta.fields if f.primary_key or f.is_relation)))])`);

test('account deletion signs out, refuses the old credentials and leaves no record', async ({
  page,
}) => {
  const user = await createUser();
  const plans = [await generatePlan(user), await generatePlan(user)];
  const parents = [user, ...plans, ...plans.flatMap((plan) => plan.steps)];
  await openSettings(page, user);

  await deleteAccount(page);

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect.poll(() => readPhoneStorage(page)).toEqual({});
  expect(await findModelsWithIds(parents.map(({ id }) => id))).toBe('[]');
  await signIn(page, user);
  await expect(page.getByText(/That email or password isn't right/)).toBeVisible();
});

test('an offline deletion survives a restart and completes on reconnection', async ({ page }) => {
  const user = await createUser();
  await openSettings(page, user);
  await setOnline(page, false);
  await deleteAccount(page);
  await expect(page.getByText('Deletion pending')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Deletion pending')).toBeVisible();
  await setOnline(page, true);

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect((await user.api.get('/profile', { failOnStatusCode: false })).status()).toBe(401);
});

test('a password change signs out the other device', async ({ page }) => {
  const user = await createUser();
  await openSettings(page, user);

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('New password', { exact: true }).fill('a different long phrase');
  await page.getByRole('button', { name: 'Save new password' }).click();

  await expect(page.getByText('Your password is changed.')).toBeVisible();
  expect((await user.api.get('/profile', { failOnStatusCode: false })).status()).toBe(401);
});

test("the data download holds the user's plan", async ({ page }) => {
  const user = await createUser();
  const plan = await generatePlan(user);
  await openSettings(page, user);

  await page.getByRole('button', { name: /^Download my data/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download', exact: true }).click(),
  ]);

  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data).toMatchObject({ account: { email: user.email }, plans: [{ title: plan.title }] });
});

test("the phone's storage holds no typed text, sent or unsent", async ({ page }) => {
  const user = await createUser({ role: 'professional', county: 'Wake' });
  const answers = { subjectType: 'client', convictionType: `${MARKER} conviction` };
  const plan = await generatePlan(user, answers, `${MARKER} label`);
  await createDraft(user, answers, `${MARKER} draft`);
  await signIn(page, user);
  await openTab(page, 'Directory');
  await Promise.all([
    page.waitForResponse(new RegExp(`q=${MARKER}`)),
    page.getByRole('searchbox').fill(MARKER),
  ]);
  await openTab(page, 'Plans');
  await page
    .getByRole('button', { name: new RegExp(`${MARKER} label`) })
    .first()
    .click();
  await page.getByRole('button', { name: plan.steps[0].title }).first().click();
  await setOnline(page, false);
  const storageBeforeEdit = await readPhoneStorage(page);

  await page.getByRole('textbox', { name: /notes/i }).fill(`${MARKER} notes`);

  await expect.poll(() => readPhoneStorage(page)).not.toEqual(storageBeforeEdit);
  const texts = Object.entries(await readPhoneStorage(page))
    .flat()
    .flatMap((text) => [text, Buffer.from(text, 'base64').toString('latin1')]);
  expect(texts.filter((text) => text.includes(MARKER))).toEqual([]);
});
