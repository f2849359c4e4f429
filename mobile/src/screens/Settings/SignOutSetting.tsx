import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentPhotoCount } from '@/api/photos/useUnsentPhotoCount';
import { useSessionManager } from '@/auth/SessionContext';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InfoRow } from '@/components/InfoList';
import { usePendingEditCount } from '@/sync/usePendingEditCount';
import { useQueueState } from '@/sync/useQueueState';

export function SignOutSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const sessionManager = useSessionManager();
  const pendingEditCount = usePendingEditCount() + useUnsentPhotoCount();
  const hasRefusedEdits = useQueueState(({ refusedEdits }) => refusedEdits.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = () => void sessionManager.signOut();
  // The queue may empty while the dialog is open.
  const warnings = [
    pendingEditCount > 0 && t('signOut.unsentMessage', { count: pendingEditCount }),
    hasRefusedEdits && t('signOut.refusedMessage'),
  ].filter(Boolean);
  const hasUnsentData = warnings.length > 0;

  return (
    <>
      <InfoRow
        icon="logout"
        title={t('signOut.title')}
        description={t('signOut.description')}
        onPress={hasUnsentData ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(hasUnsentData ? 'signOut.unsentTitle' : 'signOut.sentTitle')}
        message={warnings.join(' ')}
        confirmLabel={t(hasUnsentData ? 'signOut.confirm' : 'signOut.title')}
        cancelLabel={t('signOut.cancel')}
        isDestructive={hasUnsentData}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
