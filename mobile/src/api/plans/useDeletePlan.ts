import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';

import { isNotFound } from '../errors';

export function useDeletePlan(): UseMutationResult<void, Error, string> {
  const { api, sync } = useAccount();
  return useMutation({
    mutationFn: async (planId) => {
      await sync.queue.flush();
      await api.delete(`/plans/${planId}`).catch((error: unknown) => {
        if (!isNotFound(error)) throw error;
      });
      sync.planCache.removePlan(planId);
    },
  });
}
