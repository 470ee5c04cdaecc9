import type { LoggedTrip } from '@domain/logbook';
import Anchor from 'lucide-react-native/icons/anchor';
import Navigation from 'lucide-react-native/icons/navigation';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Card } from '@/shared/components/Card';
import { Figures } from '@/shared/components/Figures';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useWording } from '@/shared/i18n/useWording';

import { useTripFigures } from '../hooks/useTripFigures';

export function TripFacts({ trip }: { trip: LoggedTrip }): ReactElement {
  const { t, format } = useWording();
  const { distance, duration } = useTripFigures(trip);
  return (
    <>
      <Card>
        <Figures
          figures={[
            { label: t('logbook.distance'), value: distance },
            { label: t('logbook.trip.duration'), value: duration },
          ]}
        />
      </Card>
      <RowGroup>
        <Row icon={Sailboat} title={format.when(trip.started_at)} detail={t('logbook.trip.started')} />
        {trip.ended_at ? (
          <Row icon={Anchor} title={format.when(trip.ended_at)} detail={t('logbook.trip.ended')} />
        ) : (
          <Row icon={Navigation} title={t('logbook.trip.underWay')} />
        )}
        {trip.aboard !== null && (
          <Row icon={Users} title={t('logbook.trip.aboard', { number: trip.aboard })} />
        )}
      </RowGroup>
    </>
  );
}
