import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Chooses `county` in the open county picker. */
export async function pickCounty(page: Page, county: string) {
  await page.getByRole('searchbox', { name: 'Search counties' }).fill(county);
  await chooseOption(page, county);
}
