import { expect, test } from '@playwright/test';

import { createEmail, createUser, PASSWORD, runServerCode } from '../support/api';
import { openApp, setOnline, signIn } from '../support/app';
import {
  captureAfterText,
  captureAroundText,
  captureScreen,
  suspendLongTimers,
} from '../support/capture';
import { API_URL } from '../support/environment';
import { pressButton } from '../support/interactions';

test('Welcome and Role Select', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'Stepwell' })).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create account');
  await captureScreen(page, 'welcome-invalid');

  await page.getByLabel('Email', { exact: true }).fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await setOnline(page, false);
  await pressButton(page, 'Create account');
  await captureAroundText(page, "Can't connect", 'welcome-offline');

  await setOnline(page, true);
  await pressButton(page, 'Retry');
  await page.getByRole('radio', { name: /^Myself/ }).click();
  await captureScreen(page, 'role-select');
});

test('wrong password', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await page.getByLabel('Email', { exact: true }).fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'welcome-wrong-password', page.getByRole('alert'));
});

test('expired session', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await runServerCode(
    `from accounts.models import User; User.objects.get(id="${user.id}").tokens.all().delete()`,
  );
  await page.reload();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScreen(page, 'welcome-expired');
  await page.getByRole('button', { name: 'Remove my data from this phone' }).click();
  await captureScreen(page, 'welcome-erase-dialog');
});

test('first profile load', async ({ page }) => {
  const profileRequest = Promise.withResolvers<void>();
  await page.route(`${API_URL}/profile`, async (route) => {
    await profileRequest.promise;
    await route.abort();
  });
  await signIn(page, await createUser());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'profile-loading');

  profileRequest.resolve();
  await expect(page.getByText("Can't connect")).toBeVisible();
  await captureScreen(page, 'profile-error');
});

test('password reset', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Sign in' }).click();
  await page.getByLabel('Email', { exact: true }).fill(createEmail());
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'reset-email');

  await pressButton(page, 'Send code');
  await page.getByLabel('Code', { exact: true }).fill('00000000');
  await page.getByLabel('New password').fill(PASSWORD);
  await pressButton(page, 'Save and sign in');
  await captureAfterText(page, 'That code is wrong', 'reset-code');
  await suspendLongTimers(page);
  await pressButton(page, 'Send a new code');
  await captureAfterText(page, 'We sent a new code', 'reset-code-resent');
});

test('Get help now', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Get help now');
  await captureScreen(page, 'help');

  await captureAroundText(page, 'Start CPR', 'help-overdose');
  await captureAroundText(page, 'Domestic Violence', 'help-end');
});
