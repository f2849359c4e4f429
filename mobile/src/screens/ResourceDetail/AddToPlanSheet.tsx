import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan, Resource, Step } from '@/api/generated/schema';
import { useActivePlanId } from '@/api/plans/useActivePlanId';
import { usePlan } from '@/api/plans/usePlan';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { usePlans } from '@/api/plans/usePlans';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { OptionGrid } from '@/components/OptionGrid';
import { formatPlanName } from '@/components/plan/formatPlanName';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useToast } from '@/components/Toast';
import { getLinkedResources } from '@/domain/planSections';

import { ReplacementChoices } from './ReplacementChoices';
import { MAX_STEP_RESOURCE_COUNT, StepChoices } from './StepChoices';

interface AddToPlanSheetProps {
  resource: Resource;
  onClose: () => void;
}

export function AddToPlanSheet({ resource, onClose }: AddToPlanSheetProps): ReactElement {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { setStepResources } = usePlanEdits();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const [fullStepId, setFullStepId] = useState<string>();
  const activePlanId = useActivePlanId();
  const planId = chosenPlanId ?? activePlanId ?? undefined;
  const planList = usePlans();
  const planQuery = usePlan(planId);
  const readyPlans = planList.data?.filter(({ status }) => status === 'ready') ?? [];
  const plan = planQuery.data;
  const fullStep = plan?.steps.find(({ id }) => id === fullStepId);

  function addResource(targetPlan: Plan, step: Step, replacedId?: string): void {
    const keptResources = getLinkedResources(targetPlan, step).filter(
      ({ id }) => id !== replacedId,
    );
    setStepResources(targetPlan.id, step.id, [...keptResources, resource]);
    onClose();
    showToast({
      message: t('addToPlan.added', { step: step.title }),
      action: {
        label: t('addToPlan.viewStep'),
        onPress: () =>
          navigation.navigate('StepDetail', { planId: targetPlan.id, stepId: step.id }),
      },
    });
  }

  function startAssessment(): void {
    onClose();
    navigation.navigate('Assessment');
  }

  function renderSteps(): ReactElement {
    if (plan) {
      const selectStep = (step: Step): void =>
        step.resourceIds.length < MAX_STEP_RESOURCE_COUNT
          ? addResource(plan, step)
          : setFullStepId(step.id);
      return <StepChoices plan={plan} resource={resource} onSelect={selectStep} />;
    }
    if (activePlanId === null) {
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('addToPlan.noPlanTitle')}
          message={t('addToPlan.noPlanMessage')}
          action={{ label: t('addToPlan.start'), onPress: startAssessment }}
        />
      );
    }
    const { error, isFetching, refetch } = planId ? planQuery : planList;
    if (!error) return <SkeletonRows rowCount={3} />;
    return <ErrorState error={error} isRetrying={isFetching} onRetry={() => void refetch()} />;
  }

  if (plan && fullStep) {
    return (
      <Sheet
        isVisible
        title={t('addToPlan.replaceTitle')}
        onClose={onClose}
        footer={
          <Button
            variant="secondary"
            label={t('addToPlan.chooseAnotherStep')}
            onPress={() => setFullStepId(undefined)}
          />
        }
      >
        <ReplacementChoices
          step={fullStep}
          resources={getLinkedResources(plan, fullStep)}
          onSelect={(replacedId) => addResource(plan, fullStep, replacedId)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      isVisible
      title={t('addToPlan.title')}
      subtitle={plan && t('addToPlan.chooseStep')}
      onClose={onClose}
    >
      {readyPlans.length > 1 && (
        <OptionGrid role="radiogroup" label={t('addToPlan.plans')} columnCount={1}>
          {readyPlans.map((readyPlan) => (
            <ChoiceChip
              key={readyPlan.id}
              role="radio"
              label={formatPlanName(readyPlan)}
              isSelected={readyPlan.id === planId}
              onPress={() => setChosenPlanId(readyPlan.id)}
            />
          ))}
        </OptionGrid>
      )}
      {renderSteps()}
    </Sheet>
  );
}
