import type { Incident } from '@domain/console';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionCard } from '@/shared/components/PositionCard';
import { useFormat } from '@/shared/i18n/useFormat';

import { useServerNow } from '../hooks/useQueue';

export function IncidentPosition({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const { kind, fix, aboard } = incident;
  return (
    <PositionCard
      label={t(kind === 'sos' ? 'incident.lastPosition' : 'incident.reportedPosition')}
      fix={fix && { ...fix, ageMs: now - Date.parse(fix.at), accuracyM: fix.accuracy_m }}
      footnote={format.line(
        t('incident.raisedAt', { time: format.when(incident.raised_at) }),
        kind === 'sos' && format.battery(incident.battery_pct),
        kind === 'sos' && aboard !== null && t('incident.aboard', { aboard }),
      )}
    />
  );
}
