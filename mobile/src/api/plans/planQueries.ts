import type { QueryFunctionContext } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { getIfChanged, type Tagged } from '../conditionalGet';
import { isNotFound } from '../errors';
import type { Plan, PlanListItem } from '../generated/schema';
import { getPlanQueryKey, PLAN_LIST_QUERY_KEY } from '../queryKeys';

/** `body` is null once the plan is deleted, which also overwrites the saved copy. */
export type TaggedPlan = Tagged<Plan | null>;
export const DELETED_PLAN: TaggedPlan = { etag: null, body: null };

interface Query<Data> {
  queryKey: readonly unknown[];
  queryFn(context: QueryFunctionContext): Promise<Data>;
}

/** What the plan hooks return. Show `data` if present, else `error`, else a skeleton. */
export interface PlanQueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export function createPlanListQuery(api: AxiosInstance): Query<Tagged<PlanListItem[]>> {
  return {
    queryKey: PLAN_LIST_QUERY_KEY,
    queryFn: (context) => getIfChanged(api, context, '/plans'),
  };
}

export function createPlanQuery(api: AxiosInstance, planId: string | undefined): Query<TaggedPlan> {
  return {
    queryKey: getPlanQueryKey(planId),
    queryFn: (context) =>
      getIfChanged<Plan | null>(api, context, `/plans/${planId}`).catch((error: unknown) => {
        if (isNotFound(error)) return DELETED_PLAN;
        throw error;
      }),
  };
}
