import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/useProfile';
import { useRemainingPlanCount } from '@/hooks/useRemainingPlanCount';

export function useQuota(): { isExhausted: boolean; text: string } {
  const { t } = useTranslation('plan');
  const limit = useProfile().data?.monthlyPlanLimit;
  const remainingCount = useRemainingPlanCount();
  const isExhausted = remainingCount === 0;
  const text = isExhausted ? t('quota.reached') : t('quota.remaining', { remainingCount, limit });
  return { isExhausted, text };
}
