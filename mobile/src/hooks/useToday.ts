import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/domain/calendarDate';

function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

function subscribeToDateChange(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleMidnightTimer(): void {
    clearTimeout(timer);
    const midnight = parseCalendarDate(addCalendarDays(getToday(), 1));
    timer = setTimeout(handleChange, midnight.getTime() - Date.now());
  }

  function handleChange(): void {
    notify();
    scheduleMidnightTimer();
  }

  scheduleMidnightTimer();
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the phone's date, and re-renders when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
