import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/auth/SessionContext';
import type { Photo } from '@/domain/photos';

import { isNotFound } from '../errors';
import { removeLocalPhoto, updateAttachments } from './photoCache';

async function deletePhoto(account: Account, photo: Photo): Promise<void> {
  if (photo.isSent) {
    await account.api.delete(`/attachments/${photo.id}`).catch((error: unknown) => {
      if (!isNotFound(error)) throw error;
    });
    updateAttachments(account, photo.stepId, (attachments) =>
      attachments.filter(({ id }) => id !== photo.id),
    );
  }
  await removeLocalPhoto(account, photo);
}

/** Needs a connection, unless the photo was never sent. */
export function useDeletePhoto(onDeleted: () => void): UseMutationResult<void, Error, Photo> {
  const account = useAccount();
  return useMutation({
    mutationFn: (photo) => deletePhoto(account, photo),
    onSuccess: () => onDeleted(),
  });
}
