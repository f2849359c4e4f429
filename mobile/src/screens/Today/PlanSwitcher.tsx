import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { PlanListItem } from '@/api/generated/schema';
import { useActivePlanId } from '@/api/plans/useActivePlanId';
import { usePlans } from '@/api/plans/usePlans';
import { useEditProfile } from '@/api/profile/useEditProfile';
import { ChoiceCard } from '@/components/ChoiceCard';
import { FilterChip } from '@/components/FilterChip';
import { joinLabels } from '@/components/joinLabels';
import { usePlanOverview } from '@/components/plan/usePlanOverview';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useToday';
import { getPastelForId } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

function formatPlanName({ subjectLabel, title }: PlanListItem): string {
  return subjectLabel ? `${subjectLabel} · ${title}` : title;
}

interface PlanChoiceProps {
  plan: PlanListItem;
  isSelected: boolean;
  onPress: () => void;
}

function PlanChoice({ plan, ...choiceProps }: PlanChoiceProps): ReactElement {
  const { pastels } = useAppTheme();
  const { stepsDoneText, overdueText } = usePlanOverview(plan, useToday());
  return (
    <ChoiceCard
      icon={plan.subjectLabel ? 'account-outline' : 'stairs-up'}
      colors={pastels[getPastelForId(plan.id)]}
      title={formatPlanName(plan)}
      description={joinLabels(stepsDoneText, overdueText)}
      {...choiceProps}
    />
  );
}

/** Renders nothing unless there is another ready plan to switch to. */
export function PlanSwitcher(): ReactElement | null {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const editProfile = useEditProfile();
  const activePlanId = useActivePlanId();
  const [isOpen, setIsOpen] = useState(false);
  const readyPlans = usePlans().data?.filter(({ status }) => status === 'ready') ?? [];
  const activePlan = readyPlans.find(({ id }) => id === activePlanId);
  if (!activePlan || readyPlans.length < 2) return null;

  function selectPlan(planId: string): void {
    editProfile({ activePlanId: planId });
    setIsOpen(false);
  }

  return (
    <>
      <FilterChip
        role="button"
        icon="swap-horizontal"
        trailingIcon="chevron-down"
        label={formatPlanName(activePlan)}
        aria-label={joinLabels(t('switchPlan'), formatPlanName(activePlan))}
        onPress={() => setIsOpen(true)}
        style={styles.switcher}
      />
      <Sheet
        isVisible={isOpen}
        isScrollable={false}
        title={t('switchPlan')}
        subtitle={t('switchPlanHint')}
        onClose={() => setIsOpen(false)}
      >
        <FlatList
          data={readyPlans}
          contentContainerStyle={styles.choices}
          renderItem={({ item }) => (
            <PlanChoice
              plan={item}
              isSelected={item.id === activePlanId}
              onPress={() => selectPlan(item.id)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
