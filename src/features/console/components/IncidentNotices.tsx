import type { Incident } from '@domain/console';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';

import { deskActions } from '../hooks/useDesk';
import { EndingNotice } from './EndingNotice';

/** What the operator must read before acting. */
export function IncidentNotices({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const { note, follows, ending, limited } = incident;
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
      <EndingNotice incident={incident} />
    </>
  );
}
