import { type QueryClient, type QueryKey, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/auth/SessionContext';

import type { Tagged } from '../conditionalGet';
import type { Plan, Resource } from '../generated/schema';
import { PLAN_QUERY_PREFIX } from '../queryKeys';
import { resourceKeys, UNSAVED_GC_TIME_MS } from './queryKeys';

interface ResourceQueryResult {
  /** The server's copy, else the newest copy that a list, a search or a plan holds. */
  data: Resource | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

function findCachedResource(queryClient: QueryClient, resourceId: string): Resource | undefined {
  function findCopies<Data>(prefix: QueryKey, getResources: (data: Data) => Resource[]) {
    return queryClient.getQueriesData<Data>({ queryKey: prefix }).flatMap(([queryKey, data]) => {
      const resource = data ? getResources(data).find(({ id }) => id === resourceId) : undefined;
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return resource ? [{ resource, updatedAt }] : [];
    });
  }
  const copies = [
    ...findCopies<Tagged<Resource[]>>(resourceKeys.counties, ({ body }) => body),
    ...findCopies<Resource[]>(resourceKeys.searches, (results) => results),
    ...findCopies<Tagged<Plan | null>>(PLAN_QUERY_PREFIX, ({ body }) => body?.resources ?? []),
  ];
  return copies.sort((left, right) => right.updatedAt - left.updatedAt)[0]?.resource;
}

/** The caller must remount when `resourceId` changes. */
export function useResource(resourceId: string): ResourceQueryResult {
  const { api, queryClient } = useAccount();
  const [cachedResource] = useState(() => findCachedResource(queryClient, resourceId));
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...resourceKeys.details, resourceId],
    queryFn: async () => (await api.get<Resource>(`/resources/${resourceId}`)).data,
    gcTime: UNSAVED_GC_TIME_MS,
  });
  return { data: data ?? cachedResource, error, isFetching, refetch };
}
