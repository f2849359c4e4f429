import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod/mini';

import type { AccountStorage } from '@/storage/accountStorage';

import { PLAN_QUERY_PREFIX } from './queryKeys';

/** Mirrors the query cache to storage, one value per query, so that the app opens offline. */
export interface SavedQueries {
  /** Resolves once the query's current data is in storage, and rejects if the write failed. */
  flush(queryKey: QueryKey): Promise<void>;
  /** Loads one plan's saved copy, unless the cache already has that plan. */
  restorePlan(planId: string): Promise<void>;
  /** Loads the saved copies of the other plans. Every call returns the same promise. */
  restoreAllPlans(): Promise<void>;
  stop(): void;
}

/** A query whose key starts with this is kept in memory only. */
export const UNSAVED = 'unsaved';

const NAME_PREFIX = 'query/';
const PLAN_NAME_PREFIX = `${NAME_PREFIX}plan/`;

const isPlanName = (name: string) => name.startsWith(PLAN_NAME_PREFIX);

const entrySchema = z.object({
  version: z.literal(1),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

/** Restores every query except the plans, so that its duration does not grow with their number. */
export async function restoreSavedQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  createUuid: () => string,
): Promise<SavedQueries> {
  const entries = new Map<string, { name: string; data: unknown; write?: Promise<void> }>();
  const storedNames = await storage.listNames(NAME_PREFIX);
  const planNames = storedNames.filter(isPlanName);
  let planRestoration: Promise<void> | undefined;
  let isStopped = false;

  const isCached = (name: string) => [...entries.values()].some((entry) => entry.name === name);

  /** Only a plan is named after its query key. Another key can hold user content, such as a county. */
  function createName([prefix, planId]: QueryKey): string {
    return prefix === PLAN_QUERY_PREFIX[0] ? PLAN_NAME_PREFIX + planId : NAME_PREFIX + createUuid();
  }

  async function restoreQuery(name: string): Promise<void> {
    const entry = await storage.read(name, entrySchema).catch(() => undefined);
    // A response that arrived during the read is newer, and is already being written to `name`.
    if (isStopped || isCached(name)) return;
    // An unreadable copy is dropped; the server still has the data.
    if (!entry) return storage.remove(name).catch(() => undefined);
    entries.set(hashKey(entry.queryKey), { name, data: entry.data });
    queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
  }

  /** One at a time, so that the user's input is handled between them. */
  async function restoreUncachedPlans(): Promise<void> {
    for (const name of planNames) {
      if (!isStopped && !isCached(name)) await restoreQuery(name);
    }
  }

  async function flush(queryKey: QueryKey): Promise<void> {
    const state = queryClient.getQueryState(queryKey);
    if (state?.data === undefined || queryKey[0] === UNSAVED) return;
    const queryHash = hashKey(queryKey);
    const previous = entries.get(queryHash);
    if (previous?.data === state.data) return previous.write;

    const name = previous?.name ?? createName(queryKey);
    const { data, dataUpdatedAt: updatedAt } = state;
    const write = storage.write(name, { version: 1, queryKey, data, updatedAt });
    const entry = { name, data: data as unknown, write };
    entries.set(queryHash, entry);
    await write.catch((error: unknown) => {
      entry.data = undefined;
      throw error;
    });
  }

  await Promise.all(storedNames.filter((name) => !isPlanName(name)).map(restoreQuery));

  // A failed write or removal here loses no edit: unsent edits are stored separately.
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, queryKey } = event.query;
    if (event.type === 'updated' && event.action.type === 'success') {
      flush(queryKey).catch(() => undefined);
    } else if (event.type === 'removed') {
      const name = entries.get(queryHash)?.name;
      entries.delete(queryHash);
      if (name) storage.remove(name).catch(() => undefined);
    }
  });

  return {
    flush,
    restorePlan: (planId) => restoreQuery(PLAN_NAME_PREFIX + planId),
    restoreAllPlans: () => (planRestoration ??= restoreUncachedPlans()),
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
