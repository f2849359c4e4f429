import { expect, test } from '@playwright/test';

import { createUser } from '../support/api';
import { setOnline } from '../support/app';
import { captureAroundText, captureScreen } from '../support/capture';
import { openSettings } from '../support/settings';
import { pressButton } from '../support/interactions';

test.beforeEach(async ({ page }) => {
  await openSettings(page, await createUser({ role: 'self', county: 'Wake' }));
});

test('settings', async ({ page }) => {
  await captureScreen(page, 'settings');
  await pressButton(page, 'Change role');
  await captureScreen(page, 'settings-role');
  await page.getByRole('radio', { name: /^Myself/ }).click();
  await page.getByText('On this phone', { exact: true }).evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'settings-middle');
  await page.getByText('About Stepwell').evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'settings-end');

  await page.route('**/account/export', (route) => route.abort());
  await pressButton(page, /^Download my data/);
  await pressButton(page, 'Download');
  await captureAroundText(page, /^We couldn't download your data/, 'settings-download-error');
  await setOnline(page, false);
  await captureScreen(page, 'settings-download-offline');
  await page.keyboard.press('Escape');

  await page.getByRole('switch', { name: /^Veteran/ }).click();
  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('password change', async ({ page }) => {
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
  await page.getByLabel('Current password', { exact: true }).fill('not the password');
  await page.getByLabel('New password', { exact: true }).fill('a different long phrase');
  await pressButton(page, 'Save new password');
  await expect(page.getByText(/isn't your current password/)).toBeVisible();
  await captureScreen(page, 'change-password-error');
});

test('privacy and credits', async ({ page }) => {
  await pressButton(page, /^Your privacy/);
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');

  await page.route('**/resources/credits', (route) => route.abort());
  await pressButton(page, /^Credits/);
  await expect(page.getByText("Can't connect")).toBeVisible();
  await captureScreen(page, 'credits-error');
  await page.unroute('**/resources/credits');
  await pressButton(page, 'Retry');
  await expect(page.getByText("Can't connect")).toBeHidden();
  await captureScreen(page, 'credits');
});

test('account deletion', async ({ page }) => {
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'deletion-warning');
  await pressButton(page, 'Continue');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'deletion-confirm');

  const failure = Promise.withResolvers<void>();
  await page.route('**/account', (route) => failure.promise.then(() => route.abort()));
  await pressButton(page, 'Delete forever');
  await captureScreen(page, 'deletion-running');
  failure.resolve();
  await expect(page.getByText('Deletion pending')).toBeVisible();
  await captureScreen(page, 'deletion-pending');

  await page.unroute('**/account');
  await page.reload();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await captureScreen(page, 'deletion-done');
});

test('render error', async ({ page }) => {
  // Credits throws while rendering a credit that has no `attributions`.
  await page.route('**/resources/credits', (route) => route.fulfill({ json: [{}] }));
  await pressButton(page, /^Credits/);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'render-error');
});
