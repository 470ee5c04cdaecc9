import type { LoggedTrip } from '@domain/logbook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TrackChart } from '@/shared/chart';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { radius } from '@/shared/theme';

import { useTrack } from '../hooks/useTrack';

export function TripTrack({ trip }: { trip: LoggedTrip }): ReactElement {
  const { t } = useTranslation();
  const { data: points, error, refetch } = useTrack(trip);
  if (!points) {
    return error ? (
      <Problem error={error} title={t('logbook.trip.trackNotHere')} onRetry={refetch} />
    ) : (
      <LoadingCards />
    );
  }
  const last = points.at(-1);
  return (
    <>
      {last && (
        <TrackChart
          points={points}
          end={{ kind: trip.ended_at ? 'ended' : 'vessel', position: last }}
          style={styles.chart}
        />
      )}
      {trip.fixes === 0 && <Notice tone="neutral" message={t('logbook.trip.noTrack')} />}
      {points.length < trip.fixes && <Notice tone="neutral" message={t('logbook.trip.partTrack')} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 240, overflow: 'hidden', borderRadius: radius.card },
});
