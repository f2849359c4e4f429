import { expect, type Page, test } from '@playwright/test';

import { getJson } from '../support/api';
import { setOnline } from '../support/app';
import { choosePhoto, drawCardImage, openFirstStep, signInOnStep } from '../support/photos';
import { pressButton } from '../support/interactions';

const getThumbnail = (page: Page) =>
  page.getByRole('button', { name: 'Open photo 1', exact: true });

test('a photo added offline is downscaled, sent later, and deleted', async ({ page }) => {
  const { user, attachmentsPath } = await signInOnStep(page);
  await setOnline(page, false);
  await choosePhoto(page, await drawCardImage(page));
  await expect(page.getByText('Photo not sent yet')).toBeVisible();

  await setOnline(page, true);
  await getThumbnail(page).click();

  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalHeight', 2048);
  expect(await getJson(user, attachmentsPath)).toHaveLength(1);
  await pressButton(page, 'Delete photo');
  await pressButton(page, /^Delete$/);
  await expect(page.getByText(/^Keep a picture/)).toBeVisible();
  expect(await getJson(user, attachmentsPath)).toEqual([]);
});

test("another device's photo opens offline once it has loaded", async ({ page }) => {
  const { user, attachmentsPath } = await signInOnStep(page);
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await drawCardImage(page) };
  await user.api.post(attachmentsPath, { multipart: { file } });
  await setOnline(page, false);
  await setOnline(page, true);
  await expect(getThumbnail(page)).toBeVisible();

  await setOnline(page, false);
  await page.reload();
  await openFirstStep(page);
  await getThumbnail(page).click();

  await expect(page.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalHeight', 2560);
});

test('a file that is not an image is refused', async ({ page }) => {
  const { user, attachmentsPath } = await signInOnStep(page);

  await choosePhoto(page, Buffer.from('%PDF-1.7'));

  await expect(page.getByText(/^We couldn.t open that as a photo/)).toBeVisible();
  expect(await getJson(user, attachmentsPath)).toEqual([]);
});
