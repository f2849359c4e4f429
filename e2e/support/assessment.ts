import type { Page } from '@playwright/test';

import { getDate, runServerCode, type TestUser } from './api';
import { chooseOption, pickCounty, pressButton } from './interactions';

export async function chooseDate(page: Page, date: string, label = /^(Release|Separation) date/) {
  await pressButton(page, label);
  await page.getByLabel('Date', { exact: true }).fill(date);
  await pressButton(page, 'Done');
}

export async function chooseCounty(page: Page, county: string) {
  await pressButton(page, /^County/);
  await pickCounty(page, county);
}

/** Starts from Home, and stops on section 3 once the county is chosen. */
export async function answerThroughCounty(page: Page, county: string) {
  await pressButton(page, /^New plan/);
  await pressButton(page, 'Next');
  await chooseOption(page, 'Prison or jail');
  await chooseOption(page, 'Not yet');
  await chooseDate(page, getDate(14));
  await pressButton(page, 'Next');
  await chooseCounty(page, county);
}

/** Makes the fake PlanModel time out on the user's next generation. */
export function failNextGeneration(user: TestUser) {
  return runServerCode(
    `from tests.e2e_worker import set_fake_model_outcome as f; f("${user.id}", "timeout")`,
  );
}
