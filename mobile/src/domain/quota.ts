import type { Profile } from '@/api/generated/schema';

const TIME_ZONE = 'America/New_York';
// Separate formats, because the separator and order of a combined one vary between engines.
const yearFormat = new Intl.DateTimeFormat('en-US', { timeZone: TIME_ZONE, year: 'numeric' });
const monthFormat = new Intl.DateTimeFormat('en-US', { timeZone: TIME_ZONE, month: 'numeric' });

/** Returns the month of `instant` in New York as YYYY-MM, wherever the phone is. */
export function getQuotaMonth(instant: Date): string {
  return `${yearFormat.format(instant)}-${monthFormat.format(instant).padStart(2, '0')}`;
}

/** A saved `profile` from before `month` has its whole quota again. */
export function countRemainingPlans(
  profile: Pick<Profile, 'plansThisMonth' | 'monthlyPlanLimit' | 'quotaMonth'>,
  month: string,
): number {
  const usedCount = profile.quotaMonth < month ? 0 : profile.plansThisMonth;
  return Math.max(profile.monthlyPlanLimit - usedCount, 0);
}
