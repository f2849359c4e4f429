import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePhoto } from '@/api/photos/useDeletePhoto';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import type { Photo } from '@/domain/photos';

interface DeletePhotoButtonProps {
  photo: Photo;
  onDeleted: () => void;
}

export function DeletePhotoButton({ photo, onDeleted }: DeletePhotoButtonProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeletePhoto(onDeleted);

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('delete.label')}
        // A running upload would bring the photo back.
        disabled={!photo.isSent && !photo.failure}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(photo)}
        onCancel={closeDialog}
      >
        {deletion.error && <ErrorBanner error={deletion.error} />}
      </ConfirmDialog>
    </>
  );
}
