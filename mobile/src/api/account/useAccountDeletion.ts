import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';

import type { AccountDeletion } from '../generated/schema';
import { UNSAVED } from '../savedQueries';

const DELETION_TIMEOUT_MS = 30_000;
export const DELETION_RETRY_INTERVAL_MS = 15_000;

/**
 * Requests the deletion while mounted. It is a query because the request is idempotent and must
 * repeat on an interval, on reconnection and in the foreground.
 */
export function useAccountDeletion(): UseQueryResult<AccountDeletion> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [UNSAVED, 'accountDeletion'],
    queryFn: async () =>
      (await api.delete<AccountDeletion>('/account', { timeout: DELETION_TIMEOUT_MS })).data,
    retry: false,
    refetchInterval: DELETION_RETRY_INTERVAL_MS,
  });
}
