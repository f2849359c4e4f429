import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useDrafts } from '@/api/drafts/useDrafts';
import { useActivePlanId } from '@/api/plans/useActivePlanId';
import { usePlans } from '@/api/plans/usePlans';
import { useProfile } from '@/api/profile/useProfile';
import { Button } from '@/components/Button';
import { NoPlanCard } from '@/components/plan/NoPlanCard';
import { QueryPlaceholder } from '@/components/plan/QueryPlaceholder';
import { QuotaNotice } from '@/components/plan/QuotaNotice';
import { RefreshControl } from '@/components/RefreshControl';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { isUnfinished } from '@/domain/planList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { useToday } from '@/hooks/useToday';
import { SyncStatus } from '@/sync/SyncStatus';

import { DraftRow } from './DraftRow';
import { PlanActions } from './PlanActions';
import { PlanCard } from './PlanCard';
import { buildRows, type Row } from './rows';
import { useStyles } from './styles';
import { UnfinishedPlanRow } from './UnfinishedPlanRow';

export function PlanList(): ReactElement {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const insets = useScreenInsets();
  const today = useToday();
  const plansQuery = usePlans();
  const draftsQuery = useDrafts();
  const activePlanId = useActivePlanId();
  const isGroupedByClient = useProfile().data?.role === 'professional';
  const { isRefreshing, onRefresh } = usePullToRefresh(() =>
    Promise.all([plansQuery.refetch(), draftsQuery.refetch()]),
  );
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const plans = plansQuery.data ?? [];
  const rows = buildRows(plans, draftsQuery.data ?? [], { isGroupedByClient, isArchiveOpen });
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId);
  const hasOnlyArchivedPlans = rows[0]?.type === 'archiveToggle';

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row.type) {
      case 'heading':
        return <SectionHeader title={t(row.textKey)} />;
      case 'client':
        return (
          <View style={styles.clientHeading}>
            <SectionHeader
              title={row.label ?? t('noClient')}
              right={<Text variant="secondary">{t('planCount', { count: row.planCount })}</Text>}
            />
          </View>
        );
      case 'draft':
        return <DraftRow draft={row.draft} />;
      case 'archiveToggle':
        return (
          <Button
            variant="text"
            icon={isArchiveOpen ? 'chevron-up' : 'archive-outline'}
            label={t(isArchiveOpen ? 'hideArchived' : 'showArchived', { count: row.planCount })}
            onPress={() => setIsArchiveOpen(!isArchiveOpen)}
          />
        );
      case 'plan':
        if (isUnfinished(row.plan)) return <UnfinishedPlanRow plan={row.plan} />;
        return (
          <PlanCard
            plan={row.plan}
            isActive={row.plan.id === activePlanId}
            today={today}
            onOpenMenu={setSelectedPlanId}
          />
        );
    }
  }

  return (
    <>
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={[styles.list, { paddingBottom: insets.contentBottom }]}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <>
            <SyncStatus style={styles.notice} />
            <QuotaNotice style={styles.notice} />
            {hasOnlyArchivedPlans && <NoPlanCard style={styles.notice} />}
          </>
        }
        ListEmptyComponent={plansQuery.data && <NoPlanCard />}
        ListFooterComponent={plansQuery.data ? undefined : <QueryPlaceholder query={plansQuery} />}
        ListFooterComponentStyle={styles.footer}
      />
      {selectedPlan && (
        <PlanActions
          plan={selectedPlan}
          isActive={selectedPlan.id === activePlanId}
          onClose={() => setSelectedPlanId(null)}
        />
      )}
    </>
  );
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}
