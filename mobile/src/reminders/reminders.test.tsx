import { createFakeNotifications } from '@test/fakes/notifications';
import { installPlanServer } from '@test/fakes/planServer';
import { createErrorResponse } from '@test/fakes/server';
import { createFakeServices } from '@test/fakeServices';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { press } from '@test/interactions';
import { renderOpenDraft } from '@test/openDraft';
import { getDate, renderHome, returnToForeground } from '@test/planScreens';
import { renderApp, renderSignedInApp, restartApp } from '@test/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toInstant } from '@/domain/timeOfDay';

const getTimeMs = (dayOffset, time = '09:00') => toInstant(time, getDate(dayOffset)).getTime();

async function renderWithPlan(permissionOptions = {}) {
  const notifications = createFakeNotifications(permissionOptions);
  const services = { ...createFakeServices(), notifications };
  const task = createTask({ title: 'Call the parole office', dueDate: getDate(2) });
  const step = createStep({ title: 'Report', dueDate: getDate(2), tasks: [task] });
  const deadline = createStep({ title: 'Register', isDeadline: true, dueDate: getDate(6) });
  installPlanServer(services.server, [createPlan({ steps: [step, deadline] })]);
  await renderSignedInApp(services);
  return services;
}

async function renderWithReminders() {
  const services = await renderWithPlan();
  await press('button', 'Turn on reminders');
  await waitForTimes(services, [getTimeMs(2), getTimeMs(5), getTimeMs(6)]);
  return services;
}

const waitForTimes = ({ notifications }, expectedTimes) =>
  waitFor(() => expect(notifications.scheduled.map(({ timeMs }) => timeMs)).toEqual(expectedTimes));

async function openFirstStep() {
  await press('button', /^Open plan/);
  await press('button', /^Open step, Report/);
}

afterEach(() => focusManager.setFocused(undefined));

test('makes no offer before the first plan', async () => {
  await renderSignedInApp(createFakeServices());

  await screen.findByText(/^No plan yet/);

  expect(screen.queryByText('Want a reminder?')).toBeNull();
});

test('a declined offer schedules nothing, asks no permission and stays declined', async () => {
  const services = await renderWithPlan({ permission: 'granted' });

  await press('button', 'No thanks');
  await restartApp(services);

  await screen.findByRole('button', { name: /^Open plan/ });
  expect(screen.queryByText('Want a reminder?')).toBeNull();
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  expect(services.notifications.scheduled).toEqual([]);
});

test('an accepted offer schedules text without plan content at the chosen time', async () => {
  const { notifications } = await renderWithPlan();

  await press('button', 'Remind me at, 9:00 AM');
  await fireEvent.changeText(screen.getByLabelText('Time'), '18:30');
  await press('button', 'Done');
  await press('button', 'Turn on reminders');

  expect(await screen.findByText('Reminders are on for 6:30 PM.')).toBeOnTheScreen();
  await waitFor(() => expect(notifications.scheduled).not.toEqual([]));
  expect(notifications.scheduled).toEqual([
    { timeMs: getTimeMs(2, '18:30'), body: 'You have 1 thing to do today.' },
    {
      timeMs: getTimeMs(5, '18:30'),
      body: 'You have 1 thing to do today. Something important is due tomorrow.',
    },
    { timeMs: getTimeMs(6, '18:30'), body: 'You have 2 things to do today.' },
  ]);
});

test('a denied permission schedules nothing until the system settings grant it', async () => {
  const services = await renderWithPlan({ permissionAfterRequest: 'blocked' });
  await press('button', 'Turn on reminders');
  await press('button', 'Open settings');
  expect(services.links.openSettings).toHaveBeenCalled();
  expect(services.notifications.scheduled).toEqual([]);

  await act(() => focusManager.setFocused(false));
  services.notifications.setPermission('granted');
  await act(() => focusManager.setFocused(true));

  await waitForTimes(services, [getTimeMs(2), getTimeMs(5), getTimeMs(6)]);
});

test('a task ticked offline leaves no reminder', async () => {
  const services = await renderWithReminders();
  await openFirstStep();
  await act(() => services.network.setOnline(false));

  await press('checkbox', /^Call the parole office/);

  await waitForTimes(services, [getTimeMs(5), getTimeMs(6)]);
});

test('a moved step moves its reminder', async () => {
  const services = await renderWithReminders();
  await openFirstStep();

  await press('button', /^Due date/);
  await fireEvent.changeText(screen.getByLabelText('Date'), getDate(3));
  await press('button', 'Done');

  await waitForTimes(services, [getTimeMs(3), getTimeMs(5), getTimeMs(6)]);
});

