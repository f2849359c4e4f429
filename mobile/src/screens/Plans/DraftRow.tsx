import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft } from '@/api/generated/schema';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { joinLabels } from '@/components/joinLabels';
import { DraftCard } from '@/components/plan/DraftCard';
import { useDraftEdits } from '@/sync/useDraftEdits';

export function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { deleteDraft } = useDraftEdits();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <DraftCard
        draft={draft}
        right={
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={joinLabels(t('deleteDraft.label'), draft.subjectLabel)}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('deleteDraft.title')}
        message={t('deleteDraft.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deleteDraft(draft.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
