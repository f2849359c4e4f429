import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/api/generated/schema';
import { useActivePlanId } from '@/api/plans/useActivePlanId';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { useEditProfile } from '@/api/profile/useEditProfile';
import { Banner } from '@/components/Banner';
import { PastelCard } from '@/components/PastelCard';
import { PlanDetailLines } from '@/components/plan/PlanDetailLines';
import { RingRow } from '@/components/plan/RingRow';
import { usePlanOverview } from '@/components/plan/usePlanOverview';
import { usePlanSubtitle } from '@/components/plan/usePlanSubtitle';
import { Text } from '@/components/Text';
import type { CalendarDate } from '@/domain/calendarDate';
import { splitParagraphs } from '@/domain/planSections';
import { SyncStatus } from '@/sync/SyncStatus';
import { getPastelForId } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { ReleaseDateRow } from './ReleaseDateRow';
import { useStyles } from './styles';

function StatusBanner({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation('plan');
  const { editPlan } = usePlanEdits();
  const editProfile = useEditProfile();
  const activePlanId = useActivePlanId();
  if (plan.status === 'archived') {
    return (
      <Banner
        icon="archive-outline"
        message={t('archived.message')}
        action={{
          label: t('archived.restore'),
          onPress: () => editPlan(plan.id, { status: 'ready' }),
        }}
      />
    );
  }
  if (!activePlanId || activePlanId === plan.id) return null;
  return (
    <Banner
      icon="star-outline"
      message={t('inactive.message')}
      action={{
        label: t('inactive.activate'),
        onPress: () => editProfile({ activePlanId: plan.id }),
      }}
    />
  );
}

export function PlanSummary({ plan, today }: { plan: Plan; today: CalendarDate }): ReactElement {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const pastel = useAppTheme().pastels[getPastelForId(plan.id)];
  const subtitle = usePlanSubtitle(plan);
  const { stepsDoneText, overdueText } = usePlanOverview(plan, today);
  // The server appends its standing notices to the summary as separate paragraphs.
  const [introduction, ...notices] = splitParagraphs(plan.summary);
  return (
    <View style={styles.summary}>
      <SyncStatus />
      <StatusBanner plan={plan} />
      <PastelCard colors={pastel} style={styles.summaryCard}>
        <RingRow percent={plan.percentDone} isCompact>
          <Text variant="title">{plan.title}</Text>
          <PlanDetailLines
            lines={[subtitle, stepsDoneText]}
            overdueText={overdueText}
            ruleColor={pastel.ink}
          />
        </RingRow>
        {plan.percentDone === 100 ? (
          <Text>{t('milestones.plan.message')}</Text>
        ) : (
          !!introduction && <Text>{introduction}</Text>
        )}
        <ReleaseDateRow plan={plan} today={today} />
      </PastelCard>
      <Text variant="secondary" style={styles.notice}>
        {[t(`madeBy.${plan.planner}`), ...notices].join(' ')}
      </Text>
    </View>
  );
}
