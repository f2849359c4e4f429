import type { Draft, PlanListItem } from '@/api/generated/schema';
import { filterUnsubmittedDrafts, groupPlansByClient } from '@/domain/planList';

export type Row = { key: string } & (
  | { type: 'heading'; textKey: 'drafts' | 'current' }
  | { type: 'client'; label: string | null; planCount: number }
  | { type: 'draft'; draft: Draft }
  | { type: 'plan'; plan: PlanListItem }
  | { type: 'archiveToggle'; planCount: number }
);

interface RowOptions {
  isGroupedByClient: boolean;
  isArchiveOpen: boolean;
}

function buildPlanRows(plans: readonly PlanListItem[]): Row[] {
  return plans.map((plan) => ({ type: 'plan', key: plan.id, plan }));
}

function buildClientRows(plans: readonly PlanListItem[]): Row[] {
  return groupPlansByClient(plans).flatMap(({ label, plans: clientPlans }) => [
    { type: 'client', key: `client:${label ?? ''}`, label, planCount: clientPlans.length },
    ...buildPlanRows(clientPlans),
  ]);
}

/** Flattens drafts, current plans and archived plans, in that order, for one virtualized list. */
export function buildRows(
  plans: readonly PlanListItem[],
  drafts: readonly Draft[],
  { isGroupedByClient, isArchiveOpen }: RowOptions,
): Row[] {
  const openDrafts = filterUnsubmittedDrafts(drafts, plans);
  const currentPlans = plans.filter(({ status }) => status !== 'archived');
  const archivedPlans = plans.filter(({ status }) => status === 'archived');
  const rows: Row[] = [];
  if (openDrafts.length > 0) {
    rows.push({ type: 'heading', key: 'drafts', textKey: 'drafts' });
    rows.push(...openDrafts.map((draft): Row => ({ type: 'draft', key: draft.id, draft })));
    if (currentPlans.length > 0 && !isGroupedByClient) {
      rows.push({ type: 'heading', key: 'current', textKey: 'current' });
    }
  }
  rows.push(...(isGroupedByClient ? buildClientRows(currentPlans) : buildPlanRows(currentPlans)));
  if (archivedPlans.length > 0) {
    rows.push({ type: 'archiveToggle', key: 'archive', planCount: archivedPlans.length });
    if (isArchiveOpen) rows.push(...buildPlanRows(archivedPlans));
  }
  return rows;
}
