import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionManager } from '@/auth/SessionContext';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/TextField';

import { SettingCard } from './SettingCard';

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const sessionManager = useSessionManager();
  const [hasConfirmedOnce, setHasConfirmedOnce] = useState(false);
  const [typedWord, setTypedWord] = useState('');
  const deletionStart = useMutation({ mutationFn: () => sessionManager.startDeletion() });

  // Both branches render one ConfirmDialog: iOS cannot present a modal while another is closing.
  const commonProps = { isVisible: true, isDestructive: true, onCancel: onClose };
  if (!hasConfirmedOnce) {
    return (
      <ConfirmDialog
        {...commonProps}
        title={t('deletion.warningTitle')}
        message={t('deletion.warningMessage')}
        confirmLabel={t('common:actions.continue')}
        cancelLabel={t('deletion.keep')}
        onConfirm={() => setHasConfirmedOnce(true)}
      />
    );
  }
  return (
    <ConfirmDialog
      {...commonProps}
      title={t('deletion.finalTitle')}
      message={t('deletion.finalMessage')}
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.keep')}
      isBusy={deletionStart.isPending}
      isConfirmDisabled={typedWord.trim().toUpperCase() !== t('deletion.word')}
      onConfirm={() => deletionStart.mutate()}
    >
      {deletionStart.isError && <Banner tone="error" message={t('deletion.startFailed')} />}
      <TextField
        label={t('deletion.wordLabel')}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
      />
    </ConfirmDialog>
  );
}

export function DeleteAccountSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <SettingCard
        title={t('deletion.cardTitle')}
        description={t('deletion.description')}
        action={{
          label: t('deletion.title'),
          variant: 'dangerTonal',
          icon: 'trash-can-outline',
          onPress: () => setIsDialogVisible(true),
        }}
      />
      {isDialogVisible && <DeleteAccountDialog onClose={() => setIsDialogVisible(false)} />}
    </>
  );
}
