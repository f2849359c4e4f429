import type { CalendarDate } from '@/domain/calendarDate';

import { type PlanMutation, usePlanMutation } from './usePlanMutation';

export function useReschedulePlan(planId: string): PlanMutation<CalendarDate> {
  return usePlanMutation((api, releaseDate) =>
    api.post(`/plans/${planId}/reschedule`, { releaseDate }),
  );
}
