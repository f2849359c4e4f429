import { QueryClientProvider } from '@tanstack/react-query';
import { createErrorResponse } from '@test/fakes/server';
import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { advanceTime, installSyncLifecycle, startSync } from '@test/syncSetup';
import { act, renderHook } from '@testing-library/react-native';

import { AccountContext } from '@/auth/SessionContext';
import { DeviceContext } from '@/device/DeviceContext';

import { useProfile } from '../profile/useProfile';
import { useActivePlan } from './useActivePlan';
import { useAddTask } from './useAddTask';
import { useDeletePlan } from './useDeletePlan';
import { usePlan } from './usePlan';
import { usePlans } from './usePlans';

installSyncLifecycle();

const task = createTask();
const plan = createPlan({
  steps: [createStep({ tasks: [task, createTask()] }), createStep({ tasks: [createTask()] })],
});
const olderPlan = createPlan();
const tick = { type: 'task', planId: plan.id, taskId: task.id, changes: { done: true } } as const;

async function renderWithSync<Result>(useHook: () => Result) {
  const phone = await startSync([plan, olderPlan]);
  const renders: Result[] = [];
  const { result } = await renderHook(() => renders[renders.push(useHook()) - 1]!, {
    wrapper: ({ children }) => (
      <DeviceContext value={phone.services}>
        <AccountContext value={phone.account}>
          <QueryClientProvider client={phone.account.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      </DeviceContext>
    ),
  });
  await act(() => advanceTime(1));
  return { phone, result, renders };
}

test('a tick shows while storage and the network have not answered', async () => {
  const { phone, result } = await renderWithSync(() => usePlan(plan.id).data!);
  jest.spyOn(phone.services.keyValueStore, 'setItem').mockReturnValue(new Promise(() => {}));

  await act(() => phone.queue.enqueue(tick));

  expect(result.current.steps[0]!.tasks[0]!.done).toBe(true);
  expect(phone.server.getRequests('PATCH')).toEqual([]);
});

test('from a tick to its acknowledgement, only its task and step change identity, once', async () => {
  const { phone, renders } = await renderWithSync(() => usePlan(plan.id).data!);

  await act(() => phone.queue.enqueue(tick));
  await act(() => phone.receiveEvent({ type: 'planChanged', planId: plan.id }));
  await act(() => advanceTime(1));

  const countIdentities = (select: (shown: typeof plan) => unknown) =>
    new Set(renders.map(select)).size;
  expect(renders.at(-1)!.revision).toBe(1);
  expect({
    task: countIdentities(({ steps }) => steps[0]!.tasks[0]),
    step: countIdentities(({ steps }) => steps[0]),
    otherTask: countIdentities(({ steps }) => steps[0]!.tasks[1]),
    otherStep: countIdentities(({ steps }) => steps[1]),
    resources: countIdentities(({ resources }) => resources),
  }).toEqual({ task: 2, step: 2, otherTask: 1, otherStep: 1, resources: 1 });
});

test('a tick does not re-render a reader of the profile or of another plan', async () => {
  const { phone, renders } = await renderWithSync(() => [useProfile().data, usePlan(olderPlan.id)]);
  renders.length = 0;

  await act(() => phone.queue.enqueue(tick));
  await act(() => advanceTime(1));

  expect(renders).toEqual([]);
});

test('the list shows an edit at once and keeps it through the acknowledgement', async () => {
  const { phone, renders } = await renderWithSync(() => usePlans().data![0]!.percentDone);
  const stepId = plan.steps[0]!.id;
  renders.length = 0;

  await act(() =>
    phone.queue.enqueue({ type: 'step', planId: plan.id, stepId, changes: { done: true } }),
  );
  await act(() => advanceTime(1));

  expect(phone.queue.getState().edits).toEqual([]);
  expect(new Set(renders)).toEqual(new Set([50]));
});

test('choosing the active plan works offline', async () => {
  const { phone, result } = await renderWithSync(() => useActivePlan().data);
  phone.services.network.setOnline(false);

  await act(() =>
    phone.queue.enqueue({ type: 'profile', changes: { activePlanId: olderPlan.id } }),
  );

  expect(result.current).toEqual(olderPlan);
});

test('an open plan that is deleted elsewhere loses its data and reports a 404', async () => {
  const { phone, result } = await renderWithSync(() => usePlan(plan.id));
  phone.planServer.plans.shift();

  await act(() => phone.receiveEvent({ type: 'ready' }));
  await act(() => advanceTime(1));

  expect(result.current).toMatchObject({ data: undefined, error: { status: 404 } });
});

test('deleting the active plan activates the next one', async () => {
  const { result } = await renderWithSync(() => [useDeletePlan(), useActivePlan().data] as const);

  await act(() => result.current[0].mutateAsync(plan.id));
  await act(() => advanceTime(1));

  expect(result.current[1]).toEqual(olderPlan);
});

test('adding a task again after a failure sends the same id', async () => {
  const { phone, result } = await renderWithSync(() => useAddTask(plan.steps[0]!.id));
  phone.server.handle('POST /steps/:id/tasks', () => createErrorResponse(504, 'server_error'));

  for (const title of ['Call', 'Call', 'Visit']) {
    await act(() => result.current.mutate({ title }));
    await act(() => advanceTime(1));
  }

  const [firstId, repeatedId, otherId] = phone.server
    .getRequests('POST')
    .map(({ body }) => body.id);
  expect(repeatedId).toBe(firstId);
  expect(otherId).not.toBe(firstId);
});
