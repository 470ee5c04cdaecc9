import type { TimelineEvent } from '@domain/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { EVENT_MARKS, eventWords } from '@/shared/components/timeline-events';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette } from '@/shared/theme';

import { deskActions } from '../hooks/useDesk';
import { useIncidentWords } from '../hooks/useIncidentWords';

function linkOf({ details: { alert_id, drift_id } }: TimelineEvent): (() => void) | undefined {
  if (alert_id) return () => deskActions.showIncident(alert_id);
  if (drift_id) return () => deskActions.showDrift(drift_id);
  return undefined;
}

export function Timeline({ events }: { events: TimelineEvent[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();

  function describe(event: TimelineEvent): string {
    const { reason } = event.details;
    return format.line(
      eventWords(t, event, words.operator(event.operator_name)),
      reason && t(`handling.reasons.${reason}`),
    );
  }

  return (
    <RowGroup title={t('incidentLog.title')}>
      {events.map((event) => (
        <Row
          key={event.id}
          title={words.bothTimes(event.at)}
          detail={words.withQuote(describe(event), event.message)}
          iconColor={palette.muted}
          onPress={linkOf(event)}
          {...EVENT_MARKS[event.kind]}
        />
      ))}
    </RowGroup>
  );
}
