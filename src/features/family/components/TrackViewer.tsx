import { isWorrying } from '@domain/watch';
import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { TrackChart } from '@/shared/chart';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import type { SavedQuery } from '@/shared/hooks/useSavedQuery';
import { useWording } from '@/shared/i18n/useWording';
import { space } from '@/shared/theme';

import { useOpenTripNotices } from '../hooks/useOpenTripNotices';
import { useSosOf } from '../hooks/useSosOf';
import type { ShownTrack } from '../hooks/useTrack';
import { LatestFix } from './LatestFix';
import { OutOfDate } from './OutOfDate';
import { StateBadges } from './StateBadges';
import { TripFacts } from './TripFacts';
import { WhomToCall } from './WhomToCall';

interface Props {
  track: ShownTrack;
  poll: SavedQuery<unknown>;
}

export function TrackViewer({ track: { mariner, trip, points, more }, poll }: Props): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const sos = useSosOf()(mariner);
  useOpenTripNotices(trip.id);
  const { fix } = trip;
  const urgent = Boolean(sos) || isWorrying(trip);
  const live = !trip.ended_at && !trip.silent && !poll.error;
  return (
    <>
      {fix && (
        <ErrorBoundary fallback={null}>
          <TrackChart
            points={points}
            end={{ kind: live ? 'vessel' : 'ended', position: fix, label: format.when(fix.at) }}
            frameKey={more ? 'part' : 'whole'}
            style={styles.chart}
          />
        </ErrorBoundary>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <OutOfDate poll={poll} />
        {more && !poll.error && <Text variant="caption">{t('family.loadingTrack')}</Text>}
        <StateBadges trip={trip} sos={Boolean(sos)} />
        {sos && (
          <Button
            variant="danger"
            icon={Siren}
            label={t('family.openSos')}
            onPress={() => navigation.navigate('IncomingAlert', { id: sos.id })}
          />
        )}
        <LatestFix trip={trip} />
        {!sos && isWorrying(trip) && (
          <Notice
            message={`${t(trip.silent ? 'family.why.silent' : 'family.why.overdue')} ${t('family.advice')}`}
          />
        )}
        {urgent && <WhomToCall urgent mariner={mariner} trip={trip} />}
        <TripFacts mariner={mariner} trip={trip} />
        {!urgent && <WhomToCall mariner={mariner} trip={trip} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: '40%' },
  content: { gap: space.md, padding: space.lg, paddingTop: space.md },
});
