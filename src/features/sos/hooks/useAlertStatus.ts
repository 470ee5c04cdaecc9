import type { AlertStatus } from '@domain/alert-status';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { POLL_MS } from '@/shared/query';
import type { OwnAlert } from '@/store/own-alert';

import { fetchAlertStatus } from '../service/alert-status';

const WHILE_SENDING_MS = 2000;

function isSending({ contacts, own_delivery }: AlertStatus): boolean {
  return [own_delivery, ...contacts.map(({ delivery }) => delivery)]
    .flatMap((delivery) => [delivery?.push, delivery?.mail])
    .some((channel) => channel?.state === 'queued' && !channel.problem);
}

export function alertStatusQuery({ id, progress }: OwnAlert): UseQueryOptions<AlertStatus> {
  return {
    // An ending has deliveries of its own, which those of the alert must not stand in for.
    queryKey: ['alert-status', id, progress?.ending?.by],
    queryFn: ({ signal }) => fetchAlertStatus(id, signal),
    enabled: progress !== null,
    refetchInterval: ({ state }) =>
      state.data && !state.error && isSending(state.data) ? WHILE_SENDING_MS : POLL_MS,
  };
}

export function useAlertStatus(alert: OwnAlert): UseQueryResult<AlertStatus> {
  return useQuery(alertStatusQuery(alert));
}
