import { notifyManager, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from '@/auth/SessionContext';
import type { CalendarDate } from '@/domain/calendarDate';
import { applyPlanEdits } from '@/domain/planEdits';
import { listOpenDeadlineDates } from '@/domain/reminderSchedule';
import { usePendingEdits } from '@/sync/usePendingEdits';

import { UNSAVED } from '../savedQueries';
import { useActivePlanId } from './useActivePlanId';
import { usePlans } from './usePlans';

/**
 * Returns the open deadlines of the ready plans other than the active one, with queued edits
 * applied, or undefined until their saved copies are restored. It reads those copies, because a
 * query for each plan would also fetch it.
 */
export function useOtherDeadlineDates(): CalendarDate[] | undefined {
  const { queryClient, savedQueries, sync } = useAccount();
  const activePlanId = useActivePlanId();
  const items = usePlans().data ?? [];
  const edits = usePendingEdits((edit) => 'planId' in edit && edit.planId !== activePlanId);
  const { isSuccess: arePlansRestored } = useQuery({
    queryKey: [UNSAVED, 'planRestoration'],
    queryFn: () => savedQueries.restoreAllPlans().then(() => true),
    staleTime: Infinity,
  });

  const subscribe = useCallback(
    (notify: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(notify)),
    [queryClient],
  );
  // The snapshot is a string, so that equal dates cause no render.
  const joinedDates = useSyncExternalStore(subscribe, () =>
    items
      .filter(({ id, status }) => status === 'ready' && id !== activePlanId)
      .flatMap(({ id }) => sync.planCache.getPlan(id) ?? [])
      .flatMap((plan) => listOpenDeadlineDates(applyPlanEdits(plan, edits)))
      .join(),
  );
  if (!arePlansRestored) return undefined;
  return joinedDates ? joinedDates.split(',') : [];
}
