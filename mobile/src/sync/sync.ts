import { focusManager, onlineManager } from '@tanstack/react-query';

import { PlanCache } from '@/api/plans/planCache';
import type { Account } from '@/auth/account';
import type { DeviceServices } from '@/device/services';
import { isUnfinished } from '@/domain/planList';

import { EditQueue } from './editQueue';
import { EditStore } from './editStore';
import { EventSocket } from './eventSocket';
import { PlanRefresher } from './planRefresher';
import { getAffectedQueryKeys, sendEdit } from './sendEdit';

/** One account's edit queue and live updates. It makes no request until it is started. */
export interface Sync {
  queue: EditQueue;
  planCache: PlanCache;
  start(): void;
  stop(): void;
}

export async function loadSync(
  { crypto, server }: Pick<DeviceServices, 'crypto' | 'server'>,
  { api, clock, queryClient, savedQueries, storage, token }: Omit<Account, 'sync'>,
): Promise<Sync> {
  const planCache = new PlanCache(queryClient);
  const store = new EditStore(storage);

  const queue: EditQueue = new EditQueue({
    store,
    loadedEdits: await store.load(),
    getTimeMs: clock.getTimeMs,
    createId: crypto.createUuid,
    sendEdit: (edit) => sendEdit({ api, queryClient, planCache }, edit),
    saveResult: async (edit) => {
      await Promise.all(getAffectedQueryKeys(edit).map(savedQueries.flush));
    },
    onRefusal: (edit) => refresher.refresh('planId' in edit ? edit.planId : undefined),
  });

  const refresher: PlanRefresher = new PlanRefresher({
    api,
    queryClient,
    planCache,
    waitForEdits: () => queue.waitUntilIdle(),
    restoreSavedPlans: savedQueries.restoreAllPlans,
    isSocketReady: () => socket.isReady,
  });

  const socket = new EventSocket({
    server,
    token,
    onReady: synchronizeAccount,
    // The list item holds everything that an unfinished plan has.
    onPlanEvent: (event) => refresher.refresh(isUnfinished(event) ? undefined : event.planId),
    // The session ends on the 401 that this request receives.
    onUnauthorized: () => refresher.refresh(),
  });

  function synchronizeAccount() {
    queue.sendNow();
    refresher.refresh();
  }

  function handleConnectivityChange() {
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      socket.open();
      synchronizeAccount();
    } else {
      socket.close();
      // The system may suspend the app before the typing delay ends.
      queue.sendNow();
    }
  }

  let unsubscribers: (() => void)[] = [];
  return {
    queue,
    planCache,
    start() {
      void savedQueries.restoreAllPlans();
      queue.start();
      refresher.start();
      unsubscribers = [
        onlineManager.subscribe(handleConnectivityChange),
        focusManager.subscribe(handleConnectivityChange),
      ];
      handleConnectivityChange();
    },
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      socket.close();
      refresher.stop();
      queue.stop();
    },
  };
}
