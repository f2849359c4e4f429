import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Tagged } from '@/api/conditionalGet';
import type { Draft, Plan, Profile } from '@/api/generated/schema';
import type { PlanCache } from '@/api/plans/planCache';
import {
  DRAFTS_QUERY_KEY,
  getPlanQueryKey,
  PLAN_LIST_QUERY_KEY,
  PROFILE_QUERY_KEY,
} from '@/api/queryKeys';
import { updateQueryData, updateTaggedBody } from '@/api/updateQueryData';
import { applyDraftEdits, replaceDraft } from '@/domain/draftEdits';
import { type Edit, formatEditTime, type QueuedEdit } from '@/domain/edits';

interface SendContext {
  api: AxiosInstance;
  queryClient: QueryClient;
  planCache: PlanCache;
}

function getPlanEditPath(edit: Extract<Edit, { planId: string }>): string {
  if (edit.type === 'task') return `/tasks/${edit.taskId}`;
  return edit.type === 'step' ? `/steps/${edit.stepId}` : `/plans/${edit.planId}`;
}

/** Sends `edit` and writes the server's response to the query cache. */
export async function sendEdit(context: SendContext, edit: QueuedEdit): Promise<void> {
  const { api, queryClient, planCache } = context;
  switch (edit.type) {
    case 'profile': {
      const { data } = await api.put<Profile>('/profile', edit.changes);
      return updateQueryData(queryClient, PROFILE_QUERY_KEY, () => data);
    }
    case 'draftSave': {
      const body = { ...edit.content, updatedAt: formatEditTime(edit) };
      const { data } = await api.put<Draft>(`/drafts/${edit.draftId}`, body);
      return updateQueryData<Tagged<Draft[]>>(queryClient, DRAFTS_QUERY_KEY, (cached) => ({
        etag: null,
        body: replaceDraft(cached?.body ?? [], data),
      }));
    }
    case 'draftDelete': {
      await api.delete(`/drafts/${edit.draftId}`);
      const plan = planCache.getList()?.find(({ assessmentId }) => assessmentId === edit.draftId);
      if (plan) planCache.removePlan(plan.id);
      return updateTaggedBody<Draft[]>(queryClient, DRAFTS_QUERY_KEY, (drafts) =>
        applyDraftEdits(drafts, [edit]),
      );
    }
    default: {
      const body = { ...edit.changes, editedAt: formatEditTime(edit) };
      return planCache.saveResponse(await api.patch<Plan>(getPlanEditPath(edit), body));
    }
  }
}

/** Returns the keys of the queries that `sendEdit` writes for `edit`. */
export function getAffectedQueryKeys(edit: Edit): QueryKey[] {
  if ('planId' in edit) return [getPlanQueryKey(edit.planId), PLAN_LIST_QUERY_KEY];
  return edit.type === 'profile' ? [PROFILE_QUERY_KEY] : [DRAFTS_QUERY_KEY, PLAN_LIST_QUERY_KEY];
}
