import { METRES_PER_NM } from '@domain/geo';
import type { LoggedTrip } from '@domain/logbook';

import { useNow } from '@/shared/hooks/useNow';
import { useFormat } from '@/shared/i18n/useFormat';

/** How far and how long, up to now for a trip under way. */
export function useTripFigures(trip: LoggedTrip): { distance: string; duration: string } {
  const format = useFormat();
  const now = useNow(60_000);
  const end = trip.ended_at ? Date.parse(trip.ended_at) : now;
  return {
    distance: format.miles(trip.distance_m / METRES_PER_NM),
    duration: format.duration(end - Date.parse(trip.started_at)),
  };
}
