import type { ReactElement } from 'react';

import { useDrafts } from '@/api/drafts/useDrafts';
import { usePlans } from '@/api/plans/usePlans';
import { DraftCard } from '@/components/plan/DraftCard';
import { UnfinishedPlanCard } from '@/components/plan/UnfinishedPlanCard';
import { filterUnsubmittedDrafts, isUnfinished } from '@/domain/planList';

/** Shows the newest plan if it is generating or has failed, else the newest draft, if any. */
export function UnfinishedWork(): ReactElement | null {
  const plans = usePlans().data ?? [];
  const [draft] = filterUnsubmittedDrafts(useDrafts().data ?? [], plans);
  const [newestPlan] = plans;
  if (newestPlan && isUnfinished(newestPlan)) {
    return <UnfinishedPlanCard plan={newestPlan} hasHelpButton={false} />;
  }
  return draft ? <DraftCard draft={draft} /> : null;
}
