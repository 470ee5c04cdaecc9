import { entitlementAt, type Plan, PLAN_LIMITS, type PlanLimits } from '@domain/entitlement';

import { useNow } from '@/shared/hooks/useNow';

import { useProfile } from './useProfile';

interface Entitlement {
  plan: Plan;
  limits: PlanLimits;
  /** False until the profile has been read, while the plan stands at Free. Show no lock until then. */
  known: boolean;
}

export function useEntitlement(): Entitlement {
  const profile = useProfile().data;
  const now = useNow(60_000);
  const plan = profile ? entitlementAt(profile, now) : 'free';
  return { plan, limits: PLAN_LIMITS[plan], known: profile !== undefined };
}
