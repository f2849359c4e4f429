import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Plan, Profile } from '@/api/generated/schema';
import { addCalendarDays, toCalendarDate } from '@/domain/calendarDate';

import { installPlanServer } from './fakes/planServer';
import { createFakeServices } from './fakeServices';
import { renderSignedInApp } from './renderApp';

export const getDate = (dayOffset: number) =>
  addCalendarDays(toCalendarDate(new Date()), dayOffset);

/** Opens Home. `serverPlans` is the server's mutable state. */
export async function renderHome(plans: Plan[], profile: Partial<Profile> = {}) {
  const services = createFakeServices(profile);
  const serverPlans = installPlanServer(services.server, plans).plans;
  await renderSignedInApp(services);
  return { services, serverPlans };
}

export async function reportAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const isSubscribed = (index: number) => results[index]?.value.remove.mock.calls.length === 0;
  const listeners = calls.filter(([type], index) => type === 'change' && isSubscribed(index));
  await act(() => listeners.forEach(([, listener]) => listener(state)));
}

/** Reports a move to the background and back, upon which the app refetches. */
export async function returnToForeground() {
  await reportAppState('background');
  await reportAppState('active');
}
