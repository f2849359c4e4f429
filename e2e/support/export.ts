import type { Page } from '@playwright/test';

import type { TestUser } from './api';
import { signIn } from './app';

/** Signs in and opens the Export screen of the active plan. */
export async function openExport(page: Page, user: TestUser) {
  await signIn(page, user);
  await page.getByRole('button', { name: /^Open plan/ }).click();
  await page.getByRole('button', { name: 'Export', exact: true }).click();
}

/** Presses Share and returns the tab that stands in for the share sheet. */
export async function shareDocument(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const documentPage = await popup;
  await documentPage.getByRole('main').waitFor();
  return documentPage;
}
