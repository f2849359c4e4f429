export const MAX_STEP_PHOTO_COUNT = 5;
/** Keeps the small print of a letter-size page legible. */
export const PHOTO_MAX_SIDE_PIXELS = 2048;
export const PHOTO_JPEG_QUALITY = 0.7;

export interface PhotoKey {
  id: string;
  stepId: string;
}

/** A photo that is stored on this phone, and that the server has not acknowledged. */
export interface UnsentPhoto extends PhotoKey {
  /** Null while the upload is waiting or running. */
  failure: { code: string; isRefusal: boolean } | null;
}

export interface Photo extends UnsentPhoto {
  isSent: boolean;
}

/** Lists the server's photos first. A photo in both inputs arrived although its upload failed. */
export function mergeStepPhotos(
  stepId: string,
  sentIds: string[],
  unsentPhotos: UnsentPhoto[],
): Photo[] {
  return [
    ...sentIds.map((id) => ({ id, stepId, isSent: true, failure: null })),
    ...unsentPhotos
      .filter((photo) => photo.stepId === stepId && !sentIds.includes(photo.id))
      .map((photo) => ({ ...photo, isSent: false })),
  ];
}
