import {
  type QueryCacheNotifyEvent,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { ApiError } from '@/api/errors';
import type { PlanListItem } from '@/api/generated/schema';
import type { PlanCache } from '@/api/plans/planCache';
import { createPlanListQuery, createPlanQuery, type TaggedPlan } from '@/api/plans/planQueries';
import {
  DRAFTS_QUERY_KEY,
  PLAN_LIST_QUERY_KEY,
  PLAN_QUERY_PREFIX,
  PROFILE_QUERY_KEY,
} from '@/api/queryKeys';
import { toListItem } from '@/domain/planEdits';
import { isUnfinished } from '@/domain/planList';

import { SerialTask } from './serialTask';

interface RefresherOptions {
  api: AxiosInstance;
  queryClient: QueryClient;
  planCache: PlanCache;
  /** Awaited before a refetch, which an edit's own response then reduces to a 304. */
  waitForEdits(): Promise<void>;
  /** Awaited before the list is compared with the saved copies. */
  restoreSavedPlans(): Promise<void>;
  isSocketReady(): boolean;
}

const POLL_INTERVAL_MS = 1000;
// No event announces a generation that times out while no worker is running.
const POLL_INTERVAL_WITH_SOCKET_MS = 5000;

/** A 500 may concern one plan. Any other failure would repeat for the rest. */
function ignoreServerError(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 500)) throw error;
}

/** Keeps a current copy of every plan on the phone, using the list to tell which ones changed. */
export class PlanRefresher {
  private readonly changedPlanIds = new Set<string>();
  private readonly refetchTask = new SerialTask(() => this.refetchPlans());
  private readonly prefetchTask = new SerialTask(() => this.prefetchOutdatedPlans());
  private listSignature?: string;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private unsubscribe?: () => void;

  constructor(private readonly options: RefresherOptions) {}

  start(): void {
    const { queryClient } = this.options;
    this.listSignature = this.getListSignature();
    this.unsubscribe = queryClient.getQueryCache().subscribe((event) => this.handleEvent(event));
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    clearTimeout(this.pollTimer);
  }

  /** Refetches the list, and with it the plan that is known to have changed. */
  refresh(changedPlanId?: string): void {
    if (changedPlanId) this.changedPlanIds.add(changedPlanId);
    this.refetchTask.request();
  }

  private async refetchPlans(): Promise<void> {
    const { api, queryClient, waitForEdits } = this.options;
    await waitForEdits();
    if (!this.unsubscribe) return;
    const planQueries = [...this.changedPlanIds].map((planId) => createPlanQuery(api, planId));
    this.changedPlanIds.clear();
    await Promise.allSettled(
      [createPlanListQuery(api), ...planQueries].map((query) => {
        // A fetch in flight may have been answered before the change.
        void queryClient.cancelQueries({ queryKey: query.queryKey, exact: true });
        return queryClient.query<unknown>({ ...query, staleTime: 0 });
      }),
    );
  }

  private handleEvent(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type !== 'success' && action.type !== 'error') return;
    const isFetched = action.type === 'success' && !action.manual;
    if (query.queryKey[0] === PLAN_LIST_QUERY_KEY[0]) {
      this.schedulePoll();
      this.invalidateDependentQueries();
      if (isFetched) this.prefetchTask.request();
    } else if (query.queryKey[0] === PLAN_QUERY_PREFIX[0] && isFetched) {
      const { body: plan } = query.state.data as TaggedPlan;
      const item = this.options.planCache.getList()?.find(({ id }) => id === query.queryKey[1]);
      const isListOutdated = item && (!plan || plan.revision > item.revision);
      const isListFetching = this.options.queryClient.isFetching({ queryKey: PLAN_LIST_QUERY_KEY });
      if (isListOutdated && !isListFetching) this.refresh();
    }
  }

  private schedulePoll(): void {
    const { planCache, isSocketReady } = this.options;
    clearTimeout(this.pollTimer);
    if (!planCache.getList()?.some(({ status }) => status === 'generating')) return;
    const delayMs = isSocketReady() ? POLL_INTERVAL_WITH_SOCKET_MS : POLL_INTERVAL_MS;
    this.pollTimer = setTimeout(() => this.refresh(), delayMs);
  }

  private getListSignature(): string | undefined {
    const items = this.options.planCache.getList();
    return items?.map((item) => `${item.id}:${isUnfinished(item)}`).join();
  }

  /** A new, finished or deleted plan changes the drafts, the quota and the active plan. */
  private invalidateDependentQueries(): void {
    const previousSignature = this.listSignature;
    this.listSignature = this.getListSignature();
    if (previousSignature === undefined || previousSignature === this.listSignature) return;
    for (const queryKey of [DRAFTS_QUERY_KEY, PROFILE_QUERY_KEY]) {
      void this.options.queryClient.invalidateQueries({ queryKey });
    }
  }

  private isOutdated(item: PlanListItem): boolean {
    const plan = this.options.planCache.getPlan(item.id);
    return !plan || replaceEqualDeep(item, toListItem(plan)) !== item;
  }

  /** Fetches one plan at a time, and after a failure waits for the next list. */
  private async prefetchOutdatedPlans(): Promise<void> {
    const { api, queryClient, planCache, restoreSavedPlans } = this.options;
    await restoreSavedPlans();
    const items = planCache.getList() ?? [];
    const activePlanId = planCache.getActivePlanId();
    const activeItems = items.filter(({ id }) => id === activePlanId);
    this.removeUnlistedPlans(items);
    for (const { id } of new Set([...activeItems, ...items])) {
      const item = planCache.getList()?.find((currentItem) => currentItem.id === id);
      if (!this.unsubscribe) return;
      if (item && !isUnfinished(item) && this.isOutdated(item)) {
        await queryClient
          .query({ ...createPlanQuery(api, id), staleTime: 0, retry: false })
          .catch(ignoreServerError);
      }
    }
  }

  private removeUnlistedPlans(items: readonly PlanListItem[]): void {
    const queryCache = this.options.queryClient.getQueryCache();
    for (const query of queryCache.findAll({ queryKey: PLAN_QUERY_PREFIX })) {
      if (items.some(({ id }) => id === query.queryKey[1])) continue;
      // An open screen learns of the deletion from a 404. Its plan may also be newer than the list.
      if (query.getObserversCount() === 0) queryCache.remove(query);
      else if ((query.state.data as TaggedPlan | undefined)?.body) {
        void this.options.queryClient.refetchQueries({ queryKey: query.queryKey });
      }
    }
  }
}
