import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePlan } from '@/api/plans/useActivePlan';
import { HelpButton } from '@/components/HelpButton';
import { QueryPlaceholder } from '@/components/plan/QueryPlaceholder';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { Screen } from '@/components/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { SyncStatus } from '@/sync/SyncStatus';

import { ActivePlanCard } from './ActivePlanCard';
import { ShortcutTiles } from './ShortcutTiles';
import { TodayPreview } from './TodayPreview';
import { UnfinishedWork } from './UnfinishedWork';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const today = useToday();
  const query = useActivePlan();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const plan = query.data;
  return (
    <Screen title={t('title')} right={<HelpButton isCompact />} {...pullToRefresh}>
      <SyncStatus />
      {plan === undefined && <QueryPlaceholder query={query} />}
      {plan && <ActivePlanCard plan={plan} today={today} />}
      {plan && <TodayPreview key={plan.id} plan={plan} today={today} />}
      <UnfinishedWork hasNoActivePlan={plan === null} />
      <ShortcutTiles />
      {plan && plan.openStepDueDates.length > 0 && <ReminderOffer />}
    </Screen>
  );
}
