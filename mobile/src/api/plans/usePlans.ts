import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import { applyPlanListEdits } from '@/domain/planEdits';
import { usePendingEdits } from '@/sync/usePendingEdits';

import type { PlanListItem } from '../generated/schema';
import { createPlanListQuery, type PlanQueryResult } from './planQueries';

/** The user's plans, newest first, with queued edits applied. */
export function usePlans(): PlanQueryResult<PlanListItem[]> {
  const { api, sync } = useAccount();
  const edits = usePendingEdits((edit) => 'planId' in edit || edit.type === 'draftDelete');
  const { data, error, isFetching, refetch } = useQuery({
    ...createPlanListQuery(api),
    select: ({ body }) =>
      applyPlanListEdits(body, edits, (planId) => sync.planCache.getPlan(planId)),
  });
  return { data, error, isFetching, refetch };
}
