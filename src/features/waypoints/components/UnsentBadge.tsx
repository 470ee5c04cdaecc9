import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';

import type { KeptWaypoint } from '../service/waypoint-book';

export function UnsentBadge({ unsent }: Pick<KeptWaypoint, 'unsent'>): ReactElement | null {
  const { t } = useTranslation();
  if (!unsent) return null;
  return unsent.refusal ? (
    <Badge solid tone="warning" icon={TriangleAlert} label={t('waypoints.refused')} />
  ) : (
    <Badge tone="warning" icon={CloudOff} label={t('waypoints.waiting')} />
  );
}
