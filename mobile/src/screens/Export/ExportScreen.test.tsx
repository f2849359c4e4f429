import { press } from '@test/interactions';
import { act, screen, waitFor } from '@testing-library/react-native';

import { installPlanServer } from '@test/fakes/planServer';
import { createFakeServices, type FakeServices } from '@test/fakeServices';
import { createPlan, createStep } from '@test/fixtures/plans';
import { createResource } from '@test/fixtures/resources';
import { renderSignedInApp } from '@test/renderApp';

const shelter = createResource({ name: 'Test Shelter', phone: '919-555-0133' });
const plan = createPlan({
  title: 'Plan for J.D.',
  resources: [shelter],
  steps: [
    createStep({
      title: 'Find a bed',
      dueDate: '2040-03-14',
      notes: 'Ask for a lower bunk',
      resourceIds: [shelter.id],
    }),
    createStep({ title: 'Go to a meeting', category: 'recovery' }),
  ],
});

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  installPlanServer(services.server, [plan]);
  await renderSignedInApp(services);
  await press('button', /^Open plan/);
});

async function getSharedHtml() {
  await waitFor(() => expect(services.pdf.share).toHaveBeenCalledTimes(1));
  return services.pdf.share.mock.lastCall![0].html;
}

test('Export, then Share, shares the title, steps, dates and resource contacts', async () => {
  await press('button', 'Export');

  await press('button', 'Share');

  expect(await getSharedHtml()).toMatch(
    /Plan for J\.D\..*Find a bed.*Mar 14, 2040.*Test Shelter.*919-555-0133/s,
  );
});

test('notes are left out by default', async () => {
  await press('button', 'Export');

  await press('button', 'Share');

  expect(await getSharedHtml()).not.toContain('lower bunk');
});

test('the chosen options apply to the shared document', async () => {
  await press('button', 'Export');
  await press('button', /^Choose what to include/);
  await press('switch', /^Include my notes/);
  await press('checkbox', 'Drug and alcohol recovery');
  await press('button', 'Done');

  await press('button', 'Share');

  const html = await getSharedHtml();
  expect(html).toContain('lower bunk');
  expect(html).not.toContain('Go to a meeting');
});

test("the plan's Share button offers the options before anything is shared", async () => {
  await press('button', 'Share');

  expect(await screen.findByRole('switch', { name: /^Include my notes/ })).toBeOnTheScreen();
  expect(services.pdf.share).not.toHaveBeenCalled();
});

test('a download is confirmed', async () => {
  await press('button', 'Export');

  await press('button', 'Download');

  expect(await screen.findByText('Your PDF is saved.')).toBeOnTheScreen();
});

test('a cancelled download shows no message', async () => {
  services.pdf.save.mockResolvedValue(false);
  await press('button', 'Export');

  await press('button', 'Download');

  await waitFor(() => expect(services.pdf.save).toHaveBeenCalled());
  expect(screen.queryByText(/is saved|couldn't save/)).toBeNull();
});

test('a failed download is reported', async () => {
  services.pdf.save.mockRejectedValue(new Error('disk full'));
  await press('button', 'Export');

  await press('button', 'Download');

  expect(await screen.findByText(/^We couldn't save the PDF/)).toBeOnTheScreen();
});

test('offline, Download and Share are disabled with the reason', async () => {
  await press('button', 'Export');

  await act(() => services.network.setOnline(false));

  expect(screen.getByText('You need a connection to download or share.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('files shared in an earlier run are removed at launch', () => {
  expect(services.files.removeTemporaryFiles).toHaveBeenCalled();
});
