import type { PlanListItem } from '@/api/generated/schema';

/** Leads with the subject, because the plans of one county share a default title. */
export function formatPlanName({ subjectLabel, title }: PlanListItem): string {
  return subjectLabel ? `${subjectLabel} · ${title}` : title;
}
