/** The keys of the queries that queued edits and live events change. */

export const PROFILE_QUERY_KEY = ['profile'] as const;
export const DRAFTS_QUERY_KEY = ['drafts'] as const;
export const PLAN_LIST_QUERY_KEY = ['plans'] as const;
export const PLAN_QUERY_PREFIX = ['plan'] as const;

export function getPlanQueryKey(planId: string | undefined): readonly unknown[] {
  return [...PLAN_QUERY_PREFIX, planId];
}
