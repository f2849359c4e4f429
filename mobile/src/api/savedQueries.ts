import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod/mini';

import type { AccountStorage } from '@/storage/accountStorage';

/** Mirrors the query cache to storage, one value per query, so that the app opens offline. */
export interface SavedQueries {
  /** Resolves once the query's current data is in storage, and rejects if the write failed. */
  flush(queryKey: QueryKey): Promise<void>;
  stop(): void;
}

/** A query whose key starts with this is kept in memory only. */
export const UNSAVED = 'unsaved';

const NAME_PREFIX = 'query/';

const entrySchema = z.object({
  version: z.literal(1),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

export async function restoreSavedQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  createUuid: () => string,
): Promise<SavedQueries> {
  // Names are random because a query key can hold user content, such as a county.
  const entries = new Map<string, { name: string; data: unknown; write?: Promise<void> }>();

  await Promise.all(
    (await storage.listNames(NAME_PREFIX)).map(async (name) => {
      // An unreadable copy is dropped; the server still has the data.
      const entry = await storage.read(name, entrySchema).catch(() => undefined);
      if (!entry) return storage.remove(name);
      const data = queryClient.setQueryData(entry.queryKey, entry.data, {
        updatedAt: entry.updatedAt,
      });
      entries.set(hashKey(entry.queryKey), { name, data });
    }),
  );

  async function flush(queryKey: QueryKey): Promise<void> {
    const state = queryClient.getQueryState(queryKey);
    if (state?.data === undefined || queryKey[0] === UNSAVED) return;
    const queryHash = hashKey(queryKey);
    const previous = entries.get(queryHash);
    if (previous?.data === state.data) return previous.write;

    const name = previous?.name ?? NAME_PREFIX + createUuid();
    const { data, dataUpdatedAt: updatedAt } = state;
    const write = storage.write(name, { version: 1, queryKey, data, updatedAt });
    const entry = { name, data: data as unknown, write };
    entries.set(queryHash, entry);
    await write.catch((error: unknown) => {
      entry.data = undefined;
      throw error;
    });
  }

  // A failed write or removal here loses no edit: unsent edits are stored separately.
  const stop = queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, queryKey } = event.query;
    if (event.type === 'updated' && event.action.type === 'success') {
      flush(queryKey).catch(() => undefined);
    } else if (event.type === 'removed') {
      const name = entries.get(queryHash)?.name;
      entries.delete(queryHash);
      if (name) storage.remove(name).catch(() => undefined);
    }
  });

  return { flush, stop };
}
