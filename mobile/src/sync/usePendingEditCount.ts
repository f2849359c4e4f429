import { useQueueState } from './useQueueState';

export function usePendingEditCount(): number {
  return useQueueState(({ edits }) => edits.length);
}
