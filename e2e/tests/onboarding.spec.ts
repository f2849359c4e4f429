import { expect, test } from '@playwright/test';

import { createEmail, PASSWORD } from '../support/api';
import { openApp, setOnline } from '../support/app';

test('a new user signs up, chooses a role and sees an empty Home with 5 plans left', async ({
  page,
}) => {
  await openApp(page);

  await page.getByLabel('Email', { exact: true }).fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('radio', { name: /^Myself/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No plan yet — start the assessment.')).toBeVisible();
  await expect(page.getByText('5 of 5 left')).toBeVisible();
});

test('the help lines open while signed out and offline', async ({ page }) => {
  await openApp(page);
  await setOnline(page, false);

  await page.getByRole('button', { name: 'Get help now' }).click();

  await expect(page.getByText('Call 911', { exact: true })).toBeVisible();
});
