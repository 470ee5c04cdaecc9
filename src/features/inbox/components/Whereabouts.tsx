import { isOpen } from '@domain/alert';
import { distanceNm, trueBearing } from '@domain/geo';
import type { ReceivedAlert } from '@domain/inbox';
import { NEARBY_RANGE_NM } from '@domain/limits';
import { formatBearing } from '@domain/notation';
import Compass from 'lucide-react-native/icons/compass';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Chart, getSurroundings } from '@/shared/chart';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import type { DeviceFix } from '@/shared/device/fix';
import { useNow } from '@/shared/hooks/useNow';
import { useWording } from '@/shared/i18n/useWording';
import { radius } from '@/shared/theme';

import { LastPosition } from './LastPosition';

const MARKERS = { sos: 'incident', test: 'test', report: 'report' } as const;

interface Props {
  alert: ReceivedAlert;
  own: DeviceFix | null;
}

export function Whereabouts({ alert, own }: Props): ReactElement {
  const { t, format } = useWording();
  const now = useNow();
  const { id, kind, fix, vessel_name: vessel, aboard, note } = alert;
  const label = kind === 'report' ? undefined : (vessel ?? alert.mariner?.name);
  // Family far inland would shrink the coast to a dot.
  const near = own && fix && distanceNm(own, fix) <= 2 * NEARBY_RANGE_NM;

  return (
    <>
      {fix && (
        <ErrorBoundary fallback={null}>
          <View style={styles.chart}>
            <Chart
              interactive={false}
              accessibilityLabel={t('inbox.chart')}
              own={own}
              markers={[{ id, kind: isOpen(alert.state) ? MARKERS[kind] : 'ended', position: fix, label }]}
              lines={near ? [{ id: 'bearing', kind: 'bearing', points: [own, fix] }] : []}
              fit={{ key: `${fix.at} ${near}`, points: near ? [own, fix] : getSurroundings(fix) }}
            />
          </View>
        </ErrorBoundary>
      )}
      <LastPosition alert={alert} />
      <RowGroup>
        {fix && own && (
          <Row
            icon={Compass}
            title={t('inbox.range', {
              distance: format.miles(distanceNm(own, fix)),
              bearing: formatBearing(trueBearing(own, fix)),
            })}
            detail={t('inbox.rangeFrom', { age: format.age(now - own.at) })}
          />
        )}
        {fix && !own && <Row icon={Compass} title={t('inbox.noRange')} />}
        {(vessel !== null || aboard !== null) && (
          <Row
            icon={Ship}
            title={vessel ?? t('inbox.unnamedVessel')}
            detail={aboard === null ? undefined : t('inbox.aboard', { number: aboard })}
          />
        )}
        {note ? <Row icon={MessageSquare} title={note} detail={t('inbox.note')} /> : null}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: 180, overflow: 'hidden', borderRadius: radius.card },
});
