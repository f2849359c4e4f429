import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/api/generated/schema';

/** Returns "For J.D. · Wake County", or the county alone for a plan without a label. */
export function usePlanSubtitle({ subjectLabel, county }: PlanListItem): string {
  const { t } = useTranslation(['plan', 'common']);
  const countyName = t('common:county.name', { county });
  return subjectLabel ? `${t('forSubject', { label: subjectLabel })} · ${countyName}` : countyName;
}
