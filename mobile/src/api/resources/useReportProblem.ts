import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';

import type { Reason } from '../generated/schema';

export function useReportProblem(resourceId: string): UseMutationResult<unknown, Error, Reason> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (reason: Reason) => api.post(`/resources/${resourceId}/reports`, { reason }),
  });
}
