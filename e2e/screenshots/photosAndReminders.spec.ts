import { expect, type Page, test } from '@playwright/test';

import { createUser, generatePlan } from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import { captureAfterText, captureAroundText, captureScreen } from '../support/capture';
import { choosePhoto, drawCardImage, signInOnStep } from '../support/photos';
import { pressButton } from '../support/interactions';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('photos', async ({ page }) => {
  await signInOnStep(page);
  await captureScreen(page, 'photos-empty', getButton(page, 'Take photo'));
  await choosePhoto(page, Buffer.from('not an image'));
  await captureScreen(page, 'photos-unreadable', page.getByRole('alert'));

  await choosePhoto(page, await drawCardImage(page));
  await expect(getButton(page, 'Open photo 1')).toBeVisible();
  await setOnline(page, false);
  await choosePhoto(page, await drawCardImage(page, 'BUS PASS', '#566573'));
  await captureScreen(page, 'photos-unsent', page.getByText('Photo not sent yet'));

  await getButton(page, 'Open photo 1').click();
  await captureScreen(page, 'photo');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Delete photo');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'photo-delete-offline');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Next photo');
  await captureScreen(page, 'photo-unsent');
});

test('photos that cannot be downloaded', async ({ page }) => {
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route('**/attachments/*', (route) => failure.then(() => route.abort()));
  const { user, attachmentsPath } = await signInOnStep(page);
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await drawCardImage(page) };
  for (let index = 0; index < 5; index += 1) {
    await user.api.post(attachmentsPath, { multipart: { file } });
  }
  await setOnline(page, false);
  await setOnline(page, true);

  await page.getByRole('button', { name: /^Open photo 1/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading the photo' })).toBeVisible();
  await captureScreen(page, 'photo-loading');
  await pressButton(page, 'Close');
  failRequests();

  const thumbnail = getButton(page, 'Open photo 1, Not loaded');
  await captureScreen(page, 'photos-full-not-loaded', thumbnail);
  await thumbnail.click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'photo-error');
});

test('a denied camera and a failed photo list', async ({ page }) => {
  await page.route('**/steps/*/attachments', (route) => route.abort());
  await signInOnStep(page);
  await captureAroundText(page, "We couldn't check for saved photos", 'photos-list-error');

  page.once('dialog', (dialog) => dialog.dismiss());
  await pressButton(page, 'Take photo');
  await captureAroundText(page, 'The camera is off', 'photos-camera-denied');
});

test('a photo that another device deleted', async ({ page }) => {
  const { user, attachmentsPath } = await signInOnStep(page);
  const upload = page.waitForResponse((response) => response.request().method() === 'POST');
  await choosePhoto(page, await drawCardImage(page));
  await upload;
  await getButton(page, 'Open photo 1').click();
  const [attachment] = await (await user.api.get(attachmentsPath)).json();
  await user.api.delete(`/attachments/${attachment.id}`);

  await setOnline(page, false);
  await setOnline(page, true);

  await captureAfterText(page, 'This photo is gone', 'photo-deleted');
});

test('reminders', async ({ page }) => {
  const user = await createUser();
  await generatePlan(user);
  await signIn(page, user);
  await captureScreen(page, 'reminders-offer', getButton(page, 'Turn on reminders'));

  page.once('dialog', (dialog) => dialog.dismiss());
  await pressButton(page, 'Turn on reminders');
  await captureScreen(page, 'reminders-offer-denied', getButton(page, 'Open settings'));

  await openTab(page, 'Settings');
  const reminderSwitch = page.getByRole('switch', { name: /^Reminders/ });
  await captureScreen(page, 'reminders-settings-denied', reminderSwitch);
  await reminderSwitch.click();
  page.once('dialog', (dialog) => dialog.accept());
  await reminderSwitch.click();
  await captureScreen(page, 'reminders-settings', reminderSwitch);
  await pressButton(page, /^Remind me at/);
  await captureScreen(page, 'reminders-time');
});
