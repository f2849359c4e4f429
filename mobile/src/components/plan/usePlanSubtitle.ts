import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/api/generated/schema';

/** Returns "For J.D. · Wake County", without the parts that are absent or already in the title. */
export function usePlanSubtitle({ title, subjectLabel, county }: PlanListItem): string {
  const { t } = useTranslation(['plan', 'common']);
  const countyName = t('common:county.name', { county });
  const subjectText = subjectLabel && t('forSubject', { label: subjectLabel });
  return [subjectText, !title.includes(countyName) && countyName].filter(Boolean).join(' · ');
}
