import { installAttachmentServer } from '@test/fakes/attachmentServer';
import { createFakePhotoPicker, PHOTO_BYTES } from '@test/fakes/photoPicker';
import { installPlanServer } from '@test/fakes/planServer';
import { createErrorResponse } from '@test/fakes/server';
import { createFakeServices } from '@test/fakeServices';
import { createPlan, createStep } from '@test/fixtures/plans';
import { press } from '@test/interactions';
import { renderApp, renderSignedInApp, restartApp } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

const PHOTO_BASE64 = Buffer.from(PHOTO_BYTES).toString('base64');

const findButton = (name) => screen.findByRole('button', { name });

async function openStep() {
  await press('button', /^Open plan/);
  await press('button', /^Open step/);
}

async function renderStep({ photoIds = [], ...permissionOptions } = {}) {
  const services = {
    ...createFakeServices(),
    photoPicker: createFakePhotoPicker(permissionOptions),
  };
  const { plans } = installPlanServer(services.server, [createPlan({ steps: [createStep()] })]);
  const jpegsById = installAttachmentServer(services.server);
  photoIds.forEach((id) => jpegsById.set(id, PHOTO_BYTES));
  await renderSignedInApp(services);
  await openStep();
  return { services, plans, jpegsById };
}

async function renderStepWithLoadedPhoto() {
  const context = await renderStep({ photoIds: ['photo-1'] });
  await findButton('Open photo 1');
  expect(context.services.fileStore.items.size).toBe(1);
  return context;
}

async function deleteFirstPhoto() {
  await press('button', /^Open photo 1/);
  await press('button', 'Delete photo');
  await press('button', 'Delete');
}

const waitForNoFiles = ({ fileStore }) => waitFor(() => expect(fileStore.items.size).toBe(0));

describe('adding', () => {
  test('uploads a camera photo and shows it without downloading it', async () => {
    const { services, jpegsById } = await renderStep();

    await press('button', 'Take photo');

    await findButton('Open photo 1');
    expect([...jpegsById.values()].map((jpeg) => [...jpeg])).toEqual([[...PHOTO_BYTES]]);
    expect(services.server.getRequests('GET /attachments')).toEqual([]);
  });

  test('explains a denied camera permission, and still allows choosing', async () => {
    const { services } = await renderStep({ permissionAfterRequest: 'blocked' });

    await press('button', 'Take photo');
    await screen.findByText(/^The camera is off/);
    await press('button', 'Choose photo');

    await findButton('Open photo 1');
    expect(services.photoPicker.pickPhoto.mock.calls).toEqual([['library']]);
  });

  test.each(['fileStore', 'keyValueStore'])('reports a full %s', async (storeName) => {
    const { services } = await renderStep();
    jest.spyOn(services[storeName], 'setItem').mockRejectedValue(new Error('No space left'));

    await press('button', 'Choose photo');

    expect(await screen.findByText(/Your phone may be full/)).toBeOnTheScreen();
  });

  test('keeps a photo taken offline through a restart, and sends it on reconnection', async () => {
    const { services, jpegsById } = await renderStep();
    await act(() => services.network.setOnline(false));
    await press('button', 'Take photo');
    await findButton('Open photo 1, Not sent');

    await restartApp(services);
    await screen.findByRole('tab', { name: 'Home' });
    await act(() => services.network.setOnline(true));

    await waitFor(() => expect(jpegsById.size).toBe(1));
  });

  test('sends an unsent photo although the saved queries were unreadable at launch', async () => {
    const { services, jpegsById } = await renderStep();
    await act(() => services.network.setOnline(false));
    await press('button', 'Take photo');
    await findButton('Open photo 1, Not sent');
    await screen.unmount();
    const { items } = services.keyValueStore;
    [...items.keys()].filter((key) => key.includes('query/')).forEach((key) => items.set(key, ''));
    services.network.setOnline(true);

    await renderApp(services);

    await waitFor(() => expect(jpegsById.size).toBe(1));
  });

  test('sends a photo after sign-in if the session expired while the camera was open', async () => {
    const { services, jpegsById } = await renderStep();
    const capture = Promise.withResolvers();
    services.photoPicker.pickPhoto.mockReturnValue(capture.promise);
    await press('button', 'Take photo');
    services.server.handle('GET /drafts', () => createErrorResponse(401, 'authentication_failed'));
    await act(() => services.network.setOnline(false));
    await act(() => services.network.setOnline(true));
    await screen.findByText('You were signed out');
    await act(() => capture.resolve(PHOTO_BYTES));
    await screen.unmount();
    services.server.handle('GET /drafts', () => []);

    await renderSignedInApp(services);

    await waitFor(() => expect(jpegsById.size).toBe(1));
  });

  test('does not send a photo again after a restart', async () => {
    const { services } = await renderStep();
    await press('button', 'Take photo');
    await findButton('Open photo 1');

    await restartApp(services);
    await openStep();

    await findButton('Open photo 1');
    expect(services.server.getRequests('POST /steps')).toHaveLength(1);
  });

  test('explains a refusal, and sends the photo on Retry', async () => {
    const { services } = await renderStep();
    services.server.handle('POST /steps/:id/attachments', () =>
      createErrorResponse(409, 'storage_limit_reached'),
    );
    await press('button', 'Choose photo');
    await screen.findByText(/^Your photo space is full \(200 MB\)/);
    const jpegsById = installAttachmentServer(services.server);

    await press('button', 'Retry');

    await findButton('Open photo 1');
    expect(jpegsById.size).toBe(1);
  });

  test('offers no sixth photo', async () => {
    await renderStep({ photoIds: ['1', '2', '3', '4', '5'] });

    await screen.findByText('A step holds 5 photos. Delete one to add another.');

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });
});

