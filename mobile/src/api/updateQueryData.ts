import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Tagged } from './conditionalGet';

/**
 * Writes the result of a change to the cache. A fetch that is in flight may have been answered
 * before the change, so it is discarded and repeated.
 */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): void {
  const filters = { queryKey, exact: true };
  const wasFetching = queryClient.isFetching(filters) > 0;
  void queryClient.cancelQueries(filters);
  queryClient.setQueryData<Data>(queryKey, update);
  if (wasFetching) void queryClient.refetchQueries(filters);
}

/** Changes the body of a cached query, if there is one, and discards its ETag. */
export function updateTaggedBody<Body>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (body: Body) => Body,
): void {
  updateQueryData<Tagged<Body>>(
    queryClient,
    queryKey,
    (data) => data && { etag: null, body: update(data.body) },
  );
}
