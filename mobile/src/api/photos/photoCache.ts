import type { Account } from '@/auth/account';
import type { PhotoKey, UnsentPhoto } from '@/domain/photos';

import type { Attachment } from '../generated/schema';
import { UNSAVED } from '../savedQueries';
import { type SavedValue, updateSavedValue } from '../savedValue';
import { updateQueryData } from '../updateQueryData';
import { getPhotoFileName, getUnsentMarkerName, listUnsentMarkers } from './photoFiles';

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

function queueUpload(account: Account, photo: PhotoKey): void {
  updateSavedValue(account, UNSENT_PHOTOS, (photos) =>
    photos.some(({ id }) => id === photo.id) ? photos : [...photos, { ...photo, failure: null }],
  );
}

/** Stores the photo and queues its upload. If it rejects, the photo is not on the phone. */
export async function addUnsentPhoto(
  account: Account,
  photo: PhotoKey,
  jpeg: Uint8Array,
): Promise<void> {
  await account.storage.files.write(getPhotoFileName(photo), jpeg);
  try {
    await account.storage.write(getUnsentMarkerName(photo), true);
  } catch (error) {
    await removeLocalPhoto(account, photo);
    throw error;
  }
  queueUpload(account, photo);
}

/** UNSENT_PHOTOS is a saved query, which a failed read or write loses. The markers outlive it. */
export async function restoreUnsentPhotos(account: Account): Promise<void> {
  for (const photo of await listUnsentMarkers(account.storage)) queueUpload(account, photo);
}

export async function removeUnsentPhoto(account: Account, photo: PhotoKey): Promise<void> {
  updateSavedValue(account, UNSENT_PHOTOS, (photos) => photos.filter(({ id }) => id !== photo.id));
  await account.storage.remove(getUnsentMarkerName(photo));
}

/** Queues the failed uploads that `shouldRetry` selects. */
export function retryUploads(account: Account, shouldRetry: (photo: UnsentPhoto) => boolean): void {
  updateSavedValue(account, UNSENT_PHOTOS, (photos) =>
    photos.map((photo) => (shouldRetry(photo) ? { ...photo, failure: null } : photo)),
  );
}

/** Removes the phone's copy of the photo, and cancels its upload if one is queued. */
export async function removeLocalPhoto(account: Account, photo: PhotoKey): Promise<void> {
  await removeUnsentPhoto(account, photo);
  await account.storage.files.remove(getPhotoFileName(photo));
}
