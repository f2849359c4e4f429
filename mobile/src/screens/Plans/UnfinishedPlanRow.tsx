import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { UnfinishedPlanCard } from '@/components/plan/UnfinishedPlanCard';

import { DeletePlanDialog } from './DeletePlanDialog';

export function UnfinishedPlanRow({ plan }: { plan: PlanListItem }): ReactElement {
  const { t } = useTranslation('plans');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <UnfinishedPlanCard
        plan={plan}
        right={
          plan.status === 'failed' && (
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('delete.failedLabel')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && <DeletePlanDialog plan={plan} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
