import type { DraftContent } from '@/domain/assessment';

import { useSync } from './useSync';

interface DraftEdits {
  saveDraft(draftId: string, content: DraftContent): void;
  /** Also deletes the draft's failed plan. */
  deleteDraft(draftId: string): void;
}

export function useDraftEdits(): DraftEdits {
  const { queue } = useSync();
  return {
    saveDraft: (draftId, content) => queue.enqueue({ type: 'draftSave', draftId, content }),
    deleteDraft: (draftId) => queue.enqueue({ type: 'draftDelete', draftId }),
  };
}
