import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PIXELS } from '@/domain/photos';

import { type PermissionStatus, toPermissionStatus } from './permissions';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** The system's photo chooser needs no permission. */
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Resolves to a downscaled JPEG, or to null on cancellation. It leaves no file behind. */
  pickPhoto(source: PhotoSource): Promise<Uint8Array | null>;
}

/** Deletes the unencrypted temporary file at `uri` once `read` has settled. */
async function consumeFile<Result>(
  uri: string,
  read: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = new File(uri);
  try {
    return await read(file);
  } finally {
    if (file.exists) file.delete();
  }
}

async function downscaleImage({ uri }: File): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: PHOTO_MAX_SIDE_PIXELS,
    maxHeight: PHOTO_MAX_SIDE_PIXELS,
  });
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();
  return consumeFile(jpeg.uri, (file) => file.bytes());
}

export const nativePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => toPermissionStatus(await requestCameraPermissionsAsync()),
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? consumeFile(asset.uri, downscaleImage) : null;
  },
};
