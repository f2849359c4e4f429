import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataDownload } from '@/api/account/useDataDownload';
import { useIsOnline } from '@/api/connectivity';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { InfoRow } from '@/components/InfoList';
import { useToast } from '@/components/Toast';

export function DownloadDataSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const download = useDataDownload();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog(): void {
    if (download.isError) download.reset();
    setIsDialogVisible(true);
  }

  function reportSaved(isSaved: boolean): void {
    if (!isSaved) return;
    setIsDialogVisible(false);
    showToast({ message: t('download.saved') });
  }

  return (
    <>
      <InfoRow
        icon="download-outline"
        title={t('download.title')}
        description={t('download.description')}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('download.dialogTitle')}
        message={t('download.dialogMessage')}
        confirmLabel={t('download.confirm')}
        cancelLabel={t('download.close')}
        isBusy={download.isPending}
        isConfirmDisabled={!isOnline}
        onConfirm={() =>
          download.mutate(undefined, {
            onSuccess: reportSaved,
            // The user may have closed the dialog during a long download.
            onError: () => setIsDialogVisible(true),
          })
        }
        onCancel={() => setIsDialogVisible(false)}
      >
        {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('download.offline')} />}
        {isOnline && download.isError && <Banner tone="error" message={t('download.failed')} />}
      </ConfirmDialog>
    </>
  );
}
