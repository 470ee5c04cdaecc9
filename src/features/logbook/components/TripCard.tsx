import type { LoggedTrip } from '@domain/logbook';
import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useWording } from '@/shared/i18n/useWording';

import { useTripFigures } from '../hooks/useTripFigures';

export function TripCard({ trip }: { trip: LoggedTrip }): ReactElement {
  const { id, started_at: start, ended_at: end } = trip;
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { distance, duration } = useTripFigures(trip);
  const until = end && (isSameDay(start, end) ? format.time(end) : `${format.day(end)} ${format.time(end)}`);
  return (
    <Card onPress={() => navigation.navigate('LoggedTrip', { id })}>
      {!end && <Badge solid tone="navy" icon={Navigation} label={t('logbook.trip.underWay')} />}
      <Text variant="heading">{format.date(start)}</Text>
      <Text>{format.line(distance, duration)}</Text>
      <Text variant="caption">
        {until ? `${format.time(start)} – ${until}` : t('logbook.trip.since', { time: format.time(start) })}
      </Text>
    </Card>
  );
}
