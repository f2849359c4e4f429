import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

const MAX_RETRY_COUNT = 1;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status !== null && error.status < 500;
  return !isClientError && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // 'always' makes an offline request fail, so that a screen with no saved copy shows an
      // error instead of loading indefinitely.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        // Garbage collection would also remove the saved copy.
        gcTime: Infinity,
        staleTime: 10_000,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
