import type { Draft, PlanListItem } from '@/api/generated/schema';

import type { CalendarDate } from './calendarDate';

export interface ClientGroup {
  /** Null for the plans that have no label. */
  label: string | null;
  plans: PlanListItem[];
}

export interface DueSummary {
  overdueCount: number;
  nextDueDate: CalendarDate | undefined;
}

/** Groups by label, ignoring case and surrounding spaces, and keeps the order of `plans`. */
export function groupPlansByClient(plans: readonly PlanListItem[]): ClientGroup[] {
  const groupsByKey = new Map<string, ClientGroup>();
  for (const plan of plans) {
    const key = plan.subjectLabel?.trim().toLowerCase() ?? '';
    const group = groupsByKey.get(key) ?? { label: plan.subjectLabel, plans: [] };
    group.plans.push(plan);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export function summarizeDueDates(
  { openStepDueDates }: Pick<PlanListItem, 'openStepDueDates'>,
  today: CalendarDate,
): DueSummary {
  return {
    overdueCount: openStepDueDates.filter((dueDate) => dueDate < today).length,
    nextDueDate: openStepDueDates.find((dueDate) => dueDate >= today),
  };
}

/** Omits the drafts that a generating or failed plan already stands for. */
export function filterUnsubmittedDrafts<Item extends Pick<Draft, 'id'>>(
  drafts: readonly Item[],
  plans: readonly PlanListItem[],
): Item[] {
  const assessmentIds = new Set(plans.map(({ assessmentId }) => assessmentId));
  return drafts.filter(({ id }) => !assessmentIds.has(id));
}

export function isUnfinished({ status }: { status?: string }): boolean {
  return status === 'generating' || status === 'failed';
}
