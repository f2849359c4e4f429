import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import type { DirectoryFilters } from '@/domain/directoryResults';

import type { County, Resource } from '../generated/schema';
import { resourceKeys, UNSAVED_GC_TIME_MS } from './queryKeys';

export const MAX_SEARCH_LENGTH = 100;

export function useResourceSearch(
  county: County,
  { text, category, isVeteranOnly }: DirectoryFilters,
  { isEnabled }: { isEnabled: boolean },
): UseQueryResult<Resource[]> {
  const { api } = useAccount();
  const params = { q: text, county, category, veteran: isVeteranOnly, includeServiceArea: true };
  return useQuery({
    queryKey: [...resourceKeys.searches, params],
    queryFn: async () => (await api.get<Resource[]>('/resources', { params })).data,
    enabled: isEnabled,
    gcTime: UNSAVED_GC_TIME_MS,
    // The caller searches the saved copy after a failure, which is quicker than a retry.
    retry: false,
  });
}
