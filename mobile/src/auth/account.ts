import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createApiClient } from '@/api/client';
import type { Session } from '@/api/generated/schema';
import { restoreUnsentPhotos, UNSENT_PHOTOS } from '@/api/photos/photoCache';
import { createQueryClient } from '@/api/queryClient';
import { restoreSavedQueries, type SavedQueries } from '@/api/savedQueries';
import { getSavedValue } from '@/api/savedValue';
import { loadServerClock, type ServerClock } from '@/api/serverClock';
import type { DeviceServices } from '@/device/services';
import type { AccountStorage } from '@/storage/accountStorage';
import { loadSync, type Sync } from '@/sync/sync';

/** Everything that belongs to the signed-in user. No part of it is shared between accounts. */
export interface Account extends Session {
  api: AxiosInstance;
  clock: ServerClock;
  queryClient: QueryClient;
  savedQueries: SavedQueries;
  storage: AccountStorage;
  sync: Sync;
}

/** Restores the plans that Home needs. The sync restores the rest when it starts. */
async function restoreLaunchPlans({ savedQueries, sync }: Account): Promise<void> {
  // A queued edit can change which plan is active, and the progress of any plan in the list.
  if (sync.queue.getState().edits.length > 0) return savedQueries.restoreAllPlans();
  const activePlanId = sync.planCache.getActivePlanId();
  if (activePlanId) await savedQueries.restorePlan(activePlanId);
}

/** Loads the account from the phone. It makes no request. */
export async function loadAccount(
  services: DeviceServices,
  session: Session,
  storage: AccountStorage,
  onUnauthorized: (account: Account) => void,
): Promise<Account> {
  const queryClient = createQueryClient();
  const [clock, savedQueries] = await Promise.all([
    loadServerClock(storage),
    restoreSavedQueries(queryClient, storage, services.crypto.createUuid),
  ]);
  const api = createApiClient(services.server, {
    token: session.token,
    onServerTime: clock.synchronize,
    onUnauthorized: () => onUnauthorized(account),
  });
  const parts = { ...session, api, clock, queryClient, savedQueries, storage };
  const account: Account = { ...parts, sync: await loadSync(services, parts) };
  await Promise.all([restoreLaunchPlans(account), restoreUnsentPhotos(account)]);
  return account;
}

/** Releases the account's memory and leaves its stored data intact. */
export function unloadAccount(account: Account): void {
  account.sync.stop();
  account.savedQueries.stop();
  account.queryClient.clear();
}

/** True when the phone holds the only copy of an edit or a photo. */
export function hasUnsentData(account: Account): boolean {
  const { edits, refusedEdits, unreadableCount } = account.sync.queue.getState();
  const photos = getSavedValue(account, UNSENT_PHOTOS);
  return edits.length + refusedEdits.length + unreadableCount + photos.length > 0;
}
