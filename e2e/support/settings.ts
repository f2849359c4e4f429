import type { Page } from '@playwright/test';

import type { TestUser } from './api';
import { openTab, signIn } from './app';

export async function openSettings(page: Page, user: TestUser) {
  await signIn(page, user);
  await openTab(page, 'Settings');
}

export async function deleteAccount(page: Page) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete forever' }).click();
}
