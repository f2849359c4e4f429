import { useSyncExternalStore } from 'react';

import { useProfile } from '@/api/profile/useProfile';
import { countRemainingPlans, getQuotaMonth } from '@/domain/quota';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(notify: () => void): () => void {
  const timer = setInterval(notify, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns how many plans the user can still generate this month. It rolls over offline too. */
export function useRemainingPlanCount(): number {
  const profile = useProfile().data;
  const month = useSyncExternalStore(subscribeToClock, () => getQuotaMonth(new Date()));
  return profile ? countRemainingPlans(profile, month) : 0;
}
