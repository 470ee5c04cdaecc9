import type { DriftShare, Recipient, ShareRequest } from '@domain/drift-share';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { POLL_MS, queryClient } from '@/shared/query';

import { fetchOffered, fetchShares, findRecipients, sendShare } from '../service/drifts';
import { INCIDENTS_KEY } from './useIncident';

/** A first try ends within moments, and the operator is waiting to see how. */
const FIRST_TRY_POLL_MS = 1500;

const sharesKey = (driftId: string): unknown[] => ['console', 'shares', driftId];

function onFirstTry({ delivery: { push, mail } }: DriftShare): boolean {
  return [push, mail].some((channel) => channel?.state === 'queued' && !channel.problem);
}

export function useShares(driftId: string): UseQueryResult<DriftShare[]> {
  return useQuery({
    queryKey: sharesKey(driftId),
    queryFn: ({ signal }) => fetchShares(driftId, signal),
    refetchInterval: ({ state }) => (state.data?.some(onFirstTry) ? FIRST_TRY_POLL_MS : POLL_MS),
  });
}

export function useSendShare(
  driftId: string,
  onSent?: () => void,
): UseMutationResult<DriftShare[], Error, ShareRequest> {
  const queryKey = sharesKey(driftId);
  return useMutation({
    mutationFn: sendShare,
    async onSuccess(shares) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, shares);
      void queryClient.invalidateQueries({ queryKey: INCIDENTS_KEY });
      onSent?.();
    },
  });
}

export function useOfferedRecipients(incidentId: string | null): UseQueryResult<Recipient[]> {
  return useQuery({
    queryKey: ['console', 'offered', incidentId],
    queryFn: incidentId ? ({ signal }) => fetchOffered(incidentId, signal) : skipToken,
  });
}

export function useFoundRecipients(search: string | null): UseQueryResult<Recipient[]> {
  return useQuery({
    queryKey: ['console', 'found', search],
    queryFn: search ? ({ signal }) => findRecipients(search, signal) : skipToken,
    placeholderData: search ? keepPreviousData : undefined,
  });
}
