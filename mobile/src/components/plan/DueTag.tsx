import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Tone } from '@/theme/colors';

import type { IconName } from '../Icon';
import { Tag } from '../Tag';
import { type Dated, type DueState, formatDueText, getDueState } from './dueText';

const APPEARANCES: Record<DueState, { tone: Tone; icon: IconName }> = {
  done: { tone: 'success', icon: 'check-bold' },
  overdue: { tone: 'error', icon: 'alert-circle-outline' },
  today: { tone: 'info', icon: 'clock-outline' },
  tomorrow: { tone: 'neutral', icon: 'calendar-blank-outline' },
  later: { tone: 'neutral', icon: 'calendar-blank-outline' },
};

export function DueTag({ item, today }: { item: Dated; today: CalendarDate }): ReactElement {
  const { t } = useTranslation('plan');
  return <Tag label={formatDueText(t, item, today)} {...APPEARANCES[getDueState(item, today)]} />;
}
