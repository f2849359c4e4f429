import { createPlan, createStep, createTask } from '@test/fixtures/plans';
import { buildProfile } from '@test/profile';
import { getAccount, restartSession } from '@test/session';
import { advanceTime, installSyncLifecycle, startSync } from '@test/syncSetup';

import { getPlanQueryKey, PROFILE_QUERY_KEY } from '@/api/queryKeys';
import type { Account } from '@/auth/account';

installSyncLifecycle();

const task = createTask();
const newestPlan = createPlan();
const chosenPlan = createPlan();
const otherPlan = createPlan({ steps: [createStep({ tasks: [task] })] });
const plans = [newestPlan, chosenPlan, otherPlan];

const listLoadedPlans = ({ sync }: Account) =>
  plans.flatMap(({ id }) => sync.planCache.getPlan(id) ?? []);

async function savePlans() {
  const phone = await startSync(plans);
  const profile = buildProfile({ activePlanId: chosenPlan.id });
  phone.account.queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
  await advanceTime();
  phone.services.network.setOnline(false);
  return phone;
}

test('launch decrypts only the active plan', async () => {
  const { services } = await savePlans();

  const account = getAccount(await restartSession(services));

  expect(listLoadedPlans(account)).toEqual([chosenPlan]);
});

test('launch decrypts every plan while an edit is queued', async () => {
  const { queue, services } = await savePlans();
  queue.enqueue({ type: 'task', planId: otherPlan.id, taskId: task.id, changes: { done: true } });
  await advanceTime();

  const account = getAccount(await restartSession(services));

  expect(listLoadedPlans(account)).toEqual(plans);
});

test('a saved copy does not replace a plan that was received after launch', async () => {
  const { services } = await savePlans();
  const account = getAccount(await restartSession(services));

  const restoration = account.savedQueries.restoreAllPlans();
  const body = { ...newestPlan, title: 'Renamed' };
  account.queryClient.setQueryData(getPlanQueryKey(newestPlan.id), { etag: null, body });
  await restoration;

  expect(account.sync.planCache.getPlan(newestPlan.id)?.title).toBe('Renamed');
});

test('restoring plans writes nothing to storage', async () => {
  const { services } = await savePlans();
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');

  await getAccount(await restartSession(services)).savedQueries.restoreAllPlans();
  await advanceTime();

  expect(setItem).not.toHaveBeenCalled();
});

test('a sign-out during the restoration leaves no plan in memory', async () => {
  const { services } = await savePlans();
  const manager = await restartSession(services);
  const account = getAccount(manager);

  await Promise.all([account.savedQueries.restoreAllPlans(), manager.signOut()]);

  expect(listLoadedPlans(account)).toEqual([]);
});
