import { expect, type Page, test } from '@playwright/test';

import { createUser, generatePlan } from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import { captureScreen, suspendLongTimers } from '../support/capture';
import {
  DANVILLE_VIRGINIA,
  getResourceRows,
  grantLocation,
  openDirectory,
  RALEIGH,
  searchDirectory,
} from '../support/directory';
import { pickCounty } from '../support/interactions';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('list, search and map', async ({ page }) => {
  await grantLocation(page, RALEIGH);
  await openDirectory(page);
  await captureWhenVisible(page, /places in Wake/, 'directory-list');
  await searchDirectory(page, 'a place to sleep');
  await expect(getResourceRows(page).first()).toContainText('Homeless Help Line');
  await captureScreen(page, 'directory-search');
  await searchDirectory(page, 'zzzz');
  await captureWhenVisible(page, 'No matches', 'directory-no-matches');
  await pressButton(page, 'Clear all');
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureWhenVisible(page, /no pin on the map/, 'directory-map');
  await page.getByRole('radio', { name: 'Jobs' }).click();
  await pressButton(page, /^NCWorks.*Wake Forest\)$/);
  await captureWhenVisible(page, 'Selected place', 'directory-map-selection');
  await pressButton(page, 'Back to all results');
  await pressButton(page, 'Show more of the list');
  await captureScreen(page, 'directory-map-expanded');
});

test('map that is loading, and map that failed', async ({ page }) => {
  await openDirectory(page);
  await expect(getResourceRows(page).first()).toBeVisible();
  await suspendLongTimers(page);
  await page.evaluate(() => Object.assign(window, { previewMapOutcome: 'stalled' }));
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading the map' })).toBeVisible();
  await captureScreen(page, 'directory-map-loading');
  await page.getByRole('tab', { name: 'List' }).click();
  await page.evaluate(() => Object.assign(window, { previewMapOutcome: 'failed' }));
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureWhenVisible(page, "The map didn't load", 'directory-map-error');
});

test('location in another county, and the county picker', async ({ page }) => {
  await grantLocation(page, RALEIGH);
  await openDirectory(page, { county: 'Durham' });
  await captureWhenVisible(page, 'Show Durham', 'directory-other-county');
  await pressButton(page, 'Wake County, change');
  await captureWhenVisible(page, 'Choose a county', 'county-picker');
  await page.getByRole('searchbox', { name: 'Search counties' }).fill('zzzz');
  await captureWhenVisible(page, 'No county by that name', 'county-picker-no-match');
});

test('veteran filter, empty county and offline states', async ({ page }) => {
  await openDirectory(page, { role: 'veteran' });
  await page.getByRole('radio', { name: 'Housing' }).click();
  await captureWhenVisible(page, /places in Wake/, 'directory-veteran');
  await pressButton(page, 'Wake County, change');
  await pickCounty(page, 'Tyrrell');
  await captureWhenVisible(page, 'None listed in Tyrrell County', 'directory-empty');
  await pressButton(page, 'Clear all');
  await setOnline(page, false);
  await captureWhenVisible(page, 'Saved copy', 'directory-saved-copy');
  await pressButton(page, /^Also serves/);
  await captureScreen(page, 'directory-serving-group');
  await pressButton(page, 'Tyrrell County, change');
  await pickCounty(page, 'Dare');
  await captureWhenVisible(page, 'Open saved Wake County', 'directory-error');
});

test('outside North Carolina, no county and loading', async ({ page }) => {
  await grantLocation(page, DANVILLE_VIRGINIA);
  await openDirectory(page, { county: undefined });
  await captureWhenVisible(page, /North Carolina only/, 'directory-outside-nc');
  await pressButton(page, 'Close');
  await captureWhenVisible(page, 'Where do you need help?', 'directory-no-county');
  await page.route('**/resources?*', () => undefined);
  await pressButton(page, 'Pick a county');
  await pickCounty(page, 'Wake');
  await captureScreen(page, 'directory-loading');
});

test('resource detail', async ({ page }) => {
  await grantLocation(page, RALEIGH);
  const user = await createUser({ role: 'self', county: 'Wake' });
  await generatePlan(user);
  await signIn(page, user);
  await openTab(page, 'Directory');
  await searchDirectory(page, 'ncworks');
  await pressButton(page, /^NCWorks/);
  await captureWhenVisible(page, 'Tap to call', 'resource-detail');
  await pressButton(page, 'Add to plan');
  await captureWhenVisible(page, 'Best fit', 'resource-add-to-plan');
  await pressButton(page, /You can replace one/);
  await captureWhenVisible(page, 'Replace one?', 'resource-replace');
  await pressButton(page, 'Close');
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'The hours are wrong' }).click();
  await captureScreen(page, 'resource-report');
});

test('resource without a phone, without a plan and deactivated', async ({ page }) => {
  await openDirectory(page, { county: 'Guilford' });
  await searchDirectory(page, 'shelter');
  await pressButton(page, /No phone listed/);
  await captureWhenVisible(page, 'No phone number listed', 'resource-no-phone');
  await pressButton(page, 'Add to plan');
  await captureWhenVisible(page, /^Answer a few questions to get a plan/, 'resource-no-plan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'directory-shelters');
  await page.route('**/resources/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), active: false } });
  });
  await searchDirectory(page, 'dmv');
  await pressButton(page, /^NCDMV/);
  await captureWhenVisible(page, 'No longer available', 'resource-unavailable');
});

test('resource with a link that does not open, and resource that was deleted', async ({ page }) => {
  await openDirectory(page);
  await searchDirectory(page, 'ncworks');
  await pressButton(page, /^NCWorks/);
  await suspendLongTimers(page);
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No app handles the URL');
    };
  });
  await pressButton(page, 'Directions');
  await captureWhenVisible(page, 'No map app opened', 'resource-link-error');
  await pressButton(page, 'Copy');
  await pressButton(page, 'Back');
  await page.route('**/resources/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await searchDirectory(page, 'dmv');
  await pressButton(page, /^NCDMV/);
  await captureWhenVisible(page, /find this listing/, 'resource-missing');
});
