import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import { applyProfileEdits } from '@/domain/profileEdits';
import { usePendingEdits } from '@/sync/usePendingEdits';

import type { Profile } from '../generated/schema';
import { PROFILE_QUERY_KEY } from '../queryKeys';

/** The profile with queued edits applied. */
export function useProfile(): UseQueryResult<Profile> {
  const { api } = useAccount();
  const edits = usePendingEdits((edit) => edit.type === 'profile');
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await api.get<Profile>('/profile')).data,
    select: (profile) => applyProfileEdits(profile, edits),
  });
}
