import { HOUR_MS } from '@domain/drift-course';

import { useEntitlement, useProfile } from '@/features/account';
import { useNow } from '@/shared/hooks/useNow';

import { useDriftList } from './useDriftList';

export interface DriftAllowance {
  limit: number;
  left: number;
  renewsAt: number;
}

/** The server's daily limit, as far as the phone knows. Null for an operator, and until the plan is known. */
export function useDriftAllowance(): DriftAllowance | null {
  const profile = useProfile().data;
  const limit = useEntitlement().limits.drifts_per_day;
  const drifts = useDriftList().data ?? [];
  const dayStart = new Date(useNow(60_000)).setUTCHours(0, 0, 0, 0);
  if (!profile || profile.role === 'operator' || limit === null) return null;
  const used = drifts.filter(
    ({ owner_id, created_at }) => owner_id === profile.id && Date.parse(created_at) >= dayStart,
  );
  return { limit, left: Math.max(0, limit - used.length), renewsAt: dayStart + 24 * HOUR_MS };
}
