import type { Page } from '@playwright/test';

import { createUser } from './api';
import { openTab, signIn } from './app';

export const RALEIGH = { latitude: 35.7796, longitude: -78.6382 };
export const DANVILLE_VIRGINIA = { latitude: 36.586, longitude: -79.395 };

export async function openDirectory(page: Page, profile: object = {}) {
  const user = await createUser({ role: 'self', county: 'Wake', ...profile });
  await signIn(page, user);
  await openTab(page, 'Directory');
  return user;
}

export async function grantLocation(page: Page, position: typeof RALEIGH) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
}

export async function searchDirectory(page: Page, text: string) {
  await page.getByRole('searchbox', { name: 'Search for help' }).fill(text);
}

export function getResourceRows(page: Page) {
  return page.getByTestId('resource-row').filter({ visible: true });
}
