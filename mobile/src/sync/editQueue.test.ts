import { focusManager, onlineManager } from '@tanstack/react-query';
import { createErrorResponse } from '@test/fakes/server';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { signIn } from '@test/session';
import { advanceTime, installSyncLifecycle, startSync } from '@test/syncSetup';
import { AxiosError } from 'axios';

import type { Edit } from '@/domain/edits';

import { TYPING_DELAY_MS } from './editQueue';

installSyncLifecycle();

const tasks = [createTask(), createTask(), createTask()];
const step = createStep({ tasks });
const plan = createPlan({ steps: [step] });
const planId = plan.id;
const DAY_MS = 86_400_000;

const createTick = (index: number, done = true): Edit => ({
  type: 'task',
  planId,
  taskId: tasks[index]!.id,
  changes: { done },
});
const createNotesEdit = (notes: string): Edit => ({
  type: 'step',
  planId,
  stepId: step.id,
  changes: { notes },
});
const getTicks = (shownPlan?: typeof plan) => shownPlan?.steps[0]!.tasks.map(({ done }) => done);

test('edits are sent in order, one at a time', async () => {
  const { queue, server, delayNextResponse } = await startSync([plan]);
  const deliverResponse = delayNextResponse('PATCH /tasks/:id');

  [2, 0, 1].forEach((index) => queue.enqueue(createTick(index)));
  await advanceTime(5000);
  expect(server.getRequests('PATCH')).toHaveLength(1);
  await deliverResponse();

  const sentIds = server.getRequests('PATCH').map(({ params }) => params.id);
  expect(sentIds).toEqual([2, 0, 1].map((index) => tasks[index]!.id));
});

test('an edit survives a kill during its replay, and two online events replay it once', async () => {
  const phone = await startSync([plan]);
  phone.server.handle('PATCH /tasks/:id', () => new Promise(() => {}));
  phone.queue.enqueue(createTick(0));
  await advanceTime();
  const deliverResponse = phone.delayNextResponse('PATCH /tasks/:id');

  await phone.restart();
  [false, true, false, true].forEach((isOnline) => onlineManager.setOnline(isOnline));
  await deliverResponse();

  expect(phone.server.getRequests('PATCH')).toHaveLength(2);
  expect(getTicks(phone.planServer.plans[0])).toEqual([true, false, false]);
});

test.each([
  ['408', () => createErrorResponse(408, 'timeout')],
  ['429', () => createErrorResponse(429, 'throttled')],
  ['503', () => createErrorResponse(503, 'service_unavailable')],
  ['a timeout', () => Promise.reject(new AxiosError('Timeout', 'ECONNABORTED'))],
])('after %s every edit stays queued and is sent later', async (_name, handler) => {
  const { queue, server, planServer } = await startSync([plan]);
  server.handle('PATCH /tasks/:id', handler);
  [0, 1, 2].forEach((index) => queue.enqueue(createTick(index)));
  await advanceTime();
  expect(queue.getState().edits).toHaveLength(3);

  server.handle('PATCH /tasks/:id', planServer.handlers['PATCH /tasks/:id']);
  await advanceTime(1000);

  expect(getTicks(planServer.plans[0])).toEqual([true, true, true]);
});

test('a reconnection sends the edits without waiting for the backoff', async () => {
  const { queue, server, planServer } = await startSync([plan]);
  onlineManager.setOnline(false);
  server.handle('PATCH /tasks/:id', () => createErrorResponse(500, 'server_error'));
  queue.enqueue(createTick(0));
  await advanceTime();
  server.handle('PATCH /tasks/:id', planServer.handlers['PATCH /tasks/:id']);

  onlineManager.setOnline(true);
  await advanceTime();

  expect(getTicks(planServer.plans[0])).toEqual([true, false, false]);
});

test('retries back off to one or two a minute and have no limit', async () => {
  const { queue, server } = await startSync([plan]);
  server.handle('PATCH /tasks/:id', () => createErrorResponse(500, 'server_error'));
  queue.enqueue(createTick(0));
  await advanceTime(600_000);
  server.requests.length = 0;

  await advanceTime(600_000);

  expect(server.getRequests('PATCH').length).toBeGreaterThanOrEqual(10);
  expect(server.getRequests('PATCH').length).toBeLessThanOrEqual(20);
});

describe('after a 401', () => {
  async function expireSessionWithEdits() {
    const phone = await startSync([plan]);
    phone.server.handle('PATCH /tasks/:id', () => createErrorResponse(401, 'not_authenticated'));
    [0, 1, 2].forEach((index) => phone.queue.enqueue(createTick(index)));
    await advanceTime();
    phone.server.handle('PATCH /tasks/:id', phone.planServer.handlers['PATCH /tasks/:id']);
    return phone;
  }

  test('the same user signs in and the edits are sent', async () => {
    const phone = await expireSessionWithEdits();

    await phone.start(await signIn(phone.services));

    expect(getTicks(phone.planServer.plans[0])).toEqual([true, true, true]);
  });

  test('another user signs in and none is sent or shown', async () => {
    const phone = await expireSessionWithEdits();

    await phone.start(await signIn(phone.services, 'other-user-id'));
    await advanceTime(120_000);

    expect(phone.server.getRequests('PATCH')).toHaveLength(1);
    expect(phone.queue.getState().edits).toEqual([]);
  });
});

