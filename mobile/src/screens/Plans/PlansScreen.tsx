import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { joinLabels } from '@/components/joinLabels';
import { useQuota } from '@/components/plan/useQuota';
import { Screen } from '@/components/Screen';

import { PlanList } from './PlanList';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation(['plans', 'plan']);
  const navigation = useNavigation();
  const quota = useQuota();
  const newPlanLabel = t('plan:quota.newPlan');
  return (
    <Screen
      isScrollable={false}
      title={t('title')}
      subtitle={quota.isExhausted ? undefined : t('remaining', { quota: quota.text })}
      right={
        <Button
          isCompact
          icon="plus"
          label={newPlanLabel}
          aria-label={joinLabels(newPlanLabel, quota.text)}
          disabled={quota.isExhausted}
          onPress={() => navigation.navigate('Assessment')}
        />
      }
    >
      <PlanList />
    </Screen>
  );
}
