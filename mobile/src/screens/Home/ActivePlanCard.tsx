import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/api/generated/schema';
import { joinLabels } from '@/components/joinLabels';
import { PastelCard } from '@/components/PastelCard';
import { PlanDetailLines } from '@/components/plan/PlanDetailLines';
import { getDisplayedStatus } from '@/components/plan/PlanStatusTag';
import { PlanTitle } from '@/components/plan/PlanTitle';
import { RingRow } from '@/components/plan/RingRow';
import { usePlanOverview } from '@/components/plan/usePlanOverview';
import type { CalendarDate } from '@/domain/calendarDate';
import { getPastelForId } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

export function ActivePlanCard({ plan, today }: { plan: Plan; today: CalendarDate }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const pastel = useAppTheme().pastels[getPastelForId(plan.id)];
  const { stepsDoneText, overdueText, nextDueText } = usePlanOverview(plan, today);
  const status = getDisplayedStatus(plan, true);
  const subjectText = plan.subjectLabel && t('forSubject', { label: plan.subjectLabel });
  const lines = [subjectText, stepsDoneText, overdueText ? null : nextDueText];
  return (
    <PastelCard
      colors={pastel}
      aria-label={joinLabels(
        t('open'),
        plan.title,
        t(`status.${status}`),
        ...lines,
        overdueText,
        t('common:progress.percent', { percent: plan.percentDone }),
      )}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      <RingRow percent={plan.percentDone}>
        <PlanTitle title={plan.title} status={status} />
        <PlanDetailLines lines={lines} overdueText={overdueText} ruleColor={pastel.ink} />
      </RingRow>
    </PastelCard>
  );
}
