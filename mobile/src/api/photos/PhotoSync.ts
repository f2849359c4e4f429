import { focusManager, onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Account } from '@/auth/account';
import { useAccount } from '@/auth/SessionContext';
import type { PhotoKey } from '@/domain/photos';

import { usePlans } from '../plans/usePlans';
import { useSavedValue } from '../savedValue';
import {
  ATTACHMENTS_QUERY_PREFIX,
  removeLocalPhoto,
  retryUploads,
  UNSENT_PHOTOS,
} from './photoCache';
import { listPhotoFiles } from './photoFiles';
import { uploadPhoto } from './uploadPhoto';

/** Returns null until every plan that has steps is cached. */
function getStepIds({ sync: { planCache } }: Account): Set<string> | null {
  const plans = planCache
    .getList()
    ?.filter(({ stepCount }) => stepCount > 0)
    .map(({ id }) => planCache.getPlan(id));
  if (!plans?.every((plan) => plan !== undefined)) return null;
  return new Set(plans.flatMap(({ steps }) => steps.map(({ id }) => id)));
}

async function removePhotosOfDeletedSteps(account: Account): Promise<void> {
  await account.savedQueries.restoreAllPlans();
  const photos = await listPhotoFiles(account.storage);
  const stepIds = getStepIds(account);
  if (!stepIds) return;
  account.queryClient.removeQueries({
    queryKey: ATTACHMENTS_QUERY_PREFIX,
    predicate: ({ queryKey: [, stepId] }) => !stepIds.has(String(stepId)),
  });
  for (const photo of photos) {
    if (!stepIds.has(photo.stepId)) await removeLocalPhoto(account, photo);
  }
}

/** While mounted, uploads unsent photos one at a time, and erases those of deleted steps. */
export function PhotoSync(): null {
  const account = useAccount();
  const plans = usePlans().data;
  const nextPhoto = useSavedValue(UNSENT_PHOTOS).find(({ failure }) => !failure);
  const { mutate: startUpload, isPending: isUploading } = useMutation({
    mutationFn: (photo: PhotoKey) => uploadPhoto(account, photo),
  });

  useEffect(() => {
    if (nextPhoto && !isUploading) startUpload(nextPhoto);
  }, [nextPhoto, isUploading, startUpload]);

  useEffect(() => {
    function retryIfReachable(): void {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      retryUploads(account, ({ failure }) => !failure?.isRefusal);
    }
    retryIfReachable();
    const unsubscribers = [
      onlineManager.subscribe(retryIfReachable),
      focusManager.subscribe(retryIfReachable),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [account]);

  useEffect(() => {
    // A failed removal is repeated when the plans next change.
    if (plans) removePhotosOfDeletedSteps(account).catch(() => undefined);
  }, [account, plans]);

  return null;
}
