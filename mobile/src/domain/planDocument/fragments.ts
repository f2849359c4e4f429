import type { Resource, Step } from '@/api/generated/schema';

import { type CalendarDate, formatShortDate } from '../calendarDate';
import { getLinkedResources } from '../planSections';
import type { DocumentContext } from './context';
import { type Markup, markup } from './markup';

interface ChecklistItem {
  dueDate: CalendarDate;
  done: boolean;
  isDeadline?: boolean;
}

export type Contact = Pick<Resource, 'name'> &
  Partial<Pick<Resource, 'address' | 'phone' | 'website' | 'hours'>>;

/** Returns the resources of `step`, and its fallback line if none of them has a phone. */
export function listContacts(step: Step, { plan }: DocumentContext): Contact[] {
  const resources = getLinkedResources(plan, step);
  const hasPhone = resources.some((resource) => resource.phone);
  return step.fallbackLine && !hasPhone ? [...resources, step.fallbackLine] : resources;
}

export function renderContact(contact: Contact, { t }: DocumentContext): Markup {
  const { name, address, phone, website, hours } = contact;
  const parts = [
    name,
    phone && markup`<b>${t('document.call', { phone })}</b>`,
    address,
    hours,
    !phone && website,
  ];
  return markup`<p class="contact">${parts.map((part) => part && markup`<span>${part}</span> `)}</p>`;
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

export function renderParagraphs(text: string): Markup[] {
  return text
    .split('\n')
    .filter((paragraph) => paragraph.trim())
    .map((paragraph) => markup`<p>${paragraph}</p>`);
}
