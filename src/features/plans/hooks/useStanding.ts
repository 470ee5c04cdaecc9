import { entitlementAt, paidPlanAt, trialDaysLeft } from '@domain/entitlement';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/account';
import { useNow } from '@/shared/hooks/useNow';

interface Standing {
  name: string;
  trial: { left: string; endsAt: string } | null;
}

/** The present plan in words. Undefined until the profile has been read. */
export function useStanding(): Standing | undefined {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const now = useNow(60_000);
  if (!profile) return undefined;
  const count = paidPlanAt(profile, now) ? 0 : trialDaysLeft(profile, now);
  return count > 0
    ? {
        name: t('plans.trial'),
        trial: { left: t('plans.daysLeft', { count }), endsAt: profile.trial_ends_at },
      }
    : { name: t(`plans.names.${entitlementAt(profile, now)}`), trial: null };
}
