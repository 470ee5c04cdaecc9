import { isOpen } from '@domain/alert';
import { formatPhone } from '@domain/call-advice';
import type { Incident, IncidentDetail } from '@domain/console';
import { formatPosition } from '@domain/notation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { fonts, palette, space } from '@/shared/theme';

import { useIncidentWords } from '../hooks/useIncidentWords';
import { useServerNow } from '../hooks/useQueue';

interface Props {
  incident: Incident;
  detail: IncidentDetail | undefined;
}

export function IncidentFacts({ incident, detail }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();
  const now = useServerNow();
  const { kind, state, mariner, fix } = incident;
  const origin = detail?.raised_fix && formatPosition(detail.raised_fix);

  const facts = [
    [kind === 'sos' ? 'mariner' : 'reporter', mariner?.name ?? t('incident.deletedAccount')],
    [kind === 'sos' ? 'vessel' : 'reporterVessel', incident.vessel_name],
    ['phone', mariner && (mariner.phone ? formatPhone(mariner.phone) : t('incident.noPhone'))],
    ['email', detail?.mariner_email],
    ['language', detail?.mariner_language && t(`incident.languages.${detail.mariner_language}`)],
    ['raised', words.bothTimes(incident.raised_at)],
    ['received', words.bothTimes(incident.received_at)],
    ['fix', kind === 'sos' && fix && words.bothTimes(fix.at)],
    ['origin', fix && origin !== formatPosition(fix) && origin],
    ['heard', kind === 'sos' && isOpen(state) && format.age(now - Date.parse(incident.heard_at))],
  ] as const;

  return (
    <Card style={styles.card}>
      {facts.map(([name, value]) =>
        value ? (
          <View key={name} style={styles.fact}>
            <Text variant="caption" style={styles.name}>
              {t(`incident.facts.${name}`)}
            </Text>
            <Text variant="caption" color={palette.ink} selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  fact: { flexDirection: 'row', gap: space.sm },
  name: { width: 96 },
  value: { flex: 1, minWidth: 0, fontFamily: fonts.semibold },
});
