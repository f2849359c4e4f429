import type { Resource } from '@/api/generated/schema';

import { type CalendarDate, formatShortDate } from '../calendarDate';
import type { DocumentContext } from './context';
import { type Markup, markup } from './markup';

interface ChecklistItem {
  dueDate: CalendarDate;
  done: boolean;
  isDeadline?: boolean;
}

export function renderChecklistRow(
  title: Markup | string,
  { dueDate, done, isDeadline }: ChecklistItem,
  { t, today }: DocumentContext,
): Markup {
  const date = formatShortDate(dueDate, today);
  return markup`<div class="row">
    <span class="box">${done && '✓'}</span>
    <div class="grow">${title}</div>
    <span class="date">${isDeadline ? t('document.deadline', { date }) : date}</span>
  </div>`;
}

export function renderContact({ name, address, phone, website }: Resource): Markup {
  return markup`<b>${name}</b>
    ${address && markup`<div>${address}</div>`}
    ${phone && markup`<div class="phone">${phone}</div>`}
    ${!phone && website && markup`<div>${website}</div>`}`;
}
