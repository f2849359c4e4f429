import type { PhotoKey } from '@/domain/photos';
import type { AccountStorage } from '@/storage/accountStorage';

const FILE_PREFIX = 'photo/';
const MARKER_PREFIX = 'unsentPhoto/';

function parsePhotoKey(name: string): PhotoKey {
  const [, stepId = '', id = ''] = name.split('/');
  return { stepId, id };
}

export function getPhotoFileName({ stepId, id }: PhotoKey): string {
  return `${FILE_PREFIX}${stepId}/${id}`;
}

/** A value of this name exists while the photo is unsent. Only its name is ever read. */
export function getUnsentMarkerName({ stepId, id }: PhotoKey): string {
  return `${MARKER_PREFIX}${stepId}/${id}`;
}

export async function listPhotoFiles(storage: AccountStorage): Promise<PhotoKey[]> {
  return (await storage.files.listNames(FILE_PREFIX)).map(parsePhotoKey);
}

export async function listUnsentMarkers(storage: AccountStorage): Promise<PhotoKey[]> {
  return (await storage.listNames(MARKER_PREFIX)).map(parsePhotoKey);
}
