import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteStep } from '@/api/plans/useDeleteStep';
import { usePlan } from '@/api/plans/usePlan';
import { EmptyState } from '@/components/EmptyState';
import { StepPhotos } from '@/components/photos/StepPhotos';
import { MissingPlanScreen } from '@/components/plan/MissingPlanScreen';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { getSectionKey } from '@/domain/planSections';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/routes';
import { SyncStatus } from '@/sync/SyncStatus';

import { DueDateField } from './DueDateField';
import { NotesField } from './NotesField';
import { RemoveStepButton } from './RemoveStepButton';
import { ResourceSection } from './ResourceSection';
import { SourceSection } from './SourceSection';
import { StepHeader } from './StepHeader';
import { useStyles } from './styles';
import { TaskSection } from './TaskSection';

export function StepDetailScreen({
  navigation,
  route,
}: StackScreenProps<'StepDetail'>): ReactElement {
  const { planId, stepId } = route.params;
  const { t } = useTranslation(['step', 'plan', 'common']);
  const styles = useStyles();
  const today = useToday();
  const { showToast } = useToast();
  const deleteStep = useDeleteStep();
  const query = usePlan(planId);
  const plan = query.data;
  const step = plan?.steps.find(({ id }) => id === stepId);
  const goBack = (): void => navigation.goBack();

  function removeStep(): void {
    deleteStep.mutate(stepId, {
      onSuccess: () => {
        goBack();
        showToast({ message: t('remove.done') });
      },
    });
  }

  if (!plan) return <MissingPlanScreen query={query} />;
  if (!step) {
    const isRemovedHere = deleteStep.isPending || deleteStep.isSuccess;
    return (
      <Screen onBack={goBack}>
        {!isRemovedHere && (
          <EmptyState
            icon="clipboard-remove-outline"
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('missing.action'), onPress: goBack }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      key={step.id}
      title={t(`common:phases.${getSectionKey(plan, step)}`)}
      subtitle={plan.subjectLabel ? t('plan:forSubject', { label: plan.subjectLabel }) : undefined}
      onBack={goBack}
      contentStyle={styles.content}
    >
      <SyncStatus />
      <StepHeader plan={plan} step={step} today={today} />
      <TaskSection plan={plan} step={step} today={today} />
      <ResourceSection plan={plan} step={step} />
      <DueDateField step={step} />
      <StepPhotos stepId={step.id} />
      <NotesField step={step} />
      <SourceSection step={step} />
      <RemoveStepButton
        step={step}
        isBusy={deleteStep.isPending}
        error={deleteStep.error}
        onConfirm={removeStep}
      />
    </Screen>
  );
}
