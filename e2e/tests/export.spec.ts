import { expect, test } from '@playwright/test';

import { createUser, generatePlan } from '../support/api';
import { openExport, shareDocument } from '../support/export';

test('Export, then Share, yields the title, steps, dates and resource contacts', async ({
  page,
}) => {
  const user = await createUser();
  const plan = await generatePlan(user);
  await openExport(page, user);

  const documentPage = await shareDocument(page);

  await expect(documentPage.getByRole('heading', { level: 1 })).toHaveText(plan.title);
  expect(plan.resources).not.toHaveLength(0);
  for (const step of plan.steps) {
    const heading = documentPage.getByRole('heading', { name: step.title, exact: true });
    const text = await documentPage.getByRole('article').filter({ has: heading }).innerText();
    expect(text).toContain(
      new Date(step.dueDate).toLocaleDateString('en-US', {
        month: 'short',
        day: 'numeric',
        timeZone: 'UTC',
      }),
    );
    for (const id of step.resourceIds) {
      const { name, phone } = plan.resources.find((resource: { id: string }) => resource.id === id);
      expect(text).toContain(phone ?? name);
    }
  }
});

test('markup and accents in a title print as typed', async ({ page }) => {
  const title = 'José & Renée’s <b>plan</b>';
  const user = await createUser();
  const plan = await generatePlan(user);
  await user.api.patch(`/plans/${plan.id}`, {
    data: { title, editedAt: new Date().toISOString() },
  });
  await openExport(page, user);

  const documentPage = await shareDocument(page);

  await expect(documentPage.getByRole('heading', { level: 1 })).toHaveText(title);
});
