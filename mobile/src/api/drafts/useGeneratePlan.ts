import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import { useSync } from '@/sync/useSync';

import type { PlanListItem } from '../generated/schema';

/** Starts or retries the plan of a draft, after the draft's unsent changes have been saved. */
export function useGeneratePlan(): UseMutationResult<PlanListItem, Error, string> {
  const { api } = useAccount();
  const { queue, planCache } = useSync();
  return useMutation({
    mutationFn: async (assessmentId) => {
      await queue.flush();
      const { data } = await api.post<PlanListItem>('/plans/generate', { assessmentId });
      planCache.saveListItem(data);
      return data;
    },
  });
}
