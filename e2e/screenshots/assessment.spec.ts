import { type Page, test } from '@playwright/test';

import { createDraft, createUser, generatePlan, getDate } from '../support/api';
import { setOnline, signIn } from '../support/app';
import { chooseCounty, chooseDate, failNextGeneration } from '../support/assessment';
import { captureAfterText, captureAroundText, captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { chooseOption, pressButton } from '../support/interactions';

async function openLastSection(page: Page, answers: object = {}) {
  const user = await createUser();
  await createDraft(user, answers);
  await signIn(page, user);
  await pressButton(page, /^Continue/);
  return user;
}

// Danville, Virginia.
test.use({ permissions: ['geolocation'], geolocation: { latitude: 36.586, longitude: -79.395 } });

test('sections', async ({ page }) => {
  await signIn(page, await createUser());
  await pressButton(page, /^New plan/);
  await captureScreen(page, 'assessment-1');
  await chooseOption(page, /^A client/);
  await pressButton(page, 'Next');
  await captureScreen(page, 'assessment-1-error');
  await chooseOption(page, /^Me/);
  await pressButton(page, 'Next');
  await chooseOption(page, 'Prison or jail');
  await pressButton(page, 'Next');
  await captureScreen(page, 'assessment-2-error');
  await chooseOption(page, 'Not yet');
  await chooseDate(page, getDate(30));
  await captureScreen(page, 'assessment-2');
  await pressButton(page, 'Next');
  await pressButton(page, 'Use my location');
  await captureAroundText(page, 'North Carolina only', 'assessment-3-outside');
  await page.context().setGeolocation({ latitude: 35.9, longitude: -78.8, accuracy: 3000 });
  await pressButton(page, 'Use my location');
  await captureAroundText(page, 'near a county line', 'assessment-3-uncertain');
  await chooseCounty(page, 'Wake');
  await captureScreen(page, 'assessment-3');
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Not sure' }).first().click();
  await captureScreen(page, 'assessment-4');
  await pressButton(page, 'Next');
  await captureAroundText(page, 'Pick at least one', 'assessment-4-error');
  await page.getByRole('checkbox', { name: /^Housing/ }).click();
  await page.getByRole('checkbox', { name: /^Money/ }).click();
  await captureAroundText(page, 'Money and food', 'assessment-4-end');
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Birth certificate' }).click();
  await chooseOption(page, 'Post-release');
  await captureScreen(page, 'assessment-5');
  await captureAroundText(page, 'Type of conviction', 'assessment-5-end');
  await pressButton(page, 'Next');
  await chooseOption(page, 'Bus');
  await chooseOption(page, /^A little/);
  await captureScreen(page, 'assessment-6');
  await captureAroundText(page, 'Enough for small fees', 'assessment-6-end');
});

test('military wording with an AI planner', async ({ page }) => {
  await page.route(`${API_URL}/profile`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), planner: 'chat' } });
  });
  await openLastSection(page, { transitionType: 'military' });
  await captureAfterText(page, 'An AI will see', 'assessment-6-ai');
  await pressButton(page, 'Back');
  await captureScreen(page, 'assessment-5-military');
});

test('generation in progress', async ({ page }) => {
  await openLastSection(page);
  const runningPlan = { status: 'generating', generationStage: 'writing', revision: 3 };
  await page.route(/\/plans(\/generate)?$/, async (route) => {
    const headers = { ...route.request().headers(), 'if-none-match': '' };
    const response = await route.fetch({ headers });
    const body = await response.json();
    const json = Array.isArray(body)
      ? body.map((plan) => ({ ...plan, ...runningPlan }))
      : { ...body, ...runningPlan };
    await route.fulfill({ response, json });
  });
  await page.route(/\/plans\/[\da-f-]{36}$/, (route) => route.abort());
  await pressButton(page, 'Make the plan');
  await captureAfterText(page, 'Making the plan', 'generating');
  await page.route(`${API_URL}/plans`, (route) => route.abort());
  await captureAfterText(page, "We can't check on the plan", 'generating-poll-error');
  await setOnline(page, false);
  await captureAfterText(page, "We'll show the plan", 'generating-running-offline');
  await pressButton(page, 'Close');
  await captureAfterText(page, "We're making this plan", 'home-generating');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('generation failed', async ({ page }) => {
  await failNextGeneration(await openLastSection(page));
  await pressButton(page, 'Make the plan');
  await captureAfterText(page, 'It took too long', 'generating-failed');
});

test('generation offline', async ({ page }) => {
  await openLastSection(page);
  await setOnline(page, false);
  await captureAfterText(page, 'Saved on phone', 'assessment-offline');
  await pressButton(page, 'Make the plan');
  await captureAfterText(page, 'needs a connection', 'generating-offline');
});

test('generation with the server unreachable', async ({ page }) => {
  await openLastSection(page);
  await page.route(`${API_URL}/plans/generate`, (route) => route.abort());
  await pressButton(page, 'Make the plan');
  await captureAfterText(page, "Can't connect", 'generating-unreachable');
  await page.route(`${API_URL}/plans/generate`, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } }),
  );
  await pressButton(page, 'Retry');
  await captureAfterText(page, "isn't answering", 'generating-server-error');
});

test('refused answers, and a draft that does not load', async ({ page }) => {
  const user = await createUser();
  const assessmentId = await createDraft(user);
  await failNextGeneration(user);
  await user.api.post('/plans/generate', { data: { assessmentId } });
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/drafts`, (route) => failure.then(() => route.abort()));
  await signIn(page, user);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await user.api.put(`/drafts/${assessmentId}`, {
    data: { subjectLabel: '', section: 6, answers: {}, updatedAt: new Date().toISOString() },
  });
  await pressButton(page, 'Retry');
  await captureAfterText(page, 'needs another look', 'generating-answers');
  await pressButton(page, 'Change my answers');
  await captureScreen(page, 'assessment-loading');
  failRequests();
  await captureAfterText(page, "Can't connect", 'assessment-load-error');
  // The deletion's live event makes the app load the drafts again.
  await page.unroute(`${API_URL}/drafts`);
  await user.api.delete(`/drafts/${assessmentId}`);
  await captureAfterText(page, "aren't here anymore", 'assessment-missing');
});

test('draft limit', async ({ page }) => {
  const user = await createUser();
  await Promise.all(Array.from({ length: 50 }, () => createDraft(user)));
  await signIn(page, user);
  await captureAfterText(page, 'Finish your assessment', 'home-draft');
  await pressButton(page, /^New plan/);
  await captureAfterText(page, '50 unfinished plans', 'assessment-draft-limit');
});

test('generation at the monthly limit', async ({ page }) => {
  const user = await openLastSection(page);
  await Promise.all(Array.from({ length: 5 }, () => generatePlan(user)));
  await pressButton(page, 'Make the plan');
  await captureAfterText(page, 'No plans left this month', 'generating-quota');
});
