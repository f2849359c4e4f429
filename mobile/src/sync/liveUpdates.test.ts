import { focusManager } from '@tanstack/react-query';
import { createErrorResponse } from '@test/fakes/server';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { buildProfile } from '@test/profile';
import { advanceTime, installSyncLifecycle, startSync } from '@test/syncSetup';

import { getPlanQueryKey, PROFILE_QUERY_KEY } from '@/api/queryKeys';

installSyncLifecycle();

const task = createTask();
const plan = createPlan({ steps: [createStep({ tasks: [task] })] });
const createPlans = (length: number) => Array.from({ length }, () => createPlan());
const createTickBody = () => ({ done: true, editedAt: new Date().toISOString() });

describe('saved copies', () => {
  test('a cold start offline has all 60 plans', async () => {
    const plans = createPlans(60);
    const phone = await startSync(plans);
    phone.services.network.setOnline(false);

    await phone.restart();

    expect(plans.map(({ id }) => phone.getPlan(id))).toEqual(plans);
  });

  test('are fetched one at a time, the active plan first', async () => {
    const phone = await startSync([]);
    const plans = createPlans(3);
    const profile = buildProfile({ activePlanId: plans[2]!.id });
    phone.account.queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    phone.planServer.plans.push(...plans);
    phone.delayNextResponse('GET /plans/:id');

    await phone.receiveEvent({ type: 'ready' });

    const requestedIds = phone.server.getRequests('GET /plans/').map(({ params }) => params.id);
    expect(requestedIds).toEqual([plans[2]!.id]);
  });

  test('a later start fetches only the plan that changed', async () => {
    const phone = await startSync([...createPlans(59), plan]);
    phone.planServer.editRow(task.id, createTickBody());
    phone.server.requests.length = 0;

    await phone.restart();

    const routes = phone.server.requests.map(({ route }) => route);
    expect(routes).toEqual(['GET /plans', `GET /plans/${plan.id}`]);
  });

  test('a plan that fails to load does not block the others', async () => {
    const phone = await startSync([]);
    const brokenPlan = createPlan();
    phone.planServer.plans.push(brokenPlan, plan);
    phone.server.handle(`GET /plans/${brokenPlan.id}`, () => createErrorResponse(500, 'error'));

    await phone.receiveEvent({ type: 'ready' });

    expect(phone.getPlan(plan.id)).toEqual(plan);
  });

  test('the copy of a plan that was deleted elsewhere is removed', async () => {
    const phone = await startSync([plan]);
    phone.planServer.plans.pop();
    await phone.restart();

    phone.services.network.setOnline(false);
    await phone.restart();

    expect(phone.account.queryClient.getQueryData(getPlanQueryKey(plan.id))).toBeUndefined();
  });
});

describe('the socket', () => {
  test('sends the token in its first message and not in its URL', async () => {
    const { account, server } = await startSync([]);
    const socket = server.sockets[0]!;

    socket.onopen!();

    expect(socket.url).toBe('wss://api.example.com/events');
    expect(JSON.parse(socket.sentMessages[0]!)).toEqual({
      type: 'authenticate',
      token: account.token,
    });
  });

  test("brings another device's tick to the plan and the list", async () => {
    const phone = await startSync([plan]);
    phone.planServer.editRow(task.id, createTickBody());

    await phone.receiveEvent({ type: 'planChanged', planId: plan.id });

    expect(phone.getPlan(plan.id)?.percentDone).toBe(100);
    expect(phone.account.sync.planCache.getList()?.[0]?.percentDone).toBe(100);
  });

  test.each(['generating', 'failed'] as const)(
    'fetches only the list for a plan that is %s',
    async (status) => {
      const unfinishedPlan = createPlan({ status });
      const phone = await startSync([unfinishedPlan]);

      await phone.receiveEvent({ type: 'planChanged', planId: unfinishedPlan.id, status });

      const routes = phone.server.requests.map(({ route }) => route);
      expect(routes).toEqual(['GET /plans', 'GET /plans']);
    },
  );

  test("does not download the plan twice for this device's own tick", async () => {
    const phone = await startSync([plan]);
    const deliverResponse = phone.delayNextResponse('PATCH /tasks/:id');
    phone.queue.enqueue({
      type: 'task',
      planId: plan.id,
      taskId: task.id,
      changes: { done: true },
    });
    await advanceTime();
    const statuses: number[] = [];
    phone.server.handle('GET /plans/:id', (request) => {
      const response = phone.planServer.handlers['GET /plans/:id'](request);
      statuses.push(response.status);
      return response;
    });

    await phone.receiveEvent({ type: 'planChanged', planId: plan.id });
    await deliverResponse();

    expect(statuses).toEqual([304]);
  });

  test('reconnects and fetches what it missed', async () => {
    const phone = await startSync([plan]);
    phone.server.sockets[0]!.onclose!({ code: 1006 });
    phone.planServer.editRow(task.id, createTickBody());

    await advanceTime(1000);
    await phone.receiveEvent({ type: 'ready' });

    expect(phone.getPlan(plan.id)?.percentDone).toBe(100);
  });

  test('is replaced when its heartbeats stop', async () => {
    const phone = await startSync([]);
    await phone.receiveEvent({ type: 'ready' });

    await advanceTime(80_000);

    expect(phone.server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  test('closes in the background and reopens in the foreground', async () => {
    const { server } = await startSync([]);

    focusManager.setFocused(false);
    await advanceTime(120_000);
    focusManager.setFocused(true);

    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  test('ends the session when the token is revoked', async () => {
    const { manager, server } = await startSync([]);
    server.handle('GET /plans', () => createErrorResponse(401, 'authentication_failed'));

    server.sockets[0]!.onclose!({ code: 4401 });
    await advanceTime(120_000);

    expect(manager.getState()).toEqual({ status: 'signedOut', hasExpired: true });
    expect(server.sockets).toHaveLength(1);
  });
});

describe('a generating plan', () => {
  const generatingPlan = createPlan({ status: 'generating' });

  test('is polled without the socket until it is ready', async () => {
    const phone = await startSync([generatingPlan]);
    phone.planServer.plans[0]!.status = 'ready';
    await advanceTime(1000);
    phone.server.requests.length = 0;

    await advanceTime(10_000);

    expect(phone.getPlan(generatingPlan.id)?.status).toBe('ready');
    expect(phone.server.requests).toEqual([]);
  });

  test('invalidates the quota when it becomes ready', async () => {
    const phone = await startSync([generatingPlan]);
    phone.account.queryClient.setQueryData(PROFILE_QUERY_KEY, buildProfile());
    phone.planServer.plans[0]!.status = 'ready';

    await phone.receiveEvent({ type: 'planChanged', planId: generatingPlan.id });

    expect(phone.account.queryClient.getQueryState(PROFILE_QUERY_KEY)?.isInvalidated).toBe(true);
  });
});
