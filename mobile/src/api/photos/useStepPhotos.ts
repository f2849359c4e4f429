import { useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/auth/SessionContext';
import { mergeStepPhotos, type Photo } from '@/domain/photos';

import type { Attachment } from '../generated/schema';
import { useSavedValue } from '../savedValue';
import { getAttachmentsQueryKey, removeLocalPhoto, UNSENT_PHOTOS } from './photoCache';

/** Also removes the phone's copy of each photo that another device deleted. */
async function fetchAttachments(account: Account, stepId: string): Promise<Attachment[]> {
  const cached = account.queryClient.getQueryData<Attachment[]>(getAttachmentsQueryKey(stepId));
  const { data } = await account.api.get<Attachment[]>(`/steps/${stepId}/attachments`);
  const deleted = cached?.filter(({ id }) => !data.some((attachment) => attachment.id === id));
  for (const { id } of deleted ?? []) await removeLocalPhoto(account, { stepId, id });
  return data;
}

interface StepPhotos {
  photos: Photo[];
  /** The server's list has no saved copy and could not be fetched, so `photos` may be partial. */
  hasLoadError: boolean;
  refetch(): void;
}

export function useStepPhotos(stepId: string): StepPhotos {
  const account = useAccount();
  const unsentPhotos = useSavedValue(UNSENT_PHOTOS);
  const { data, isLoadingError, refetch } = useQuery({
    queryKey: getAttachmentsQueryKey(stepId),
    queryFn: () => fetchAttachments(account, stepId),
  });
  return {
    photos: mergeStepPhotos(stepId, data?.map(({ id }) => id) ?? [], unsentPhotos),
    hasLoadError: isLoadingError,
    refetch: () => void refetch(),
  };
}
