import { expect, type Page, test } from '@playwright/test';

import { createUser, generatePlan } from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import { captureAfterText } from '../support/capture';
import { API_URL } from '../support/environment';
import { pressButton } from '../support/interactions';

async function openHome(page: Page) {
  const user = await createUser();
  const plan = await generatePlan(user);
  await signIn(page, user);
  await expect(page.getByRole('button', { name: /^Open plan/ })).toBeVisible();
  return { user, plan };
}

const tickTask = (page: Page) => page.getByRole('checkbox', { checked: false }).first().click();

test('edits waiting', async ({ page }) => {
  await openHome(page);
  await openTab(page, 'Today');
  await page.route(`${API_URL}/tasks/*`, (route) => route.abort());
  await tickTask(page);
  await captureAfterText(page, 'waiting to send', 'sync-retrying');

  await setOnline(page, false);
  await tickTask(page);
  await captureAfterText(page, 'Offline. 2 changes', 'sync-offline');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await tickTask(page);
  await captureAfterText(page, "can't save changes", 'sync-storage-error');
});

test('refused notes', async ({ page }) => {
  const { user, plan } = await openHome(page);
  const [step] = plan.steps;
  await pressButton(page, /^Open plan/);
  await page.getByRole('button', { name: `Open step, ${step.title}` }).click();
  await setOnline(page, false);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Go in the side door. Bring my papers.');
  await user.api.delete(`/steps/${step.id}`);

  await setOnline(page, true);

  await captureAfterText(page, 'Copy notes', 'sync-refused-notes');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: 'Back' }).last().click();
  await openTab(page, 'Settings');
  await pressButton(page, /^Sign out/);
  await captureAfterText(page, 'To copy them first', 'settings-sign-out-refused-notes');
});

test('unreadable edit', async ({ page }) => {
  const { user } = await openHome(page);
  await page.evaluate(
    (key) => localStorage.setItem(key, 'AAAA'),
    `storage/account/${user.id}/edit/1`,
  );

  await page.reload();

  await captureAfterText(page, "couldn't read a change", 'sync-unreadable');
});
