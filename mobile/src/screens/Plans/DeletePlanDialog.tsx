import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { PlanListItem } from '@/api/generated/schema';
import { useDeletePlan } from '@/api/plans/useDeletePlan';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { RequestBanner } from '@/components/plan/RequestBanner';
import { useToast } from '@/components/Toast';
import { isUnfinished } from '@/domain/planList';

interface DeletePlanDialogProps {
  plan: PlanListItem;
  onClose: () => void;
}

export function DeletePlanDialog({ plan, onClose }: DeletePlanDialogProps): ReactElement {
  const { t } = useTranslation('plans');
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const deletePlan = useDeletePlan();

  function confirmDeletion(): void {
    // The deletion unmounts this dialog, which would cancel the callbacks of `mutate`.
    deletePlan.mutateAsync(plan.id).then(
      () => showToast({ message: t('delete.done') }),
      () => undefined, // RequestBanner shows `deletePlan.error`.
    );
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('delete.title')}
      message={
        isUnfinished(plan)
          ? t('delete.unfinishedMessage')
          : t('delete.message', { title: plan.title })
      }
      confirmLabel={t('delete.confirm')}
      isBusy={deletePlan.isPending}
      isConfirmDisabled={!isOnline}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      <RequestBanner error={deletePlan.error} />
    </ConfirmDialog>
  );
}
