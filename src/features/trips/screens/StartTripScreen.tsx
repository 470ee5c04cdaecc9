import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/account';
import { useContacts } from '@/features/contacts';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useTripStore } from '@/store/useTripStore';

import { TripForm } from '../components/TripForm';

export function StartTripScreen({ navigation }: ScreenProps<'StartTrip'>): ReactElement {
  const { t } = useTranslation();
  const links = useContacts();
  const profile = useProfile();

  // An SOS or an incoming alert may have come up meanwhile, and must stay in front.
  const focused = useIsFocused();
  const underWay = useTripStore(({ trip }) => trip !== null);
  useEffect(() => {
    if (focused && underWay) navigation.goBack();
  }, [focused, underWay, navigation]);

  if (links.data && profile.data) {
    return <TripForm contacts={links.data.contacts} intervalS={profile.data.default_interval_s} />;
  }
  const { error, refetch } = links.data ? profile : links;
  return (
    <Page title={t('trip.start')}>
      {error ? <Problem error={error} onRetry={refetch} /> : <LoadingCards count={3} />}
    </Page>
  );
}