test('a restart never empties the schedule', async () => {
  const services = await renderWithReminders();
  services.notifications.replaceAll.mockClear();

  await restartApp(services);

  await waitFor(() => expect(services.notifications.replaceAll).toHaveBeenCalled());
  expect(services.notifications.replaceAll).not.toHaveBeenCalledWith([]);
});

test.each([
  ['switch', /^Reminders/],
  ['button', /^Sign out/],
])('the %s %s in Settings cancels every reminder', async (role, name) => {
  const services = await renderWithReminders();
  await press('tab', 'Settings');

  await press(role, name);

  await waitForTimes(services, []);
});

test('a pending account deletion cancels every reminder', async () => {
  const services = await renderWithReminders();
  services.server.handle('DELETE /account', () => createErrorResponse(503, 'service_unavailable'));
  await press('tab', 'Settings');

  await press('button', 'Delete account');
  await press('button', 'Continue');
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('button', 'Delete forever');

  await screen.findByText('Deletion pending');
  await waitForTimes(services, []);
});

test('a revoked token cancels every reminder', async () => {
  const services = await renderWithReminders();
  services.server.handle('GET /plans', () => createErrorResponse(401, 'authentication_failed'));

  await returnToForeground();

  await waitForTimes(services, []);
});

test('a press opens Today from another screen', async () => {
  const { notifications } = await renderWithPlan();
  await openFirstStep();

  await act(() => notifications.press());

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a press that launches the app opens Today', async () => {
  const services = await renderWithReminders();
  await screen.unmount();

  services.notifications.press();
  await renderApp(services);

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected());
});

test('a press that launches the app opens Today although an assessment was left open', async () => {
  const services = createFakeServices();
  services.notifications.press();

  await renderOpenDraft(services, 3);

  await waitFor(() => expect(services.server.getRequests('GET /plans')).not.toEqual([]));
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.queryByText('Step 3 of 6')).toBeNull();
});

describe('a deadline in a plan that is not active', () => {
  const OTHER_PLAN_ID = 'other-plan-id';

  async function renderWithOtherPlan(status) {
    const deadline = createStep({ title: 'Register', isDeadline: true, dueDate: getDate(4) });
    const otherPlan = createPlan({
      id: OTHER_PLAN_ID,
      title: 'Other plan',
      status,
      steps: [deadline],
    });
    const activePlan = createPlan({ steps: [createStep({ dueDate: getDate(1) })] });
    const { services } = await renderHome([activePlan, otherPlan]);
    await press('button', 'Turn on reminders');
    await waitFor(() => expect(services.server.getRequests('GET /plans/')).toHaveLength(2));
    return services;
  }

  test('has a reminder on the day before', async () => {
    const services = await renderWithOtherPlan('ready');

    await waitForTimes(services, [getTimeMs(1), getTimeMs(3)]);
    expect(services.notifications.scheduled[1]!.body).toBe(
      'You have 1 thing to do today. One of your other plans has something important due tomorrow.',
    );
  });

  test('loses its reminder when it is ticked offline', async () => {
    const services = await renderWithOtherPlan('ready');
    await waitForTimes(services, [getTimeMs(1), getTimeMs(3)]);
    await act(() => services.network.setOnline(false));
    await press('tab', 'Plans');
    await fireEvent.press(await screen.findByText('Other plan'));

    await press('checkbox', /Register/);

    await waitForTimes(services, [getTimeMs(1)]);
  });

  test('keeps its reminder throughout a restart', async () => {
    const services = await renderWithOtherPlan('ready');
    await waitForTimes(services, [getTimeMs(1), getTimeMs(3)]);
    const { replaceAll, scheduled } = services.notifications;
    const expectedSchedule = [...scheduled];
    replaceAll.mockClear();
    const planRead = Promise.withResolvers();
    const { getItem } = services.keyValueStore;
    services.keyValueStore.getItem = async (key) => {
      if (key.endsWith(OTHER_PLAN_ID)) await planRead.promise;
      return getItem(key);
    };

    await restartApp(services);
    await screen.findByRole('button', { name: /^Open plan/ });
    await act(planRead.resolve);

    await waitFor(() => expect(replaceAll).toHaveBeenCalled());
    expect(replaceAll.mock.calls).toEqual([[expectedSchedule]]);
  });

  test('has no reminder once its plan is archived', async () => {
    const services = await renderWithOtherPlan('archived');

    await waitForTimes(services, [getTimeMs(1)]);
  });
});
