import { ApiError, isConnectionError } from '@/api/errors';
import type { IconName } from '@/components/Icon';

interface ProblemView {
  icon: IconName;
  actions: readonly ('retry' | 'changeAnswers' | 'seePlans')[];
  /** Absent when nothing is saved. */
  reassurance?: 'noPlanUsed' | 'answersSaved';
}

const FAILED_PLAN_VIEW = {
  icon: 'alert-circle-outline',
  actions: ['retry', 'changeAnswers'],
  reassurance: 'noPlanUsed',
} as const;

// A request with no response or a 5xx may have started a plan, so these claim nothing on quota.
const NO_RESPONSE_VIEW = {
  icon: 'wifi-off',
  actions: ['retry'],
  reassurance: 'answersSaved',
} as const;

export const PROBLEM_VIEWS: Record<Problem, ProblemView> = {
  timeout: { ...FAILED_PLAN_VIEW, icon: 'timer-sand' },
  busy: FAILED_PLAN_VIEW,
  badReply: FAILED_PLAN_VIEW,
  refusal: FAILED_PLAN_VIEW,
  other: FAILED_PLAN_VIEW,
  offline: NO_RESPONSE_VIEW,
  unreachable: NO_RESPONSE_VIEW,
  serverError: { ...NO_RESPONSE_VIEW, icon: 'alert-circle-outline' },
  quota: { icon: 'calendar-refresh-outline', actions: ['seePlans'], reassurance: 'answersSaved' },
  answers: { icon: 'pencil-outline', actions: ['changeAnswers'], reassurance: 'noPlanUsed' },
  missing: { icon: 'clipboard-text-outline', actions: ['seePlans'] },
};

export type Problem =
  | 'timeout'
  | 'busy'
  | 'badReply'
  | 'refusal'
  | 'other'
  | 'offline'
  | 'unreachable'
  | 'serverError'
  | 'quota'
  | 'answers'
  | 'missing';

/** Keyed by a plan's `failureCode` or an API error's `code`. */
const PROBLEM_BY_CODE: Record<string, Problem> = {
  timeout: 'timeout',
  model_error: 'busy',
  model_rate_limited: 'busy',
  model_unreachable: 'busy',
  queue_unavailable: 'busy',
  throttled: 'busy',
  empty_reply: 'badReply',
  invalid_reply: 'badReply',
  truncated_reply: 'badReply',
  refusal: 'refusal',
  quota_exceeded: 'quota',
  invalid: 'answers',
  invalid_answers: 'answers',
  not_found: 'missing',
};

export function getCodeProblem(code: string | null): Problem {
  return PROBLEM_BY_CODE[code ?? ''] ?? 'other';
}

export function getRequestProblem(error: Error, isOnline: boolean): Problem {
  if (isConnectionError(error)) return isOnline ? 'unreachable' : 'offline';
  if (!(error instanceof ApiError) || Number(error.status) >= 500) return 'serverError';
  return getCodeProblem(error.code);
}
