import type { DriftRun } from '@domain/drift';
import type { DriftSummary } from '@domain/drift-share';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchDrift } from '@/features/drift';
import { POLL_MS, queryClient } from '@/shared/query';

import { fetchRescueDrifts } from '../service/drifts';

const listKey = (incidentId: string | null): unknown[] => ['console', 'drifts', incidentId];
const driftKey = (id: string | null): unknown[] => ['console', 'drift', id];

/** An incident's drifts, or with null those run for none. The latest comes first. */
export function useRescueDrifts(incidentId: string | null, enabled = true): UseQueryResult<DriftSummary[]> {
  return useQuery({
    queryKey: listKey(incidentId),
    queryFn: ({ signal }) => fetchRescueDrifts(incidentId, signal),
    refetchInterval: POLL_MS,
    enabled,
  });
}

export function useRescueDrift(id: string | null): UseQueryResult<DriftRun> {
  return useQuery({
    queryKey: driftKey(id),
    queryFn: id ? ({ signal }) => fetchDrift(id, { signal }) : skipToken,
    staleTime: Infinity,
  });
}

export function rememberDrift(drift: DriftRun): void {
  queryClient.setQueryData(driftKey(drift.id), drift);
  void queryClient.invalidateQueries({ queryKey: listKey(drift.alert_id) });
}
