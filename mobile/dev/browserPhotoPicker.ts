import type { PhotoPicker } from '@/device/photoPicker';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PIXELS } from '@/domain/photos';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function downscaleImage(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/**
 * The browser's file chooser stands in for both the camera and the photo library, and a confirm
 * dialog for the permission prompt.
 */
export const browserPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () =>
    window.confirm('Allow Stepwell to use the camera?') ? 'granted' : 'denied',
  async pickPhoto() {
    const file = await chooseFile();
    return file ? downscaleImage(file) : null;
  },
};
