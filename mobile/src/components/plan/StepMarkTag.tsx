import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Step } from '@/api/generated/schema';

import { Tag } from '../Tag';

const ICONS = { safety: 'shield-outline', legal: 'gavel', deadline: 'timer-sand' } as const;

function getStepMark({ kind, isDeadline }: Step): keyof typeof ICONS | null {
  if (isDeadline) return 'deadline';
  return kind === 'routine' ? null : kind;
}

export function formatStepMark(t: TFunction<'plan'>, step: Step): string | null {
  const mark = getStepMark(step);
  return mark && t(`marks.${mark}`);
}

/** Marks a step that protects the person's safety, or that a law or an agency requires. */
export function StepMarkTag({ step }: { step: Step }): ReactElement | null {
  const { t } = useTranslation('plan');
  const mark = getStepMark(step);
  return mark && <Tag tone="warning" icon={ICONS[mark]} label={t(`marks.${mark}`)} />;
}
