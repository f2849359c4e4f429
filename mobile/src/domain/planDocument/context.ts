import type { TFunction } from 'i18next';

import type { Plan } from '@/api/generated/schema';

import type { CalendarDate } from '../calendarDate';

export const DOCUMENT_NAMESPACES = ['planExport', 'common', 'help'] as const;

export interface DocumentContext {
  plan: Plan;
  today: CalendarDate;
  t: TFunction<typeof DOCUMENT_NAMESPACES>;
}
