import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/api/generated/schema';
import { joinLabels } from '@/components/joinLabels';
import { PastelCard } from '@/components/PastelCard';
import { PlanDetailLines } from '@/components/plan/PlanDetailLines';
import { getDisplayedStatus, PlanStatusTag } from '@/components/plan/PlanStatusTag';
import { usePlanOverview } from '@/components/plan/usePlanOverview';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import type { CalendarDate } from '@/domain/calendarDate';
import { getPastelForId } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

export function ActivePlanCard({ plan, today }: { plan: Plan; today: CalendarDate }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const pastel = useAppTheme().pastels[getPastelForId(plan.id)];
  const { stepsDoneText, overdueText, nextDueText } = usePlanOverview(plan, today);
  const subjectText = plan.subjectLabel && t('forSubject', { label: plan.subjectLabel });
  const lines = [subjectText, stepsDoneText, overdueText ? null : nextDueText];
  return (
    <PastelCard
      colors={pastel}
      aria-label={joinLabels(t('open'), plan.title, ...lines, overdueText)}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
      style={styles.planCard}
    >
      <View style={styles.planTexts}>
        <PlanStatusTag status={getDisplayedStatus(plan, true)} />
        <Text variant="title" isHeading={false}>
          {plan.title}
        </Text>
        <PlanDetailLines lines={lines} overdueText={overdueText} ruleColor={pastel.ink} />
      </View>
      <ProgressRing percent={plan.percentDone} />
    </PastelCard>
  );
}
