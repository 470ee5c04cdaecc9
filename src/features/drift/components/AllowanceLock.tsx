import { PLAN_LIMITS } from '@domain/entitlement';
import type { ReactElement } from 'react';

import { Notice } from '@/shared/components/Notice';
import { UpgradePrompt } from '@/shared/components/UpgradePrompt';
import { useWording } from '@/shared/i18n/useWording';

import type { DriftAllowance } from '../hooks/useDriftAllowance';

/** Why no drift can be calculated now. */
export function AllowanceLock({ limit, renewsAt }: DriftAllowance): ReactElement {
  const { t, format } = useWording();
  if (limit === 0) return <UpgradePrompt message={t('drift.form.locked')} />;
  const most = PLAN_LIMITS.pro_plus.drifts_per_day;
  const spent = t('drift.form.spent', { limit, time: format.time(renewsAt) });
  if (limit === most) return <Notice tone="navy" message={spent} />;
  return <UpgradePrompt message={`${spent} ${t('drift.form.more', { most })}`} />;
}
