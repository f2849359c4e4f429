import type { PhotoSource } from '@/device/photoPicker';

import { createFakePermission, type FakePermissionOptions } from './permission';

export const PHOTO_BYTES = new TextEncoder().encode('JPEG of an appointment card');

export function createFakePhotoPicker(options: FakePermissionOptions = {}) {
  return {
    requestCameraPermission: createFakePermission(options).requestPermission,
    pickPhoto: jest.fn(async (_source: PhotoSource): Promise<Uint8Array | null> => PHOTO_BYTES),
  };
}
