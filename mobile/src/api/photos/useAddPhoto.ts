import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import { useDevice } from '@/device/DeviceContext';
import type { PhotoSource } from '@/device/photoPicker';

import { addUnsentPhoto } from './photoCache';

export type AddPhotoOutcome = 'added' | 'canceled' | 'cameraDenied' | 'unreadable';

/** Picks a photo, stores it on the phone and queues its upload. It fails if the write fails. */
export function useAddPhoto(
  stepId: string,
): UseMutationResult<AddPhotoOutcome, Error, PhotoSource> {
  const account = useAccount();
  const { crypto, photoPicker } = useDevice();

  async function addPhoto(source: PhotoSource): Promise<AddPhotoOutcome> {
    if (source === 'camera' && (await photoPicker.requestCameraPermission()) !== 'granted') {
      return 'cameraDenied';
    }
    const jpeg = await photoPicker.pickPhoto(source).catch(() => 'unreadable' as const);
    if (jpeg === null) return 'canceled';
    if (jpeg === 'unreadable') return jpeg;

    await addUnsentPhoto(account, { id: crypto.createUuid(), stepId }, jpeg);
    return 'added';
  }

  return useMutation({ mutationFn: addPhoto });
}