test('a refused edit is dropped, kept for its notice across a restart, and blocks nothing', async () => {
  const phone = await startSync([plan]);
  phone.server.handle('PATCH /steps/:id', () => createErrorResponse(404, 'not_found'));
  [createNotesEdit('Bring my card'), createTick(0)].forEach((edit) => phone.queue.enqueue(edit));
  await advanceTime();

  await phone.restart();

  expect(phone.queue.getState()).toMatchObject({
    edits: [],
    refusedEdits: [{ changes: { notes: 'Bring my card' }, refusalCode: 'not_found' }],
  });
  expect(getTicks(phone.planServer.plans[0])).toEqual([true, false, false]);
});

describe('typing', () => {
  test('sends one request after a pause', async () => {
    const { queue, server } = await startSync([plan]);

    for (const notes of ['B', 'Bu', 'Bus']) {
      queue.enqueue(createNotesEdit(notes));
      await advanceTime(TYPING_DELAY_MS - 100);
    }
    await advanceTime(100);

    expect(server.getRequests('PATCH').map(({ body }) => body.notes)).toEqual(['Bus']);
  });

  test('is on the phone before the pause ends', async () => {
    const phone = await startSync([plan]);
    phone.services.network.setOnline(false);
    phone.queue.enqueue(createNotesEdit('Bus'));
    await advanceTime();

    await phone.restart();

    expect(phone.getPlan(planId)?.steps[0]!.notes).toBe('Bus');
  });

  test('is sent when the app moves to the background', async () => {
    const { queue, planServer } = await startSync([plan]);
    queue.enqueue(createNotesEdit('Bus'));

    focusManager.setFocused(false);
    await advanceTime();

    expect(planServer.plans[0]!.steps[0]!.notes).toBe('Bus');
    focusManager.setFocused(undefined);
  });
});

test('a fetch that was answered before an edit does not undo it', async () => {
  const phone = await startSync([plan]);
  phone.planServer.plans[0]!.title = 'Changed elsewhere';
  const deliverStaleResponse = phone.delayNextResponse('GET /plans/:id');
  await phone.receiveEvent({ type: 'planChanged', planId });
  phone.queue.enqueue(createTick(0));
  await advanceTime();

  await deliverStaleResponse();

  expect(getTicks(phone.getPlan(planId))).toEqual([true, false, false]);
});

describe('when storage is full', () => {
  async function startWithFullStorage() {
    const phone = await startSync([plan]);
    jest.spyOn(phone.services.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    return phone;
  }

  test('an edit that cannot be sent reports the error', async () => {
    const { queue, services } = await startWithFullStorage();
    services.network.setOnline(false);

    queue.enqueue(createTick(0));
    await advanceTime();

    expect(queue.getState().hasStorageError).toBe(true);
  });

  test('the edit is stored once storage accepts writes again', async () => {
    const phone = await startWithFullStorage();
    phone.services.network.setOnline(false);
    phone.queue.enqueue(createTick(0));
    await advanceTime();

    jest.mocked(phone.services.keyValueStore.setItem).mockRestore();
    await advanceTime(1000);
    await phone.restart();

    expect(getTicks(phone.getPlan(planId))).toEqual([true, false, false]);
  });

  test('edits still reach the server, which clears the error', async () => {
    const { queue, planServer } = await startWithFullStorage();

    [0, 1].forEach((index) => queue.enqueue(createTick(index)));
    await advanceTime();

    expect(getTicks(planServer.plans[0])).toEqual([true, true, false]);
    expect(queue.getState().hasStorageError).toBe(false);
  });
});

test('an acknowledged edit stays stored if the saved copy could not be written', async () => {
  const phone = await startSync([plan]);
  const deliverResponse = phone.delayNextResponse('PATCH /tasks/:id');
  phone.queue.enqueue(createTick(0));
  await advanceTime();
  const setItem = jest.spyOn(phone.services.keyValueStore, 'setItem');
  setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  await deliverResponse();
  setItem.mockRestore();

  phone.services.network.setOnline(false);
  await phone.restart();

  expect(getTicks(phone.getPlan(planId))).toEqual([true, false, false]);
});

test('an acknowledged profile edit is not sent again after a later one', async () => {
  const phone = await startSync([plan]);
  const setItem = jest.spyOn(phone.services.keyValueStore, 'setItem');
  phone.services.network.setOnline(false);
  phone.queue.enqueue({ type: 'profile', changes: { county: 'Durham' } });
  await advanceTime();
  setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  phone.services.network.setOnline(true);
  await phone.queue.flush();
  setItem.mockRestore();
  phone.queue.enqueue({ type: 'profile', changes: { county: 'Orange' } });
  await advanceTime();

  await phone.restart();

  const counties = phone.server.getRequests('PUT /profile').map(({ body }) => body.county);
  expect(counties).toEqual(['Durham', 'Orange']);
});

describe('editedAt', () => {
  test.each([DAY_MS, -DAY_MS])(
    'is the server time when the phone is off by %i ms',
    async (errorMs) => {
      const { account, queue } = await startSync([plan]);
      const serverTimeMs = Date.now() - errorMs;
      account.clock.synchronize(serverTimeMs);
      await advanceTime(5000);

      queue.enqueue(createTick(0));

      expect(queue.getState().edits[0]!.editedAtMs).toBe(serverTimeMs + 5000);
    },
  );

  test('follows the last response when the phone restarts with its clock reset', async () => {
    const phone = await startSync([plan]);
    const serverTimeMs = Date.now();
    phone.account.clock.synchronize(serverTimeMs);
    await advanceTime();
    jest.setSystemTime(0);
    await phone.restart();

    phone.queue.enqueue(createTick(0));

    expect(phone.queue.getState().edits[0]!.editedAtMs).toBeGreaterThan(serverTimeMs);
  });
});
