import { expect, type Page, test } from '@playwright/test';

import { createUser, generatePlan } from '../support/api';
import { openTab, signIn } from '../support/app';
import { pressButton } from '../support/interactions';

const getSchedule = (page: Page): Promise<{ timeMs: number; body: string }[]> =>
  page.evaluate(() => JSON.parse(localStorage.getItem('notifications/scheduled') ?? '[]'));

const formatTime = (timeMs: number) =>
  new Date(timeMs).toLocaleTimeString('en-GB', { timeZone: 'America/New_York' });

test('reminders use the chosen time, follow a tick, open Today and stop on sign-out', async ({
  page,
}) => {
  const user = await createUser();
  await generatePlan(user);
  await signIn(page, user);
  page.once('dialog', (dialog) => dialog.accept());

  await pressButton(page, /^Remind me at/);
  await page.getByLabel('Time', { exact: true }).fill('07:15');
  await pressButton(page, 'Done');
  await pressButton(page, 'Turn on reminders');
  await expect.poll(() => getSchedule(page)).not.toEqual([]);
  const schedule = await getSchedule(page);
  expect(new Set(schedule.map(({ timeMs }) => formatTime(timeMs)))).toEqual(new Set(['07:15:00']));

  await page.getByRole('checkbox').first().click();
  await expect.poll(() => getSchedule(page)).not.toEqual(schedule);

  await page.evaluate(() => window.dispatchEvent(new Event('notificationpress')));
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, /^Sign out/);
  await expect.poll(() => getSchedule(page)).toEqual([]);
});
