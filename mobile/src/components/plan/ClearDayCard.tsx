import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '@/domain/agenda';
import { addCalendarDays, type CalendarDate, formatShortDate } from '@/domain/calendarDate';
import { useAppTheme } from '@/theme/useAppTheme';

import { TileCard } from './TileCard';

/** Says that nothing is left for `today`, and when the next task is due. */
export function ClearDayCard({
  agenda,
  today,
}: {
  agenda: Agenda;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation('today');
  const { tones } = useAppTheme();
  const nextDate = agenda.nextItems[0]?.dueDate;
  if (!nextDate) {
    return (
      <TileCard
        icon="check-all"
        colors={tones.success}
        title={t('clear.finished')}
        description={t('nothingLeft')}
      />
    );
  }
  const hasDoneItems = agenda.doneCount > 0;
  return (
    <TileCard
      icon={hasDoneItems ? 'check-all' : 'white-balance-sunny'}
      colors={hasDoneItems ? tones.success : tones.info}
      title={t(hasDoneItems ? 'clear.done' : 'clear.free')}
      description={
        nextDate === addCalendarDays(today, 1)
          ? t('nextTomorrow')
          : t('nextDate', { date: formatShortDate(nextDate, today) })
      }
    />
  );
}
