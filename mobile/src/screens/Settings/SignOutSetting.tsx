import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentPhotoCount } from '@/api/photos/useUnsentPhotoCount';
import { useSessionManager } from '@/auth/SessionContext';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InfoRow } from '@/components/InfoList';
import { usePendingEditCount } from '@/sync/usePendingEditCount';

export function SignOutSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const sessionManager = useSessionManager();
  const pendingEditCount = usePendingEditCount() + useUnsentPhotoCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = () => void sessionManager.signOut();
  // The queue may empty while the dialog is open.
  const hasPendingEdits = pendingEditCount > 0;

  return (
    <>
      <InfoRow
        icon="logout"
        title={t('signOut.title')}
        description={t('signOut.description')}
        onPress={hasPendingEdits ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(hasPendingEdits ? 'signOut.unsentTitle' : 'signOut.sentTitle')}
        message={hasPendingEdits ? t('signOut.unsentMessage', { count: pendingEditCount }) : ''}
        confirmLabel={t(hasPendingEdits ? 'signOut.confirm' : 'signOut.title')}
        cancelLabel={t('signOut.cancel')}
        isDestructive={hasPendingEdits}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
