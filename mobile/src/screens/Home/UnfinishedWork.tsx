import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDrafts } from '@/api/drafts/useDrafts';
import { usePlans } from '@/api/plans/usePlans';
import { Illustration } from '@/components/illustrations/Illustration';
import { DraftCard } from '@/components/plan/DraftCard';
import { NoPlanCard } from '@/components/plan/NoPlanCard';
import { UnfinishedPlanCard } from '@/components/plan/UnfinishedPlanCard';
import { filterUnsubmittedDrafts, isUnfinished } from '@/domain/planList';

import { useStyles } from './styles';

/**
 * Shows the newest plan if it is generating or has failed, else the newest draft. With neither,
 * and when `hasNoActivePlan` is true, it offers a new assessment.
 */
export function UnfinishedWork({
  hasNoActivePlan,
}: {
  hasNoActivePlan: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const plans = usePlans().data ?? [];
  const [draft] = filterUnsubmittedDrafts(useDrafts().data ?? [], plans);
  const [newestPlan] = plans;
  const card =
    newestPlan && isUnfinished(newestPlan) ? (
      <UnfinishedPlanCard plan={newestPlan} hasHelpButton={false} />
    ) : (
      draft && <DraftCard draft={draft} isMainAction={hasNoActivePlan} />
    );
  if (!card) return hasNoActivePlan ? <NoPlanCard /> : null;
  return (
    <>
      {hasNoActivePlan && (
        <View style={styles.illustration}>
          <Illustration name="plan" />
        </View>
      )}
      {card}
    </>
  );
}
