import type { ReactElement } from 'react';

import { Page } from '@/shared/components/Page';
import { useWording } from '@/shared/i18n/useWording';
import { useLogbookReading } from '@/shared/logbook';
import { AbsentEntry } from '@/shared/logbook/AbsentEntry';
import type { ScreenProps } from '@/shared/navigation/routes';

import { TripFacts } from '../components/TripFacts';
import { TripTrack } from '../components/TripTrack';
import { tripLog } from '../service';

export function LoggedTripScreen({ route }: ScreenProps<'LoggedTrip'>): ReactElement {
  const { id } = route.params;
  const { t, format } = useWording();
  const { data: trip, error } = useLogbookReading('trips', id, (accountId) => tripLog.find(accountId, id));
  if (!trip) return <AbsentEntry loading={trip === undefined} error={error} />;
  return (
    <Page title={format.line(t('logbook.trip.name'), format.date(trip.started_at))}>
      <TripTrack trip={trip} />
      <TripFacts trip={trip} />
    </Page>
  );
}
