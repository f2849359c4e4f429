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
import { formatPlanName } from '@/components/plan/formatPlanName';
import { usePlanOverview } from '@/components/plan/usePlanOverview';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useToday';
import { getPastelForId } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

/** A virtualized list needs a full-height sheet, which a few plans would leave mostly empty. */
const MAX_UNVIRTUALIZED_COUNT = 8;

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

  function renderChoice(plan: PlanListItem): ReactElement {
    return (
      <PlanChoice
        key={plan.id}
        plan={plan}
        isSelected={plan.id === activePlanId}
        onPress={() => selectPlan(plan.id)}
      />
    );
  }

  const isVirtualized = readyPlans.length > MAX_UNVIRTUALIZED_COUNT;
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
        isScrollable={!isVirtualized}
        title={t('switchPlan')}
        subtitle={t('switchPlanHint')}
        onClose={() => setIsOpen(false)}
      >
        {isVirtualized ? (
          <FlatList
            data={readyPlans}
            contentContainerStyle={styles.choices}
            renderItem={({ item }) => renderChoice(item)}
          />
        ) : (
          readyPlans.map(renderChoice)
        )}
      </Sheet>
    </>
  );
}
