import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePlan } from '@/api/plans/useActivePlan';
import { NoPlanCard } from '@/components/plan/NoPlanCard';
import { QueryPlaceholder } from '@/components/plan/QueryPlaceholder';
import { QuotaNotice } from '@/components/plan/QuotaNotice';
import { Screen } from '@/components/Screen';
import { formatWeekdayDate } from '@/domain/calendarDate';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { SyncStatus } from '@/sync/SyncStatus';

import { DayAgenda } from './DayAgenda';
import { PlanSwitcher } from './PlanSwitcher';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation('today');
  const today = useToday();
  const query = useActivePlan();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const plan = query.data;
  return (
    <Screen title={t('title')} subtitle={formatWeekdayDate(today)} {...pullToRefresh}>
      <SyncStatus />
      <PlanSwitcher />
      {plan === undefined && <QueryPlaceholder query={query} />}
      {plan === null && <NoPlanCard />}
      {plan === null && <QuotaNotice />}
      {plan && <DayAgenda key={plan.id} plan={plan} today={today} />}
    </Screen>
  );
}
