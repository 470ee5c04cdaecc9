import type { Incident } from '@domain/console';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';
import { useFormat } from '@/shared/i18n/useFormat';

interface Props {
  incident: Incident;
  now: number;
}

export function IncidentBadge({ incident: { kind, state, waiting_since }, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(kind === 'report' ? 'incident.kind.report' : 'incident.kind.sos');
  const tone = kind === 'report' ? 'warning' : 'danger';

  if (state === 'cancelled') return <Badge tone="success" label={t('handling.safe.title')} />;
  if (state !== 'sent') {
    return (
      <Badge
        tone={state === 'closed' ? 'neutral' : tone}
        label={format.line(name, t(`incident.state.${state}`))}
      />
    );
  }

  const seconds = Math.max(0, Math.floor((now - Date.parse(waiting_since)) / 1000));
  const time =
    seconds < 3600
      ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
      : format.duration(seconds * 1000);
  return <Badge solid tone={tone} label={format.line(name, t('incident.state.sent', { time }))} />;
}
