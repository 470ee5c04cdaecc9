import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/features/account';
import { UpgradePrompt } from '@/shared/components/UpgradePrompt';

/** Why no waypoint can be added. */
export function WaypointLimit(): ReactElement {
  const { t } = useTranslation();
  const limit = useEntitlement().limits.waypoints;
  return <UpgradePrompt message={limit ? t('waypoints.full', { limit }) : t('waypoints.locked')} />;
}
