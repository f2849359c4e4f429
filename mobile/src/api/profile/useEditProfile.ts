import { useSync } from '@/sync/useSync';

import type { ProfileUpdateRequest } from '../generated/schema';

/** The edit shows at once and is sent when there is a connection. */
export function useEditProfile(): (changes: ProfileUpdateRequest) => void {
  const { queue } = useSync();
  return (changes) => queue.enqueue({ type: 'profile', changes });
}
