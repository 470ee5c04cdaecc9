import { formatPosition } from '@domain/notation';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriftBadges, DriftDays, DriftFacts, ShareBar, useDriftTitle } from '@/features/drift';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette, space } from '@/shared/theme';

import { deskActions } from '../hooks/useDesk';
import { useIncident } from '../hooks/useIncident';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { useRescueDrift } from '../hooks/useRescueDrifts';
import { EndingNotice } from './EndingNotice';
import { Panel } from './Panel';
import { ShareStates } from './ShareStates';

interface Props {
  id: string;
  incidentId: string | null;
}

export function DriftPanel({ id, incidentId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();
  const titleOf = useDriftTitle();
  const { incident } = useIncident(incidentId);
  const { data: drift, error, refetch } = useRescueDrift(id);

  return (
    <Panel
      title={drift ? titleOf(drift) : t('common.tabs.drift')}
      subtitle={incident ? words.title(incident) : t('rescueDrift.noIncident')}
      onBack={deskActions.leaveDrift}
      footer={
        drift && (
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon={Pencil}
              label={t('rescueDrift.revise')}
              onPress={deskActions.reviseDrift}
            />
            <Button
              icon={Mail}
              label={t('rescueDrift.share')}
              style={styles.grow}
              onPress={() => deskActions.shareDrift(id)}
            />
          </View>
        )
      }
    >
      {incident && <EndingNotice incident={incident} />}
      {error ? <Problem error={error} onRetry={() => void refetch()} /> : !drift && <LoadingCards />}
      {drift && (
        <>
          <DriftBadges drift={drift} />
          <ShareStates driftId={id} />
          <Card>
            <Text variant="caption">{format.line(t('drift.start'), words.bothTimes(drift.start_at))}</Text>
            <Text variant="heading" selectable>
              {formatPosition(drift.path[0])}
            </Text>
          </Card>
          <DriftFacts drift={drift} utc />
          <DriftDays drift={drift} utc />
          <Text variant="label" role="heading" color={palette.muted}>
            {t('rescueDrift.asFile')}
          </Text>
          <ShareBar drift={{ ...drift, notes: [] }} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
});
