import { AxiosError } from 'axios';

import type { Account } from '@/auth/account';
import { applyPlanEdits } from '@/domain/planEdits';

import type { PlanDatabase } from './fakes/planDatabase';
import { createPlanHandlers } from './fakes/planServer';
import type { FakeResponse } from './fakes/server';
import { createFakeServices } from './fakeServices';
import { getAccount, restartSession, signIn } from './session';

interface Exchange {
  /** Runs the request on the server. Calling it again is a duplicate delivery. */
  deliverRequest(): void;
  /** Fails the request if it was never delivered. */
  deliverResponse(): void;
  fail(): void;
}

/** A phone that runs the app's real sync. The test moves each of its requests and responses. */
export async function createSimulatedDevice(database: PlanDatabase, getServerTimeMs: () => number) {
  const services = createFakeServices();
  const { keyValueStore, server } = services;
  let account: Account;
  let process = { remainingWriteCount: Infinity };
  const exchanges = new Set<Exchange>();

  for (const [route, handler] of Object.entries(createPlanHandlers(database))) {
    server.handle(route, (request) => {
      return new Promise((resolve, reject) => {
        let response: FakeResponse | undefined;
        const exchange: Exchange = {
          deliverRequest() {
            response = handler(request);
            response.headers['x-server-time'] = String(getServerTimeMs());
          },
          deliverResponse() {
            if (!response) return exchange.fail();
            exchanges.delete(exchange);
            resolve(response);
          },
          fail() {
            exchanges.delete(exchange);
            reject(new AxiosError('Network Error', 'ERR_NETWORK'));
          },
        };
        exchanges.add(exchange);
      });
    });
  }

  async function launch() {
    const launchedProcess = (process = { remainingWriteCount: Infinity });
    const canWrite = () => launchedProcess.remainingWriteCount-- > 0;
    const processStore = {
      ...keyValueStore,
      setItem: async (key: string, value: string) =>
        void (canWrite() && keyValueStore.items.set(key, value)),
      removeItem: async (key: string) => void (canWrite() && keyValueStore.items.delete(key)),
    };
    account = getAccount(await restartSession({ ...services, keyValueStore: processStore }));
    account.sync.start();
  }

  function kill() {
    process.remainingWriteCount = 0;
    account.sync.stop();
    account.queryClient.clear();
    exchanges.clear();
  }

  await signIn(services);
  await launch();

  return {
    exchanges,
    launch,
    kill,
    getQueue: () => account.sync.queue,
    /** Later storage writes are lost, as when the process dies between two of them. */
    limitWrites: (writeCount: number) => void (process.remainingWriteCount = writeCount),
    isSocketOpen: () => !server.sockets.at(-1)!.isClosed,
    receiveEvent: (event: object) =>
      server.sockets.at(-1)?.onmessage?.({ data: JSON.stringify(event) }),
    /** What the screens show. */
    getPlan: (planId: string) =>
      applyPlanEdits(account.sync.planCache.getPlan(planId)!, account.sync.queue.getState().edits),
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;
