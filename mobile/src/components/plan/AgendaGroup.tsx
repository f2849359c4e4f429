import type { ReactElement } from 'react';

import type { AgendaItem } from '@/domain/agenda';
import type { CalendarDate } from '@/domain/calendarDate';

import { RowGroup } from '../RowGroup';
import { AgendaRow } from './AgendaRow';
import type { SetDone } from './useSetDone';

interface AgendaGroupProps {
  items: readonly AgendaItem[];
  today: CalendarDate;
  onSetDone: SetDone;
}

export function AgendaGroup({ items, today, onSetDone }: AgendaGroupProps): ReactElement {
  return (
    <RowGroup>
      {items.map(({ id, step, task }) => (
        <AgendaRow key={id} step={step} task={task} today={today} onSetDone={onSetDone} />
      ))}
    </RowGroup>
  );
}
