import { installResourceServer, openDirectory } from '@test/directory';
import { installPlanServer } from '@test/fakes/planServer';
import { createErrorResponse, FakeResponse } from '@test/fakes/server';
import { createFakeServices, type FakeServices } from '@test/fakeServices';
import { createPlan, createStep } from '@test/fixtures/plans';
import { createResource } from '@test/fixtures/resources';
import { press } from '@test/interactions';
import { renderSignedInApp } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Resource } from '@/api/generated/schema';

const RESOURCE_ID = 'oak-shelter';

function createServices(overrides: Partial<Resource> = {}, otherResources: Resource[] = []) {
  const services = createFakeServices();
  const resource = createResource({ id: RESOURCE_ID, name: 'Oak Shelter', ...overrides });
  installResourceServer(services, [resource, ...otherResources]);
  return services;
}

async function openDetail(services: FakeServices) {
  await openDirectory(services);
  await press('button', /^Oak Shelter/);
  await screen.findByRole('heading', { name: 'Oak Shelter' });
}

function installPlan(services: FakeServices, resources: Resource[]) {
  const step = createStep({ title: 'Find a bed', resourceIds: resources.map(({ id }) => id) });
  installPlanServer(services.server, [createPlan({ steps: [step], resources })]);
}

async function waitForStepResourceIds({ server }: FakeServices, expectedIds: string[]) {
  await waitFor(() =>
    expect(server.getRequests('PATCH /steps')[0]?.body.resourceIds).toEqual(expectedIds),
  );
}

test('hours and a phone extension are shown unchanged', async () => {
  await openDetail(createServices({ hours: '11:00 pm-10:59 pm', phone: '919-555-0100 ext. 212' }));

  expect(screen.getByText('11:00 pm-10:59 pm')).toBeOnTheScreen();
  expect(screen.getByText('919-555-0100 ext. 212')).toBeOnTheScreen();
});

test('a call that fails to start shows the number', async () => {
  const services = createServices();
  services.links.openUrl.mockRejectedValue(new Error('no handler for tel:'));
  await openDetail(services);

  await press('button', /^919-555-0100/);

  expect(await screen.findByText(/Dial 919-555-0100/)).toBeOnTheScreen();
});

test("Directions opens the platform's map app", async () => {
  const services = createServices();
  await openDetail(services);

  await press('button', 'Directions');

  const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  expect(services.links.openUrl).toHaveBeenCalledWith(
    `${prefix}1%20Test%20St%2C%20Raleigh%2C%20NC%2027601`,
  );
});

test('a resource without a location has no Directions', async () => {
  await openDetail(createServices({ address: null }));

  expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
});

test('old data shows its date, its source and a warning', async () => {
  await openDetail(createServices({ verifiedAt: '2020-03-14' }));

  for (const text of ['Verified March 14, 2020', 'Source: Test Publisher', 'May be outdated']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a shelter without a phone offers the county's coordinated-entry line", async () => {
  const entryLine = createResource({ resourceType: 'coordinated_entry', phone: '919-555-0142' });

  await openDetail(createServices({ phone: null }, [entryLine]));

  expect(await screen.findByText('Call 919-555-0142')).toBeOnTheScreen();
});

test('a resource deactivated since the list was saved is marked unavailable', async () => {
  const services = createServices();
  services.server.handle('GET /resources/:id', () =>
    createResource({ name: 'Oak Shelter', active: false }),
  );

  await openDetail(services);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to plan' })).toBeNull();
});

test('offline, the detail opens from the saved list', async () => {
  const services = createServices({ eligibility: 'Adults' });
  await openDirectory(services);
  await screen.findByText('Oak Shelter');
  await act(() => services.network.setOnline(false));

  await press('button', /^Oak Shelter/);

  expect(screen.getByText('Adults')).toBeOnTheScreen();
});

test('offline, the detail opens from a saved plan and marks an inactive resource', async () => {
  const services = createFakeServices();
  installPlan(services, [createResource({ name: 'Elm House', active: false })]);
  await renderSignedInApp(services);
  await press('button', /^Open plan/);
  await press('button', /^Open step, Find a bed/);
  await act(() => services.network.setOnline(false));

  await press('button', /^Elm House.*No longer available/);

  expect(screen.getByRole('heading', { name: 'Elm House' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find other help' })).toBeOnTheScreen();
});

test('Add to plan appends the resource to the chosen step', async () => {
  const services = createServices();
  installPlan(services, [createResource({ id: 'a' })]);
  await openDetail(services);
  await press('button', 'Add to plan');

  await press('button', 'Find a bed');

  await waitForStepResourceIds(services, ['a', RESOURCE_ID]);
});

test('Add to plan replaces the chosen resource of a full step', async () => {
  const services = createServices();
  installPlan(
    services,
    ['a', 'b', 'c'].map((id) => createResource({ id, name: id })),
  );
  await openDetail(services);
  await press('button', 'Add to plan');
  await press('button', /^Find a bed/);

  await press('button', /^b,/);

  await waitForStepResourceIds(services, ['a', 'c', RESOURCE_ID]);
});

test('Add to plan without a plan offers the assessment', async () => {
  await openDetail(createServices());

  await press('button', 'Add to plan');

  expect(await screen.findByRole('button', { name: 'Start the assessment' })).toBeOnTheScreen();
});

async function sendReport(response: FakeResponse) {
  const services = createServices();
  services.server.handle('POST /resources/:id/reports', () => response);
  await openDetail(services);
  await press('button', 'Report a problem');
  await press('radio', 'It closed for good');
  await press('button', 'Send report');
  return services;
}

test('a report sends only its reason', async () => {
  const { server } = await sendReport(new FakeResponse(204));

  await screen.findByText('Thank you. Your report was sent.');
  expect(server.getRequests('POST /resources')[0]?.body).toEqual({ reason: 'closed' });
});

test('a rate-limited report shows the error and keeps the reason', async () => {
  await sendReport(createErrorResponse(429, 'throttled'));

  await screen.findByText('Too many tries');
  expect(screen.getByRole('radio', { name: 'It closed for good' })).toBeChecked();
});
