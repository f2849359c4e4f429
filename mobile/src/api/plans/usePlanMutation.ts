import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance, AxiosResponse } from 'axios';

import { useAccount } from '@/auth/SessionContext';

import type { Plan } from '../generated/schema';

export type PlanMutation<Variables> = UseMutationResult<Plan, Error, Variables>;

/** A change that needs a connection. Queued edits are sent first, because they precede it. */
export function usePlanMutation<Variables>(
  sendRequest: (api: AxiosInstance, variables: Variables) => Promise<AxiosResponse<Plan>>,
): PlanMutation<Variables> {
  const { api, sync } = useAccount();
  return useMutation({
    mutationFn: async (variables) => {
      await sync.queue.flush();
      const response = await sendRequest(api, variables);
      sync.planCache.saveResponse(response);
      return response.data;
    },
  });
}
