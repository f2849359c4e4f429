import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/api/generated/schema';
import { type CalendarDate, formatShortDate } from '@/domain/calendarDate';
import { summarizeDueDates } from '@/domain/planList';

export interface PlanOverview {
  stepsDoneText: string;
  overdueText: string | null;
  nextDueText: string | null;
}

export function usePlanOverview(plan: PlanListItem, today: CalendarDate): PlanOverview {
  const { t } = useTranslation('plan');
  const { overdueCount, nextDueDate } = summarizeDueDates(plan, today);
  const doneCount = plan.stepCount - plan.openStepDueDates.length;
  const nextDueKey = nextDueDate === today ? 'nextDueToday' : 'nextDue';
  // No-break spaces keep the date on one line beside the progress ring.
  const date = nextDueDate && formatShortDate(nextDueDate, today).replace(/ /g, '\u00a0');
  return {
    stepsDoneText: t('stepsDone', { doneCount, count: plan.stepCount }),
    overdueText: overdueCount > 0 ? t('overdueSteps', { count: overdueCount }) : null,
    nextDueText: date ? t(nextDueKey, { date }) : null,
  };
}
