import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AgendaItem } from '@/domain/agenda';
import type { CalendarDate } from '@/domain/calendarDate';

import { RowGroup } from '../RowGroup';
import { AgendaRow } from './AgendaRow';
import { StepCaption } from './StepCaption';
import type { SetDone } from './useSetDone';

interface AgendaGroupProps {
  items: readonly AgendaItem[];
  today: CalendarDate;
  onSetDone: SetDone;
}

/** Lists `items` by step. Steps are in the order of their first item. */
export function AgendaGroup({ items, today, onSetDone }: AgendaGroupProps): ReactElement {
  const steps = [...new Set(items.map(({ step }) => step))];
  return (
    <RowGroup>
      {steps.map((step) => {
        const stepItems = items.filter((item) => item.step === step);
        return (
          <View key={step.id}>
            <StepCaption step={step} hasTitle={stepItems.some(({ task }) => task)} />
            {stepItems.map(({ id, task }) => (
              <AgendaRow key={id} step={step} task={task} today={today} onSetDone={onSetDone} />
            ))}
          </View>
        );
      })}
    </RowGroup>
  );
}
