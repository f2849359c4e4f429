import { useAccount } from '@/auth/SessionContext';

import type { Sync } from './sync';

export function useSync(): Sync {
  return useAccount().sync;
}
