import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';

import { useHistory } from '../hooks/useHistory';
import { tripLog } from '../service';
import { EntryList } from './EntryList';
import { HistoryLimit } from './HistoryLimit';
import { TripCard } from './TripCard';

export function TripList(): ReactElement {
  const { t } = useTranslation();
  const history = useHistory('trips', tripLog.newest);
  return (
    <EntryList
      section="trips"
      {...history}
      card={(trip) => <TripCard trip={trip} />}
      empty={
        <BlankState
          icon={Sailboat}
          title={t('logbook.noTrips.title')}
          message={t('logbook.noTrips.message')}
        />
      }
      foot={<HistoryLimit section="trips" />}
    />
  );
}
