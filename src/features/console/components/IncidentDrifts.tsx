import Mail from 'lucide-react-native/icons/mail';
import Route from 'lucide-react-native/icons/route';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriftCard } from '@/features/drift';
import { Button } from '@/shared/components/Button';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { palette, space } from '@/shared/theme';

import { deskActions } from '../hooks/useDesk';
import { useRescueDrifts } from '../hooks/useRescueDrifts';
import { ShareStates } from './ShareStates';

export function DriftButtons({ incidentId }: { incidentId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, isPending } = useRescueDrifts(incidentId);
  const latest = data?.[0];
  const run = (): void => deskActions.startDrift(incidentId);
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon={Route}
        label={t('rescueDrift.run')}
        style={styles.grow}
        onPress={run}
      />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('rescueDrift.share')}
        style={styles.grow}
        disabled={isPending}
        onPress={latest ? () => deskActions.shareDrift(latest.id) : run}
      />
    </View>
  );
}

/** An incident's drifts, each with whom it reached. With null, those that belong to no incident. */
export function EarlierDrifts({ incidentId }: { incidentId: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const { data = [], error, refetch } = useRescueDrifts(incidentId);
  if (data.length === 0 && !error) return null;
  return (
    <View style={styles.list}>
      <Text variant="label" role="heading" color={palette.muted}>
        {t('rescueDrift.earlier')}
      </Text>
      <Problem error={error} onRetry={() => void refetch()} />
      {data.map((drift) => (
        <Fragment key={drift.id}>
          <DriftCard drift={drift} onPress={() => deskActions.showDrift(drift.id)} />
          {incidentId !== null && <ShareStates driftId={drift.id} />}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  list: { gap: space.sm },
});
