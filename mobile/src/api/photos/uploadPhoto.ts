import type { AxiosInstance } from 'axios';

import type { Account } from '@/auth/account';
import type { PhotoKey } from '@/domain/photos';

import { ApiError, isRefusal } from '../errors';
import type { Attachment } from '../generated/schema';
import { updateSavedValue } from '../savedValue';
import { removeUnsentPhoto, UNSENT_PHOTOS, updateAttachments } from './photoCache';
import { getPhotoFileName } from './photoFiles';

const UPLOAD_TIMEOUT_MS = 120_000;

/** React Native's FormData cannot hold bytes: it would need a decrypted file on disk. */
function encodeMultipartBody(boundary: string, id: string, jpeg: Uint8Array): ArrayBuffer {
  const disposition = `--${boundary}\r\nContent-Disposition: form-data`;
  const head = new TextEncoder().encode(
    `${disposition}; name="id"\r\n\r\n${id}\r\n` +
      `${disposition}; name="file"; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`,
  );
  const tail = new TextEncoder().encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + jpeg.length + tail.length);
  body.set(head);
  body.set(jpeg, head.length);
  body.set(tail, head.length + jpeg.length);
  return body.buffer;
}

async function postAttachment(
  api: AxiosInstance,
  { id, stepId }: PhotoKey,
  jpeg: Uint8Array,
): Promise<Attachment> {
  const boundary = `boundary-${id}`;
  const response = await api.post<Attachment>(
    `/steps/${stepId}/attachments`,
    encodeMultipartBody(boundary, id, jpeg),
    {
      headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      timeout: UPLOAD_TIMEOUT_MS,
    },
  );
  return response.data;
}

/** Moves the photo from the unsent list to its step's list, or records why the upload failed. */
export async function uploadPhoto(account: Account, photo: PhotoKey): Promise<void> {
  try {
    const jpeg = await account.storage.files.read(getPhotoFileName(photo));
    if (!jpeg) throw new Error(`Photo ${photo.id} has no stored file`);
    const attachment = await postAttachment(account.api, photo, jpeg);
    updateAttachments(account, photo.stepId, (attachments) => [
      ...attachments.filter(({ id }) => id !== attachment.id),
      attachment,
    ]);
    await removeUnsentPhoto(account, photo);
  } catch (error) {
    const code = error instanceof ApiError ? error.code : 'storage_error';
    const failure = { code, isRefusal: isRefusal(error) };
    updateSavedValue(account, UNSENT_PHOTOS, (photos) =>
      photos.map((other) => (other.id === photo.id ? { ...other, failure } : other)),
    );
  }
}
