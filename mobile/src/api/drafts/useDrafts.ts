import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/auth/SessionContext';
import { applyDraftEdits } from '@/domain/draftEdits';
import { usePendingEdits } from '@/sync/usePendingEdits';

import { getIfChanged } from '../conditionalGet';
import type { Draft } from '../generated/schema';
import { DRAFTS_QUERY_KEY } from '../queryKeys';

interface DraftsResult {
  data: Draft[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Returns the drafts that have no ready plan, with unsent changes applied. */
export function useDrafts(): DraftsResult {
  const { api } = useAccount();
  const edits = usePendingEdits((edit) => 'draftId' in edit);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: DRAFTS_QUERY_KEY,
    queryFn: (context) => getIfChanged<Draft[]>(api, context, '/drafts'),
  });
  const drafts = applyDraftEdits(data?.body ?? [], edits).filter(
    ({ status }) => status === 'draft',
  );
  // A draft that was started offline is available before the list has ever loaded.
  return { data: data || drafts.length > 0 ? drafts : undefined, error, isFetching, refetch };
}
