import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/api/generated/schema';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { useEditProfile } from '@/api/profile/useEditProfile';
import { Button } from '@/components/Button';
import { InfoRow } from '@/components/InfoList';
import { TitleSheet } from '@/components/plan/TitleSheet';
import { usePlanSubtitle } from '@/components/plan/usePlanSubtitle';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { type ToastOptions, useToast } from '@/components/Toast';
import { MAX_PLAN_TITLE_LENGTH } from '@/domain/planLimits';

import { DeletePlanDialog } from './DeletePlanDialog';

interface PlanActionsProps {
  plan: PlanListItem;
  isActive: boolean;
  onClose: () => void;
}

/** The menu of a ready or archived plan, and the sheet and dialog that it leads to. */
export function PlanActions({ plan, isActive, onClose }: PlanActionsProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { showToast } = useToast();
  const { editPlan } = usePlanEdits();
  const editProfile = useEditProfile();
  const subtitle = usePlanSubtitle(plan);
  const [view, setView] = useState<'menu' | 'rename' | 'delete'>('menu');
  const isArchived = plan.status === 'archived';

  function closeWithToast(toast: ToastOptions): void {
    onClose();
    showToast(toast);
  }

  function activatePlan(): void {
    editProfile({ activePlanId: plan.id });
    closeWithToast({ message: t('activated') });
  }

  function archivePlan(): void {
    editPlan(plan.id, { status: 'archived' });
    const onPress = (): void => editPlan(plan.id, { status: 'ready' });
    closeWithToast({
      message: t('archived'),
      action: { label: t('common:actions.undo'), onPress },
    });
  }

  function restorePlan(): void {
    editPlan(plan.id, { status: 'ready' });
    closeWithToast({ message: t('restored') });
  }

  function renamePlan(title: string): void {
    editPlan(plan.id, { title });
    onClose();
  }

  if (view === 'delete') return <DeletePlanDialog plan={plan} onClose={onClose} />;
  if (view === 'rename') {
    return (
      <TitleSheet
        isVisible
        title={t('rename.title')}
        field={{
          label: t('rename.label'),
          requiredMessage: t('rename.required'),
          maxLength: MAX_PLAN_TITLE_LENGTH,
          initialValue: plan.title,
        }}
        submitButton={{ label: t('common:actions.save') }}
        onSubmit={renamePlan}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isVisible title={plan.title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {!isArchived && !isActive && (
          <InfoRow
            icon="star-outline"
            title={t('menu.activate')}
            description={t('menu.activateHint')}
            onPress={activatePlan}
          />
        )}
        <InfoRow icon="pencil-outline" title={t('menu.rename')} onPress={() => setView('rename')} />
        {isArchived ? (
          <InfoRow
            icon="archive-arrow-up-outline"
            title={t('menu.restore')}
            onPress={restorePlan}
          />
        ) : (
          <InfoRow
            icon="archive-outline"
            title={t('menu.archive')}
            description={t('menu.archiveHint')}
            onPress={archivePlan}
          />
        )}
      </RowGroup>
      <Button
        variant="dangerTonal"
        icon="trash-can-outline"
        label={t('menu.delete')}
        onPress={() => setView('delete')}
      />
    </Sheet>
  );
}
