import { expect, type Page, test } from '@playwright/test';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { createUser, generatePlan, getDate } from '../support/api';
import { openTab, signIn } from '../support/app';
import { ROOT_DIRECTORY } from '../support/environment';
import { pressButton } from '../support/interactions';

const OUTPUT_PATH = join(ROOT_DIRECTORY, 'docs', 'images', 'screens.png');
const MAX_FILE_BYTES = 400_000;
const LAYOUT_DELAY_MS = 500;

const STYLESHEET = `
  body { margin: 0 }
  main { display: flex; gap: 24px; width: max-content; padding: 32px; background: #d7eaf8 }
  img { padding: 12px 0; border-radius: 32px; background: #fafdff }`;

async function captureImageTag(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

test.use({ viewport: { width: 390, height: 780 } });

test('README strip', async ({ page, context }) => {
  const user = await createUser({ role: 'self', county: 'Wake' });
  const plan = await generatePlan(user, { releaseDate: getDate(), hasHousing: 'no' });
  for (const { id, kind } of plan.steps) {
    if (kind === 'legal') await user.api.patch(`/steps/${id}`, { data: { done: true } });
  }
  await signIn(page, user);
  const imageTags = [await captureImageTag(page, 'Active plan')];
  await openTab(page, 'Today');
  await page.getByRole('checkbox').first().click();
  imageTags.push(await captureImageTag(page, /^1 of \d+ done$/));
  await openTab(page, 'Home');
  await pressButton(page, /^Open plan/);
  imageTags.push(await captureImageTag(page, 'Release date'));
  await pressButton(page, 'Back');
  await openTab(page, 'Directory');
  imageTags.push(await captureImageTag(page, /places in Wake/));
  await openTab(page, 'Home');
  await pressButton(page, 'Get help now');
  imageTags.push(await captureImageTag(page, /988/));

  const stripPage = await context.newPage();
  await stripPage.setContent(`<style>${STYLESHEET}</style><main>${imageTags.join('')}</main>`);
  await stripPage.locator('main').screenshot({ path: OUTPUT_PATH });
  expect((await stat(OUTPUT_PATH)).size).toBeLessThan(MAX_FILE_BYTES);
});
