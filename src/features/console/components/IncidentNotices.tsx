import type { Incident } from '@domain/console';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';

import { deskActions } from '../hooks/useDesk';
import { useIncidentWords } from '../hooks/useIncidentWords';

/** What the operator must read before acting. */
export function IncidentNotices({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();
  const { note, follows, ending, limited, dismissed_at } = incident;
  return (
    <>
      {note ? (
        <Card>
          <Text variant="caption">{t('incident.reporterNote')}</Text>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
      {follows !== null && !ending && (
        <Notice
          tone="danger"
          title={t('incident.follows.title')}
          message={t('incident.follows.message')}
          action={{ label: t('incident.follows.open'), onPress: () => deskActions.showIncident(follows) }}
        />
      )}
      {limited && <Notice message={t('incident.limited')} />}
      {ending?.by === 'mariner' && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('handling.safe.title')}
          message={`${words.bothTimes(ending.at)}\n${t(dismissed_at ? 'handling.safe.dismissed' : 'handling.safe.message')}`}
        />
      )}
      {ending?.reason && (
        <Notice
          tone="navy"
          icon={Archive}
          title={format.line(
            t('incidentLog.closed', { name: words.operator(ending.operator_name) }),
            t(`handling.reasons.${ending.reason}`),
          )}
          message={words.withQuote(words.bothTimes(ending.at), ending.note)}
        />
      )}
    </>
  );
}
