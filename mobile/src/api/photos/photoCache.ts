import type { Account } from '@/auth/account';
import type { PhotoKey, UnsentPhoto } from '@/domain/photos';

import type { Attachment } from '../generated/schema';
import { UNSAVED } from '../savedQueries';
import { type SavedValue, updateSavedValue } from '../savedValue';
import { updateQueryData } from '../updateQueryData';
import { getPhotoFileName } from './photoFiles';

export const ATTACHMENTS_QUERY_PREFIX = ['attachments'] as const;
export const UNSENT_PHOTOS: SavedValue<UnsentPhoto[]> = {
  queryKey: ['unsentPhotos'],
  defaultValue: [],
};

export function getAttachmentsQueryKey(stepId: string): readonly string[] {
  return [...ATTACHMENTS_QUERY_PREFIX, stepId];
}

export function getPhotoUriQueryKey(id: string): readonly string[] {
  return [UNSAVED, 'photoUri', id];
}

export function updateAttachments(
  { queryClient }: Account,
  stepId: string,
  update: (attachments: Attachment[]) => Attachment[],
): void {
  updateQueryData<Attachment[]>(queryClient, getAttachmentsQueryKey(stepId), (attachments) =>
    update(attachments ?? []),
  );
}

export function removeUnsentPhoto(account: Account, id: string): void {
  updateSavedValue(account, UNSENT_PHOTOS, (photos) => photos.filter((photo) => photo.id !== id));
}

/** Queues the failed uploads that `shouldRetry` selects. */
export function retryUploads(account: Account, shouldRetry: (photo: UnsentPhoto) => boolean): void {
  updateSavedValue(account, UNSENT_PHOTOS, (photos) =>
    photos.map((photo) => (shouldRetry(photo) ? { ...photo, failure: null } : photo)),
  );
}

/** Removes the phone's copy of the photo, and cancels its upload if one is queued. */
export async function removeLocalPhoto(account: Account, photo: PhotoKey): Promise<void> {
  removeUnsentPhoto(account, photo.id);
  await account.storage.files.remove(getPhotoFileName(photo));
}
