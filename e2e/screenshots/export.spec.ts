import { expect, type Page, test } from '@playwright/test';
import { join } from 'node:path';

import { createUser, generatePlan, getDate } from '../support/api';
import { setOnline } from '../support/app';
import { captureScreen } from '../support/capture';
import { ROOT_DIRECTORY } from '../support/environment';
import { openExport, shareDocument } from '../support/export';

const LONG_PLAN_ANSWERS = {
  subjectType: 'client',
  releaseStatus: 'pre_release',
  releaseDate: getDate(45),
  needs: [
    'employment',
    'housing',
    'health',
    'education',
    'legal',
    'recovery',
    'transportation',
    'financial',
  ],
  hasHousing: 'no',
  takesMedication: 'yes',
  hasChildren: 'yes',
  isVeteran: true,
  idDocuments: [],
  supervisionType: 'post_release',
};

const SHORT_PLAN_ANSWERS = { transitionType: 'military', county: 'Tyrrell', needs: ['education'] };

async function savePdf(page: Page, name: string) {
  const documentPage = await shareDocument(page);
  const path = join(ROOT_DIRECTORY, 'screenshots', 'pdf', `${name}.pdf`);
  // The shared tab is busy with its print dialog, so a second tab renders the PDF.
  const printPage = await page.context().newPage();
  await printPage.setContent(await documentPage.content());
  await printPage.pdf({ path, preferCSSPageSize: true });
  await Promise.all([documentPage.close(), printPage.close()]);
}

test('Export of a long plan', async ({ page }) => {
  const user = await createUser({ role: 'professional' });
  await generatePlan(user, LONG_PLAN_ANSWERS, 'J.D.');
  await openExport(page, user);
  await expect(page.getByTitle('PDF preview')).toBeVisible();
  await captureScreen(page, 'export');
  await savePdf(page, 'long-plan');

  await page.getByRole('button', { name: /^Choose what to include/ }).click();
  await page.getByRole('checkbox', { name: 'Drug and alcohol recovery' }).click();
  await page.getByRole('switch', { name: /^Include my notes/ }).click();
  await captureScreen(page, 'export-options');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await savePdf(page, 'long-plan-without-recovery');

  await setOnline(page, false);
  await expect(page.getByText('You need a connection to download or share.')).toBeVisible();
  await captureScreen(page, 'export-offline');

  await setOnline(page, true);
  await page.evaluate(() => Object.assign(window, { open: () => null }));
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByText("We couldn't save the PDF")).toBeVisible();
  await captureScreen(page, 'export-error');
});

test('PDF of a short plan with a note', async ({ page }) => {
  const user = await createUser({ role: 'veteran' });
  const plan = await generatePlan(user, SHORT_PLAN_ANSWERS);
  await user.api.patch(`/steps/${plan.steps[0].id}`, {
    data: {
      notes: 'Café at 9 <b>sharp</b>\nBring ID & a pen',
      done: true,
      editedAt: new Date().toISOString(),
    },
  });
  await openExport(page, user);
  await page.getByRole('button', { name: /^Choose what to include/ }).click();
  await page.getByRole('switch', { name: /^Include my notes/ }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await savePdf(page, 'short-plan');
});
