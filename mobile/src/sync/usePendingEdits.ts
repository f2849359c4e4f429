import type { QueuedEdit } from '@/domain/edits';

import { useQueueState } from './useQueueState';

/** The unacknowledged edits that match `predicate`, oldest first. */
export function usePendingEdits(predicate: (edit: QueuedEdit) => boolean): readonly QueuedEdit[] {
  return useQueueState(({ edits }) => edits.filter(predicate));
}
