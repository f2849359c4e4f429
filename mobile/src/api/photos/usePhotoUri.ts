import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import type { Account } from '@/auth/account';
import { useAccount } from '@/auth/SessionContext';
import type { PhotoKey } from '@/domain/photos';

import { getPhotoUriQueryKey } from './photoCache';
import { getPhotoFileName } from './photoFiles';

const DOWNLOAD_TIMEOUT_MS = 90_000;
const MEMORY_RETENTION_MS = 30_000;

async function loadJpeg({ api, storage }: Account, photo: PhotoKey): Promise<Uint8Array> {
  const fileName = getPhotoFileName(photo);
  // An unreadable copy is downloaded again.
  const storedJpeg = await storage.files.read(fileName).catch(() => undefined);
  if (storedJpeg) return storedJpeg;

  const { data } = await api.get<ArrayBuffer>(`/attachments/${photo.id}`, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const jpeg = new Uint8Array(data);
  // A phone whose storage is full can still show the photo.
  await storage.files.write(fileName, jpeg).catch(() => undefined);
  return jpeg;
}

/** Returns a data URI, so that no decrypted file is written. */
export function usePhotoUri(photo: PhotoKey): UseQueryResult<string> {
  const account = useAccount();
  return useQuery({
    queryKey: getPhotoUriQueryKey(photo.id),
    queryFn: async () => `data:image/jpeg;base64,${fromByteArray(await loadJpeg(account, photo))}`,
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: MEMORY_RETENTION_MS,
  });
}
