import { formatPosition } from '@domain/notation';
import { useIsFocused } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '@/shared/chart';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Dialog } from '@/shared/components/Dialog';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { useWording } from '@/shared/i18n/useWording';
import { AbsentEntry } from '@/shared/logbook/AbsentEntry';
import type { ScreenProps } from '@/shared/navigation/routes';
import { radius } from '@/shared/theme';
import { useOwnFix } from '@/store/usePositionStore';

import { PassageFacts } from '../components/PassageFacts';
import { UnsentBadge } from '../components/UnsentBadge';
import { useDestinationChange } from '../hooks/useDestination';
import { useWaypointChange } from '../hooks/useWaypointChange';
import { useWaypoints } from '../hooks/useWaypoints';
import { waypointBook } from '../service';

export function WaypointScreen({ navigation, route }: ScreenProps<'Waypoint'>): ReactElement {
  const { id } = route.params;
  const { t, format } = useWording();
  const focused = useIsFocused();
  const own = useOwnFix(focused);
  const { waypoints, error } = useWaypoints();
  const [asking, setAsking] = useState(false);
  const setOut = useDestinationChange();
  const retry = useWaypointChange(waypointBook.retryRefused);
  const remove = useWaypointChange((accountId) => waypointBook.remove(accountId, id));

  // An SOS or an incoming alert may have come up meanwhile, and must stay in front.
  useEffect(() => {
    if (focused && remove.isSuccess) navigation.goBack();
    if (focused && setOut.isSuccess) navigation.popTo('Tabs', { screen: 'Map' });
  }, [navigation, focused, remove.isSuccess, setOut.isSuccess]);

  const waypoint = waypoints?.find((one) => one.id === id);
  if (!waypoint) return <AbsentEntry loading={!waypoints || !remove.isIdle} error={error} />;
  return (
    <Page
      title={waypoint.name}
      footer={
        <>
          <Problem error={setOut.error ?? retry.error} />
          <Button icon={Navigation} label={t('waypoints.navigate')} onPress={() => setOut.mutate(id)} />
        </>
      }
    >
      {waypoint.unsent?.refusal ? (
        <Problem error={waypoint.unsent.refusal} title={t('waypoints.refused')} onRetry={retry.mutate} />
      ) : (
        <UnsentBadge unsent={waypoint.unsent} />
      )}
      <View style={styles.chart}>
        <Chart
          interactive={false}
          own={own}
          markers={[{ id, kind: 'waypoint', position: waypoint, selected: true }]}
          fit={{ key: formatPosition(waypoint), points: [waypoint] }}
        />
      </View>
      <Card>
        <Text variant="caption">{t('waypoints.marked', { date: format.date(waypoint.created_at) })}</Text>
        <Text variant="heading" selectable>
          {formatPosition(waypoint)}
        </Text>
      </Card>
      <Card>
        <PassageFacts place={waypoint} own={own} />
      </Card>
      <Text variant="caption">{t('waypoints.passage.caution')}</Text>
      <RowGroup>
        <Row
          icon={Pencil}
          title={t('waypoints.edit')}
          onPress={() => navigation.navigate('EditWaypoint', { id })}
        />
        <Row icon={Trash} title={t('waypoints.remove.action')} onPress={() => setAsking(true)} />
      </RowGroup>
      {asking && focused && (
        <Dialog
          title={t('waypoints.remove.title', { name: waypoint.name })}
          message={t('waypoints.remove.message')}
          onCancel={() => setAsking(false)}
        >
          <Problem error={remove.error} />
          <Button label={t('common.delete')} busy={remove.isPending} onPress={remove.mutate} />
        </Dialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 160, overflow: 'hidden', borderRadius: radius.card },
});
