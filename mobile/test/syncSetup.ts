import type { Plan } from '@/api/generated/schema';
import type { Account } from '@/auth/account';
import type { SessionManager } from '@/auth/sessionManager';
import { applyPlanEdits } from '@/domain/planEdits';

import { installPlanServer } from './fakes/planServer';
import { createFakeServices } from './fakeServices';
import { getAccount, restartSession, signIn } from './session';

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

const startedAccounts: Account[] = [];

/** Call it at the top of a test file that uses `startSync`. */
export function installSyncLifecycle() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    startedAccounts.splice(0).forEach(({ sync }) => sync.stop());
    jest.clearAllTimers();
  });
}

/** Signs in and runs the account's sync, without rendering, until `plans` are on the phone. */
export async function startSync(plans: Plan[], services = createFakeServices()) {
  const planServer = installPlanServer(services.server, plans);
  const phone = {
    services,
    server: services.server,
    planServer,
    manager: await signIn(services),
    get account() {
      return getAccount(phone.manager);
    },
    get queue() {
      return phone.account.sync.queue;
    },
    async start(manager: SessionManager) {
      startedAccounts.forEach(({ sync }) => sync.stop());
      phone.manager = manager;
      startedAccounts.push(phone.account);
      phone.account.sync.start();
      await advanceTime();
    },
    restart: async () => phone.start(await restartSession(services)),
    /** What the screens show. */
    getPlan(planId: string) {
      const plan = phone.account.sync.planCache.getPlan(planId);
      return plan && applyPlanEdits(plan, phone.queue.getState().edits);
    },
    async receiveEvent(event: object) {
      services.server.sockets.at(-1)!.onmessage!({ data: JSON.stringify(event) });
      await advanceTime();
    },
    /** The server answers `route` at once, and the response arrives when the result is called. */
    delayNextResponse(route: keyof typeof planServer.handlers) {
      const { promise, resolve } = Promise.withResolvers<void>();
      services.server.handle(route, async (request) => {
        services.server.handle(route, planServer.handlers[route]);
        const response = planServer.handlers[route](request);
        await promise;
        return response;
      });
      return () => (resolve(), advanceTime());
    },
  };
  await phone.start(phone.manager);
  return phone;
}
