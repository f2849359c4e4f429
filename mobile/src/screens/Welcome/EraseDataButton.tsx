import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionManager } from '@/auth/SessionContext';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';

/** For a user who cannot sign in to sign out, as when another device deleted the account. */
export function EraseDataButton(): ReactElement {
  const { t } = useTranslation('auth');
  const sessionManager = useSessionManager();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseData(): Promise<void> {
    setIsConfirming(false);
    const message = await sessionManager.eraseExpiredAccount().then(
      () => t('erase.done'),
      () => t('erase.failed'),
    );
    showToast({ message });
  }

  return (
    <>
      <Button variant="text" label={t('erase.offer')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('erase.title')}
        message={t('erase.message')}
        confirmLabel={t('erase.confirm')}
        isDestructive
        onConfirm={() => void eraseData()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
