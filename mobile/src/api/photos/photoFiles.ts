import type { PhotoKey } from '@/domain/photos';
import type { AccountStorage } from '@/storage/accountStorage';

const NAME_PREFIX = 'photo/';

export function getPhotoFileName({ stepId, id }: PhotoKey): string {
  return `${NAME_PREFIX}${stepId}/${id}`;
}

export async function listPhotoFiles(storage: AccountStorage): Promise<PhotoKey[]> {
  return (await storage.files.listNames(NAME_PREFIX)).map((name) => {
    const [stepId = '', id = ''] = name.slice(NAME_PREFIX.length).split('/');
    return { stepId, id };
  });
}
