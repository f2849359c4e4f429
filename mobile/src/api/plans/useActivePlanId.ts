import { findActivePlanId } from '@/domain/activePlan';

import { useProfile } from '../profile/useProfile';
import { usePlans } from './usePlans';

/** Null if the user has no ready plan, and undefined until the list has loaded. */
export function useActivePlanId(): string | null | undefined {
  const { data: plans } = usePlans();
  const { data: profile } = useProfile();
  return plans && findActivePlanId(plans, profile?.activePlanId);
}
