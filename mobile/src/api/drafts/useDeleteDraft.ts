import { useDraftEdits } from '@/sync/useDraftEdits';

/** Returns a function that queues a draft's deletion. Its failed plan is deleted with it. */
export function useDeleteDraft(): (draftId: string) => void {
  return useDraftEdits().deleteDraft;
}
