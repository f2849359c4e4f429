import type { QueryClient } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';

import { findActivePlanId } from '@/domain/activePlan';
import { toListItem } from '@/domain/planEdits';

import { type Tagged, toTagged } from '../conditionalGet';
import type { Plan, PlanListItem, Profile } from '../generated/schema';
import { getPlanQueryKey, PLAN_LIST_QUERY_KEY, PROFILE_QUERY_KEY } from '../queryKeys';
import { updateQueryData, updateTaggedBody } from '../updateQueryData';
import { DELETED_PLAN, type TaggedPlan } from './planQueries';

/** The server's plans as last received, without queued edits. */
export class PlanCache {
  constructor(private readonly queryClient: QueryClient) {}

  getList(): PlanListItem[] | undefined {
    return this.queryClient.getQueryData<Tagged<PlanListItem[]>>(PLAN_LIST_QUERY_KEY)?.body;
  }

  getPlan(planId: string): Plan | undefined {
    return this.queryClient.getQueryData<TaggedPlan>(getPlanQueryKey(planId))?.body ?? undefined;
  }

  getActivePlanId(): string | null {
    const profile = this.queryClient.getQueryData<Profile>(PROFILE_QUERY_KEY);
    return findActivePlanId(this.getList() ?? [], profile?.activePlanId);
  }

  /** Stores the plan that a write returned, unless a fetch has already brought a later one. */
  saveResponse(response: AxiosResponse<Plan>): void {
    const plan = response.data;
    updateQueryData<TaggedPlan>(this.queryClient, getPlanQueryKey(plan.id), (cached) =>
      cached?.body && cached.body.revision > plan.revision ? cached : toTagged(response),
    );
    this.updateListItem(plan);
  }

  /** Brings the list up to date with `plan`. */
  updateListItem(plan: Plan): void {
    const isOlder = (item: PlanListItem) => item.id === plan.id && item.revision <= plan.revision;
    this.updateList((items) => items.map((item) => (isOlder(item) ? toListItem(plan) : item)));
  }

  /** Stores the item that a generation request returned, unless a later one has arrived. */
  saveListItem(newItem: PlanListItem): void {
    this.updateList((items) =>
      items.some(({ id }) => id === newItem.id)
        ? items.map((item) =>
            item.id === newItem.id && item.revision <= newItem.revision ? newItem : item,
          )
        : [newItem, ...items],
    );
  }

  removePlan(planId: string): void {
    updateQueryData(this.queryClient, getPlanQueryKey(planId), () => DELETED_PLAN);
    this.updateList((items) => items.filter(({ id }) => id !== planId));
  }

  private updateList(update: (items: PlanListItem[]) => PlanListItem[]): void {
    updateTaggedBody(this.queryClient, PLAN_LIST_QUERY_KEY, update);
  }
}
