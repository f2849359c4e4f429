import type { Profile } from '@/api/generated/schema';

export const USER_ID = '00000000-0000-4000-8000-000000000001';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    email: 'user@example.com',
    role: 'self',
    county: 'Wake',
    isVeteran: false,
    activePlanId: null,
    createdAt: '2027-01-01T12:00:00Z',
    plansThisMonth: 0,
    monthlyPlanLimit: 5,
    quotaMonth: new Date().toISOString().slice(0, 7),
    planner: 'catalog',
    ...overrides,
  };
}
