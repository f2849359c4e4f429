import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Tagged } from '../conditionalGet';
import type { Draft } from '../generated/schema';
import { usePlans } from '../plans/usePlans';
import { DRAFTS_QUERY_KEY } from '../queryKeys';
import { useDrafts } from './useDrafts';
import { isUnfinished } from '@/domain/planList';

function markSubmitted(draft: Draft): Draft {
  const { convictionType: _erased, ...answers } = draft.answers;
  return { ...draft, status: 'submitted', answers };
}

/** Erases the phone's copy of the text once the plan is ready, without waiting for GET /drafts. */
export function useConvictionTextErasure(): void {
  const queryClient = useQueryClient();
  const plans = usePlans().data;
  const openDrafts = useDrafts().data;

  useEffect(() => {
    const cachedDrafts = queryClient.getQueryData<Tagged<Draft[]>>(DRAFTS_QUERY_KEY)?.body;
    const needsErasure = (draft: Draft): boolean | undefined =>
      draft.status === 'draft' &&
      plans?.some((plan) => plan.assessmentId === draft.id && !isUnfinished(plan));
    if (!cachedDrafts?.some(needsErasure)) return;
    queryClient.setQueryData<Tagged<Draft[]>>(DRAFTS_QUERY_KEY, {
      etag: null,
      body: cachedDrafts.map((draft) => (needsErasure(draft) ? markSubmitted(draft) : draft)),
    });
  }, [openDrafts, plans, queryClient]);
}
