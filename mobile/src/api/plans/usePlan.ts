import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import { applyPlanEdits } from '@/domain/planEdits';
import { usePendingEdits } from '@/sync/usePendingEdits';

import { ApiError } from '../errors';
import type { Plan } from '../generated/schema';
import { createPlanQuery, type PlanQueryResult } from './planQueries';

const NOT_FOUND_ERROR = new ApiError('not_found', 404);

/** One plan with queued edits applied. A deleted plan has no data and a 404 error. */
export function usePlan(planId: string | undefined): PlanQueryResult<Plan> {
  const { api } = useAccount();
  const edits = usePendingEdits((edit) => 'planId' in edit && edit.planId === planId);
  // TanStack Query shares the structure of successive `select` results, so equal steps and tasks
  // keep their identity across edits, acknowledgements and refetches.
  const { data, error, isFetching, refetch } = useQuery({
    ...createPlanQuery(api, planId),
    enabled: planId !== undefined,
    select: ({ body }) => body && applyPlanEdits(body, edits),
  });
  return {
    data: data ?? undefined,
    error: data === null ? NOT_FOUND_ERROR : error,
    isFetching,
    refetch,
  };
}
