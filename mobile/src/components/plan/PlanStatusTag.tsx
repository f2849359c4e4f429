import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/api/generated/schema';
import { useAppTheme } from '@/theme/useAppTheme';

import { Tag } from '../Tag';

const APPEARANCES = {
  active: { icon: 'star', color: 'primary' },
  ready: { icon: 'circle-half-full', color: 'onSurfaceVariant' },
  finished: { icon: 'check-bold', color: 'success' },
  archived: { icon: 'archive-outline', color: 'onSurfaceVariant' },
} as const;

export type DisplayedStatus = keyof typeof APPEARANCES;

export function getDisplayedStatus(plan: PlanListItem, isActive: boolean): DisplayedStatus {
  if (plan.status === 'archived') return 'archived';
  if (plan.stepCount > 0 && plan.openStepDueDates.length === 0) return 'finished';
  return isActive ? 'active' : 'ready';
}

export function PlanStatusTag({ status }: { status: DisplayedStatus }): ReactElement {
  const { t } = useTranslation('plan');
  const { colors } = useAppTheme();
  const { icon, color } = APPEARANCES[status];
  return (
    <Tag
      icon={icon}
      label={t(`status.${status}`)}
      colors={{ tint: colors.surface, ink: colors[color] }}
    />
  );
}
