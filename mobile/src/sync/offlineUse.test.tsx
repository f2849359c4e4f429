import { installPlanServer } from '@test/fakes/planServer';
import { createErrorResponse } from '@test/fakes/server';
import { createFakeServices } from '@test/fakeServices';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { press } from '@test/interactions';
import { renderSignedInApp, restartApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const plan = createPlan({
  steps: [createStep({ tasks: [createTask({ title: 'Call the shelter' }), createTask()] })],
});

const findTask = () => screen.findByRole('checkbox', { name: /^Call the shelter/ });

async function openHome() {
  const services = createFakeServices();
  const planServer = installPlanServer(services.server, [plan]);
  await renderSignedInApp(services);
  await findTask();
  const setOnline = (isOnline: boolean) => act(() => services.network.setOnline(isOnline));
  return { services, planServer, setOnline };
}

test('a task ticked offline is saved on the phone, and reaches the server on reconnecting', async () => {
  const { services, planServer, setOnline } = await openHome();
  await setOnline(false);
  await fireEvent.press(await findTask());

  await restartApp(services);
  expect(await screen.findByText('Offline. 1 change waiting.')).toBeOnTheScreen();
  await setOnline(true);

  await waitFor(() => expect(planServer.plans[0]!.steps[0]!.tasks[0]!.done).toBe(true));
  await waitFor(() => expect(screen.queryByText(/waiting/)).toBeNull());
});

test('an edit that the server cannot accept yet is shown as waiting', async () => {
  const { services } = await openHome();
  services.server.handle('PATCH /tasks/:id', () => createErrorResponse(503, 'service_unavailable'));

  await fireEvent.press(await findTask());

  expect(await screen.findByText('1 change waiting to send.')).toBeOnTheScreen();
});

test('an edit that the phone cannot store is reported', async () => {
  const { services, setOnline } = await openHome();
  await setOnline(false);
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await fireEvent.press(await findTask());

  expect(await screen.findByText("This phone can't save changes")).toBeOnTheScreen();
});

test('an edit that received a 503 stays ticked, and is sent when the server recovers', async () => {
  const { services, planServer } = await openHome();
  services.server.handle('PATCH /tasks/:id', () => createErrorResponse(503, 'service_unavailable'));
  await fireEvent.press(await findTask());
  await screen.findByText('1 change waiting to send.');
  expect(await findTask()).toBeChecked();

  services.server.handle('PATCH /tasks/:id', planServer.handlers['PATCH /tasks/:id']);

  await waitFor(() => expect(screen.queryByText(/waiting/)).toBeNull());
  expect(planServer.plans[0]!.steps[0]!.tasks[0]!.done).toBe(true);
});

describe('a stored edit that cannot be read', () => {
  async function restartWithUnreadableEdit() {
    const { services, planServer, setOnline } = await openHome();
    await setOnline(false);
    await fireEvent.press(await findTask());
    const { items } = services.keyValueStore;
    const [key, ciphertext] = await waitFor(() => {
      const entry = [...items].find(([name]) => name.includes('/edit/'));
      expect(entry).toBeDefined();
      return entry!;
    });
    items.set(key, 'corrupt');
    await restartApp(services);
    await screen.findByText(/couldn't read a change/);
    return { services, planServer, repairEdit: () => items.set(key, ciphertext) };
  }

  test('is reported once', async () => {
    const { services } = await restartWithUnreadableEdit();

    await press('button', 'OK');
    await restartApp(services);

    await findTask();
    expect(screen.queryByText(/couldn't read a change/)).toBeNull();
  });

  test('is sent if a later launch can read it', async () => {
    const { services, planServer, repairEdit } = await restartWithUnreadableEdit();
    await press('button', 'OK');

    repairEdit();
    await act(() => services.network.setOnline(true));
    await restartApp(services);

    await waitFor(() => expect(planServer.plans[0]!.steps[0]!.tasks[0]!.done).toBe(true));
  });
});

describe('notes on a step that was deleted elsewhere', () => {
  async function showRefusalNotice() {
    const { services, planServer, setOnline } = await openHome();
    await setOnline(false);
    await fireEvent.press(screen.getAllByRole('button', { name: /Open step/ })[0]!);
    await fireEvent.changeText(await screen.findByLabelText('Notes'), 'Ask for bed 4');
    planServer.plans[0]!.steps = [];
    await setOnline(true);
    await screen.findByText("1 change wasn't saved");
    return services;
  }

  test('can be copied from the notice', async () => {
    const services = await showRefusalNotice();

    await press('button', 'Copy notes');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('Ask for bed 4');
  });

  test('return on the next launch if the notice is closed without OK', async () => {
    const services = await showRefusalNotice();

    await press('button', 'Close');
    expect(screen.queryByText('Copy notes')).toBeNull();
    await restartApp(services);

    expect(await screen.findByText('Ask for bed 4')).toBeOnTheScreen();
  });

  test('make sign-out ask first if the notice is closed without OK', async () => {
    await showRefusalNotice();
    await press('button', 'Close');
    await press('button', 'Back');
    await press('tab', 'Settings');

    await press('button', /^Sign out/);

    expect(await screen.findByText(/^Notes that couldn't be saved/)).toBeOnTheScreen();
  });
});
