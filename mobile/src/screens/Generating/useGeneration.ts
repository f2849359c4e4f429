import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { useGeneratePlan } from '@/api/drafts/useGeneratePlan';
import { isConnectionError } from '@/api/errors';
import type { GenerationStage } from '@/api/generated/schema';
import { usePlans } from '@/api/plans/usePlans';
import { isUnfinished } from '@/domain/planList';

import { getCodeProblem, getRequestProblem, type Problem } from './problems';

export type GenerationState =
  | { status: 'running'; stage: GenerationStage }
  | { status: 'ready'; planId: string }
  | { status: 'stopped'; problem: Problem };

/** Requests the draft's plan on mount and follows it. The request is idempotent. */
export function useGeneration(assessmentId: string): {
  state: GenerationState;
  /** The last attempt to read the plan's status failed, so `state` may be outdated. */
  hasPollError: boolean;
  retry: () => void;
} {
  const isOnline = useIsOnline();
  const { data: plans, error: pollError } = usePlans();
  const { mutate, data: requestedPlan, error } = useGeneratePlan();
  const plan = plans ? plans.find((item) => item.assessmentId === assessmentId) : requestedPlan;

  useEffect(() => mutate(assessmentId), [assessmentId, mutate]);

  const retryAfterConnectionError = useEffectEvent(() => {
    if (isConnectionError(error)) mutate(assessmentId);
  });
  useEffect(() => {
    if (isOnline) retryAfterConnectionError();
  }, [isOnline]);

  function getState(): GenerationState {
    if (plan && !isUnfinished(plan)) {
      return { status: 'ready', planId: plan.id };
    }
    if (plan?.status === 'generating') return { status: 'running', stage: plan.generationStage };
    if (error) return { status: 'stopped', problem: getRequestProblem(error, isOnline) };
    if (!requestedPlan) return { status: 'running', stage: 'queued' };
    return { status: 'stopped', problem: plan ? getCodeProblem(plan.failureCode) : 'missing' };
  }

  return { state: getState(), hasPollError: pollError !== null, retry: () => mutate(assessmentId) };
}
