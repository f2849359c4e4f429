import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';

import type { DataCredit } from '../generated/schema';
import { resourceKeys } from './queryKeys';

export function useDataCredits(): UseQueryResult<DataCredit[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: resourceKeys.credits,
    queryFn: async () => (await api.get<DataCredit[]>('/resources/credits')).data,
  });
}
