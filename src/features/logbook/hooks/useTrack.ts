import type { LatLon } from '@domain/geo';
import type { LoggedTrip } from '@domain/logbook';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccountId } from '@/shared/hooks/useAccountId';

import { tripLog } from '../service';

export function useTrack(trip: LoggedTrip): UseQueryResult<LatLon[]> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: ['logbook-track', accountId, trip.id, trip.fixes],
    queryFn: ({ signal }) => tripLog.track(accountId, trip, signal),
    placeholderData: keepPreviousData,
    // SQLite has it, and a long one is too big to hold for nothing.
    gcTime: 0,
  });
}
