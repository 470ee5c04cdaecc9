import type { TimelineEvent } from '@domain/timeline';
import type { ReactElement } from 'react';

import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { EVENT_MARKS, eventWords } from '@/shared/components/timeline-events';
import { sentences } from '@/shared/i18n/progress-words';
import { useWording } from '@/shared/i18n/useWording';
import { palette } from '@/shared/theme';

import type { AlertEntry } from '../service/alert-log';

export function AlertTimeline({ alert }: { alert: AlertEntry }): ReactElement {
  const { t, format } = useWording();
  const remarks = ({ details: { reason }, message }: TimelineEvent): string =>
    sentences(reason && t(`progress.reason.${reason}`), message && t('progress.quote', { words: message }));
  return (
    <RowGroup title={t('incidentLog.title')}>
      {alert.timeline.map((event) => (
        <Row
          key={event.id}
          title={eventWords(t, event, event.operator_name ?? t('logbook.alert.anOperator'))}
          detail={format.line(format.when(event.at), remarks(event))}
          iconColor={palette.muted}
          {...EVENT_MARKS[event.kind]}
          {...(alert.kind === 'test' && { iconColor: palette.blue })}
        />
      ))}
    </RowGroup>
  );
}
