import type { Page } from '@playwright/test';

import { PASSWORD, type TestUser } from './api';
import { API_URL, PREVIEW_URL } from './environment';

export async function openApp(page: Page) {
  await page.addInitScript((apiUrl) => Object.assign(window, { previewApiUrl: apiUrl }), API_URL);
  await page.goto('/');
}

/** Opens the app and signs in through the Welcome screen. */
export async function signIn(page: Page, user: TestUser) {
  await openApp(page);
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Disconnects or reconnects the app. Its own files stay loadable, as they do on a phone. */
export async function setOnline(page: Page, isOnline: boolean) {
  const context = page.context();
  if (!isOnline) {
    // Chromium treats an intercepted page as public, and asks before it contacts loopback.
    await context.grantPermissions(['local-network-access']);
    await context.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(!isOnline);
}
