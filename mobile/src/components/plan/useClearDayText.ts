import { useTranslation } from 'react-i18next';

import type { Agenda } from '@/domain/agenda';
import { addCalendarDays, type CalendarDate, formatShortDate } from '@/domain/calendarDate';

/** Returns what to say when nothing is left for `today`. */
export function useClearDayText(
  agenda: Agenda,
  today: CalendarDate,
): { title: string; message: string } {
  const { t } = useTranslation('today');
  const nextDate = agenda.nextItems[0]?.dueDate;
  if (!nextDate) return { title: t('clear.finished'), message: t('nothingLeft') };
  const messageKey = nextDate === addCalendarDays(today, 1) ? 'nextTomorrow' : 'nextDate';
  return {
    title: t(agenda.doneCount > 0 ? 'clear.done' : 'clear.free'),
    message: t(messageKey, { date: formatShortDate(nextDate, today) }),
  };
}
