import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Step } from '@/api/generated/schema';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { RequestBanner } from '@/components/plan/RequestBanner';

interface RemoveStepButtonProps {
  step: Step;
  isBusy: boolean;
  error: unknown;
  onConfirm: () => void;
}

export function RemoveStepButton({
  step,
  isBusy,
  error,
  onConfirm,
}: RemoveStepButtonProps): ReactElement {
  const { t } = useTranslation('step');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerTonal"
        icon="trash-can-outline"
        label={t('remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        isBusy={isBusy}
        isConfirmDisabled={!isOnline}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
      >
        {step.kind !== 'routine' && <Banner tone="warning" message={t(`remove.${step.kind}`)} />}
        <RequestBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
