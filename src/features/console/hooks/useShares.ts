import type { DriftShare, Recipient, ShareForm } from '@domain/drift-share';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { POLL_MS, queryClient } from '@/shared/query';

import { fetchOffered, fetchShares, findRecipients, resendShare, sendShare } from '../service/drifts';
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

async function updateCachedShares(driftId: string, shares: DriftShare[]): Promise<void> {
  const queryKey = sharesKey(driftId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, shares);
  void queryClient.invalidateQueries({ queryKey: INCIDENTS_KEY });
}

export function useSendShare(
  driftId: string,
  onSent: () => void,
): UseMutationResult<DriftShare[], Error, ShareForm> {
  return useMutation({
    mutationFn: (form) => sendShare(driftId, form),
    async onSuccess(shares) {
      await updateCachedShares(driftId, shares);
      onSent();
    },
  });
}

export function useResendShare(share: DriftShare): UseMutationResult<DriftShare[], Error, void> {
  return useMutation({
    mutationFn: () => resendShare(share.id),
    onSuccess: (shares) => updateCachedShares(share.drift_id, shares),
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
