import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';

import { getIfChanged, type Tagged } from '../conditionalGet';
import type { County, Resource } from '../generated/schema';
import { resourceKeys } from './queryKeys';

/** Every saved county is decrypted at launch, so their number is limited. */
const MAX_SAVED_COUNTY_COUNT = 5;

/** Returns the counties that have a saved copy, most recently fetched first. */
export function listSavedCounties(queryClient: QueryClient): County[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: resourceKeys.counties, predicate: ({ state }) => Boolean(state.data) })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map(({ queryKey }) => queryKey.at(-1) as County);
}

function evictOldestCounties(queryClient: QueryClient, fetchedCounty: County | null): void {
  const otherCounties = listSavedCounties(queryClient).filter((county) => county !== fetchedCounty);
  for (const county of otherCounties.slice(MAX_SAVED_COUNTY_COUNT - 1)) {
    queryClient.removeQueries({ queryKey: [...resourceKeys.counties, county], type: 'inactive' });
  }
}

/** Every active resource that is in `county` or serves it. The result is saved for offline use. */
export function useCountyResources(county: County | null): UseQueryResult<Resource[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...resourceKeys.counties, county],
    queryFn: async (context) => {
      const params = { county, includeServiceArea: true };
      const result = await getIfChanged<Resource[]>(api, context, '/resources', params);
      evictOldestCounties(context.client, county);
      return result;
    },
    enabled: county !== null,
    select: ({ body }: Tagged<Resource[]>) => body,
  });
}
