import type { Incident } from '@domain/console';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette, space } from '@/shared/theme';

import { deskActions, useDesk } from '../hooks/useDesk';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { useServerNow } from '../hooks/useQueue';
import { IncidentBadge } from './IncidentBadge';

/** An alert that took this long to arrive had been waiting on the phone. */
const LATE_MS = 60_000;

export function IncidentCard({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();
  const now = useServerNow();
  const { id, kind, state, fix, ending, acknowledgement, mariner, aboard, raised_at, received_at } = incident;
  const selected = useDesk(({ incidentId }) => incidentId === id);
  const late = Date.parse(received_at) - Date.parse(raised_at) >= LATE_MS;

  return (
    <Card
      onPress={() => deskActions.showIncident(id)}
      style={[styles.card, selected && styles.selected, selected && state === 'sent' && styles.urgent]}
    >
      <IncidentBadge incident={incident} now={now} />
      <Text variant="strong">
        {format.line(
          words.title(incident),
          kind === 'sos' && aboard !== null && t('incident.aboard', { aboard }),
        )}
      </Text>
      {kind === 'report' && mariner && (
        <Text variant="caption">
          {t('incident.reportedBy', { name: incident.vessel_name ?? mariner.name })}
        </Text>
      )}
      {ending && (
        <Text variant="caption">
          {format.line(
            t(`incident.endedAt.${ending.by}`, { time: format.when(ending.at) }),
            ending.reason && t(`handling.reasons.${ending.reason}`),
            state === 'cancelled' && !incident.dismissed_at && t('handling.safe.cue'),
          )}
        </Text>
      )}
      {!ending && kind === 'sos' && (
        <Text variant="caption">
          {format.line(
            fix ? t('incident.fix', { age: format.age(now - Date.parse(fix.at)) }) : t('common.noPosition'),
            format.battery(incident.battery_pct),
          )}
        </Text>
      )}
      {!ending && (late || kind === 'report') && (
        <Text variant="caption">
          {t('incident.raisedReceived', {
            raised: format.when(raised_at),
            received: format.when(received_at),
          })}
        </Text>
      )}
      {!ending && acknowledgement && (
        <Text variant="caption">
          {t('incident.owner', { name: words.operator(acknowledgement.operator_name) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md, padding: 14, borderWidth: 2, borderColor: palette.card },
  selected: { borderColor: palette.navy, backgroundColor: palette.white },
  urgent: { borderColor: palette.red },
});
