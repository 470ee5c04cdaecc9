import type { LatLon } from '@domain/geo';
import type { PointTable } from '@domain/sea-conditions';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useEntitlement } from '@/features/account';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { useNow } from '@/shared/hooks/useNow';

import { forecastTimes } from '../forecast-times';
import { fetchPoint, nearestSavedPoint, type SavedPoint } from '../service/points';
import { SAVED_SEA } from './useFrame';

/** The seabed changes too quickly for another point's depth to stand in from any further. */
export const SAME_POINT_NM = 0.1;
/** How long the server has to answer before a saved table shows in the meantime. */
const PATIENCE_MS = 1500;

interface PointData {
  table: PointTable | undefined;
  /** Set while `table` is one that was saved, and not the server's answer. */
  saved: SavedPoint | null;
  error: Error | null;
  retry: () => void;
}

export function usePointData(position: LatLon): PointData {
  const accountId = useAccountId();
  const { limits } = useEntitlement();
  const times = forecastTimes(limits, useNow(60_000));
  const { data: saved } = useQuery({
    queryKey: [SAVED_SEA, 'point', accountId, position],
    queryFn: () => nearestSavedPoint(accountId, position),
    gcTime: 0,
  });
  const { data, error, refetch } = useQuery({
    queryKey: ['sea-point', accountId, position, times],
    queryFn: ({ signal }) => fetchPoint(accountId, position, times, signal),
    staleTime: Infinity,
    gcTime: 0,
  });

  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const retry = (): void => void refetch();
  if (data || !saved || !(error || slow)) return { table: data, saved: null, error, retry };
  const table = {
    ...saved.table,
    depth: limits.depth && saved.milesAway < SAME_POINT_NM ? saved.table.depth : null,
    rows: saved.table.rows.filter(({ at }) => Date.parse(at) <= times[times.length - 1]),
  };
  return { table, saved, error, retry };
}
