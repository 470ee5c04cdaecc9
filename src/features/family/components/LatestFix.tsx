import type { WatchedTrip } from '@domain/watch';
import type { ReactElement } from 'react';

import { useServerNow } from '@/features/inbox';
import { PositionCard } from '@/shared/components/PositionCard';
import { useWording } from '@/shared/i18n/useWording';

export function LatestFix({
  trip: { fix, battery_pct, interval_s, ended_at },
}: {
  trip: WatchedTrip;
}): ReactElement {
  const { t, format } = useWording();
  const now = useServerNow();
  return (
    <PositionCard
      label={t('inbox.position')}
      fix={fix && { ...fix, accuracyM: fix.accuracy_m, ageMs: now - Date.parse(fix.at) }}
      footnote={format.line(
        fix && format.battery(battery_pct),
        !ended_at && t('family.interval', { duration: format.duration(interval_s * 1000) }),
      )}
    />
  );
}
