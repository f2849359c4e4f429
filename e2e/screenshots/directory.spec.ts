import { expect, type Page, test } from '@playwright/test';

import { createUser, generatePlan } from '../support/api';
import { openTab, setOnline, signIn } from '../support/app';
import {
  captureAfterText,
  captureAroundText,
  captureScreen,
  suspendLongTimers,
} from '../support/capture';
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

test('list, search and map', async ({ page }) => {
  await grantLocation(page, RALEIGH);
  await openDirectory(page);
  await captureAfterText(page, /places in Wake/, 'directory-list');
  await searchDirectory(page, 'a place to sleep');
  await expect(getResourceRows(page).first()).toContainText('Homeless Help Line');
  await captureScreen(page, 'directory-search');
  await searchDirectory(page, 'zzzz');
  await captureAfterText(page, 'No matches', 'directory-no-matches');
  await pressButton(page, 'Clear all');
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureAfterText(page, /no pin on the map/, 'directory-map');
  await page.getByRole('radio', { name: 'Jobs' }).click();
  await pressButton(page, /^NCWorks.*Wake Forest\)$/);
  await captureAfterText(page, 'Selected place', 'directory-map-selection');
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
  await captureAfterText(page, "The map didn't load", 'directory-map-error');
});

test('location in another county, and the county picker', async ({ page }) => {
  await grantLocation(page, RALEIGH);
  await openDirectory(page, { county: 'Durham' });
  await captureAfterText(page, 'Show Durham', 'directory-other-county');
  await pressButton(page, 'Wake County, change');
  await captureAfterText(page, 'Choose a county', 'county-picker');
  await page.getByRole('searchbox', { name: 'Search counties' }).fill('zzzz');
  await captureAfterText(page, 'No county by that name', 'county-picker-no-match');
});

test('veteran filter, empty county and offline states', async ({ page }) => {
  await openDirectory(page, { role: 'veteran' });
  await page.getByRole('radio', { name: 'Housing' }).click();
  await captureAfterText(page, /places in Wake/, 'directory-veteran');
  await pressButton(page, 'Wake County, change');
  await pickCounty(page, 'Tyrrell');
  await captureAfterText(page, 'None listed in Tyrrell County', 'directory-empty');
  await pressButton(page, 'Clear all');
  await setOnline(page, false);
  await captureAfterText(page, 'Saved copy', 'directory-saved-copy');
  await pressButton(page, /^Also serves/);
  await captureAroundText(page, /^Also serves/, 'directory-serving-group');
  await pressButton(page, 'Tyrrell County, change');
  await pickCounty(page, 'Dare');
  await captureAfterText(page, 'Open saved Wake County', 'directory-error');
});

test('outside North Carolina, no county and loading', async ({ page }) => {
  await grantLocation(page, DANVILLE_VIRGINIA);
  await openDirectory(page, { county: undefined });
  await captureAfterText(page, /North Carolina only/, 'directory-outside-nc');
  await pressButton(page, 'Close');
  await captureAfterText(page, 'Where do you need help?', 'directory-no-county');
  await page.route('**/resources?*', () => undefined);
  await pressButton(page, 'Pick a county');
  await pickCounty(page, 'Wake');
  await captureScreen(page, 'directory-loading');
});

test('resource detail', async ({ page }) => {
  await grantLocation(page, RALEIGH);
  const user = await createUser({ role: 'self', county: 'Wake' });
  await generatePlan(user, { subjectType: 'loved_one' }, 'A.B.');
  await generatePlan(user);
  await signIn(page, user);
  await openTab(page, 'Directory');
  await searchDirectory(page, 'ncworks');
  await pressButton(page, /^NCWorks/);
  await captureAfterText(page, 'Tap to call', 'resource-detail');
  await captureAroundText(page, 'Report a problem', 'resource-detail-end');
  await pressButton(page, 'Add to plan');
  await captureAfterText(page, 'Best fit', 'resource-add-to-plan');
  await pressButton(page, /You can replace one/);
  await captureAfterText(page, 'Replace one?', 'resource-replace');
  await pressButton(page, 'Close');
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'The hours are wrong' }).click();
  await captureScreen(page, 'resource-report');
});

test('resource without a phone, without a plan and deactivated', async ({ page }) => {
  await openDirectory(page, { county: 'Guilford' });
  await searchDirectory(page, 'shelter');
  await pressButton(page, /No phone listed/);
  await captureAfterText(page, 'No phone number listed', 'resource-no-phone');
  await pressButton(page, 'Add to plan');
  await captureAfterText(page, /^Answer a few questions to get a plan/, 'resource-no-plan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'directory-shelters');
  await page.route('**/resources/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), active: false } });
  });
  await searchDirectory(page, 'dmv');
  await pressButton(page, /^NCDMV/);
  await captureAfterText(page, 'No longer available', 'resource-unavailable');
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
  await captureAfterText(page, 'No map app opened', 'resource-link-error');
  await pressButton(page, 'Copy');
  await pressButton(page, 'Back');
  await page.route('**/resources/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await searchDirectory(page, 'dmv');
  await pressButton(page, /^NCDMV/);
  await captureAfterText(page, /find this listing/, 'resource-missing');
});
