import type { LatLon } from '@domain/geo';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ChartLine } from '@/shared/chart';
import { useTripStore } from '@/store/useTripStore';

import { trips } from '../service';

/** The line of the trip under way. Each new fix reads only what the line lacks. */
export function useOwnTrack(watching: boolean): ChartLine[] {
  const id = useTripStore(({ trip }) => trip?.id ?? '');
  const recorded = useTripStore(({ trip }) => trip?.lastFix?.seq ?? 0);
  const { data: points, refetch } = useQuery({
    queryKey: ['own-track', id],
    enabled: false,
    structuralSharing: false,
    async queryFn({ client, queryKey }) {
      const known = client.getQueryData<LatLon[]>(queryKey) ?? [];
      return known.concat(await trips.track(id, known.length));
    },
  });
  useEffect(() => {
    if (watching && recorded > 0) void refetch();
  }, [watching, recorded, refetch]);
  return points && points.length > 1 ? [{ id, kind: 'track', points }] : [];
}
