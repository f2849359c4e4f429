import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';

import type { Profile } from '../generated/schema';

export const PROFILE_QUERY_KEY = ['profile'] as const;

export function useProfile(): UseQueryResult<Profile> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await api.get<Profile>('/profile')).data,
  });
}
