import type { Page } from '@playwright/test';

import { createUser, generatePlan } from './api';
import { signIn } from './app';
import { pressButton } from './interactions';

/** Draws a 12-megapixel picture of a card on a table. */
export async function drawCardImage(page: Page, title = 'APPOINTMENT', tableColor = '#8a6f55') {
  const dataUrl = await page.evaluate(
    ([text, color]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
      const context = canvas.getContext('2d')!;
      context.fillStyle = color;
      context.fillRect(0, 0, 3000, 4000);
      context.rotate(-0.04);
      context.fillStyle = '#fbf8f0';
      context.fillRect(200, 1150, 2450, 1800);
      context.fillStyle = '#223344';
      context.font = 'bold 220px sans-serif';
      context.fillText(text, 400, 1600);
      [1950, 2250, 2550].forEach((y) => context.fillRect(400, y, 2000, 14));
      return canvas.toDataURL('image/jpeg');
    },
    [title, tableColor] as const,
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function openFirstStep(page: Page) {
  await pressButton(page, /^Open plan/);
  await page
    .getByRole('button', { name: /^Open step/ })
    .first()
    .click();
}

/** Signs a new user in on the first step of a new plan. */
export async function signInOnStep(page: Page) {
  const user = await createUser();
  const plan = await generatePlan(user);
  await signIn(page, user);
  await openFirstStep(page);
  return { user, attachmentsPath: `/steps/${plan.steps[0].id}/attachments` };
}
