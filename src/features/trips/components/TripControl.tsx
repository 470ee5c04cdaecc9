import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { floatingShadow } from '@/shared/theme';
import { useOutboxStore } from '@/store/useOutboxStore';
import { isConfirmed, useTripStore } from '@/store/useTripStore';

import { trips } from '../service';
import { isTripItem } from '../service/uplink';
import { TripBanner } from './TripBanner';

/** The trip's place on the Map: the way to start one, or its banner, and whatever has not reached the server. */
export function TripControl(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loaded, trip, ended } = useTripStore();
  const refusal = useOutboxStore(({ failed }) => failed.find(isTripItem));
  const retry = useMutation({ mutationFn: trips.retryRefused });
  if (!loaded) return null;
  const isEndUnsent = ended !== null && !isConfirmed(ended);
  return (
    <>
      {isEndUnsent && !refusal && (
        <Notice icon={CloudUpload} title={t('trip.ended.title')} message={t('trip.ended.unseen')} />
      )}
      {trip ? (
        <TripBanner trip={trip} />
      ) : (
        <Button
          icon={Navigation}
          label={t('trip.start')}
          onPress={() => navigation.navigate('StartTrip')}
          style={styles.start}
        />
      )}
      <Problem
        title={t(isEndUnsent ? 'trip.ended.refused' : 'trip.refused')}
        error={retry.error ?? refusal}
        onRetry={retry.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({ start: { alignSelf: 'flex-start', maxWidth: '100%', ...floatingShadow } });