describe("the phone's copy", () => {
  test('opens offline after a restart', async () => {
    const { services } = await renderStepWithLoadedPhoto();
    await act(() => services.network.setOnline(false));

    await restartApp(services);
    await openStep();
    await press('button', 'Open photo 1');

    expect(await screen.findByLabelText('Photo 1 of 1')).toHaveProp('source', {
      uri: `data:image/jpeg;base64,${PHOTO_BASE64}`,
    });
  });

  test('is encrypted', async () => {
    const { services } = await renderStepWithLoadedPhoto();

    const [storedValue] = services.fileStore.items.values();

    expect(Buffer.from(storedValue, 'base64').includes(Buffer.from(PHOTO_BYTES))).toBe(false);
  });

  test('is erased with the photo', async () => {
    const { services, jpegsById } = await renderStepWithLoadedPhoto();

    await deleteFirstPhoto();

    await waitForNoFiles(services);
    expect(jpegsById.size).toBe(0);
    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  test('is kept when the deletion cannot be sent', async () => {
    const { services } = await renderStepWithLoadedPhoto();
    await act(() => services.network.setOnline(false));

    await deleteFirstPhoto();

    expect(await screen.findByText(/^Can.t connect/)).toBeOnTheScreen();
    expect(services.fileStore.items.size).toBe(1);
  });

  test.each([
    ['photo', ({ jpegsById }) => jpegsById.clear()],
    ['plan', ({ plans }) => plans.pop()],
    ['step', ({ plans }) => Object.assign(plans[0], { steps: [], stepCount: 0, revision: 1 })],
  ])('is erased when another device deletes the %s', async (_name, deleteOnServer) => {
    const context = await renderStepWithLoadedPhoto();
    await act(() => context.services.network.setOnline(false));

    deleteOnServer(context);
    await act(() => context.services.network.setOnline(true));

    await waitForNoFiles(context.services);
  });

  test('is erased on sign-out, which first warns of an unsent photo', async () => {
    const { services } = await renderStep();
    await act(() => services.network.setOnline(false));
    await press('button', 'Take photo');
    await findButton('Open photo 1, Not sent');
    await restartApp(services);
    await press('tab', 'Settings');

    await press('button', /^Sign out/);
    await press('button', 'Sign out anyway');

    await waitForNoFiles(services);
  });
});
