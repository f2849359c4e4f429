import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { Plan } from '@/api/generated/schema';
import { type Agenda, buildAgenda } from '@/domain/agenda';
import type { CalendarDate } from '@/domain/calendarDate';

import { type SetDone, useSetDone } from './useSetDone';

const NO_IDS: ReadonlySet<string> = new Set();

/** Returns the day's items. A ticked one stays listed until the screen is left or the day ends. */
export function useAgenda(plan: Plan, today: CalendarDate): { agenda: Agenda; setDone: SetDone } {
  const navigation = useNavigation();
  const setPlanItemDone = useSetDone(plan);
  const [retainedIds, setRetainedIds] = useState(NO_IDS);
  const [retainedDate, setRetainedDate] = useState(today);
  if (retainedDate !== today) {
    setRetainedDate(today);
    setRetainedIds(NO_IDS);
  }
  useEffect(() => navigation.addListener('blur', () => setRetainedIds(NO_IDS)), [navigation]);

  const setDone = useCallback<SetDone>(
    (target, done) => {
      setRetainedIds((ids) => new Set(ids).add(target.taskId ?? target.stepId));
      setPlanItemDone(target, done);
    },
    [setPlanItemDone],
  );
  return { agenda: buildAgenda(plan, today, retainedIds), setDone };
}
