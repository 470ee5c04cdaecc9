import type { Inbox, ReceivedAlert } from '@domain/inbox';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { POLL_MS } from '@/shared/query';
import { ServerError } from '@/shared/supabase/server-error';

import { fetchAlert } from '../service/inbox';
import { markSeen } from '../tellings';
import { INBOX } from './useInbox';

export function useReceivedAlert(id: string): UseQueryResult<ReceivedAlert> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [INBOX, id],
    queryFn: ({ signal }) => fetchAlert(id, false, signal),
    refetchInterval: POLL_MS,
    // What the inbox holds shows at once, also with no signal, and is newer than what an earlier visit left.
    gcTime: 0,
    initialData: () => queryClient.getQueryData<Inbox>([INBOX])?.alerts.find((alert) => alert.id === id),
    initialDataUpdatedAt: () => queryClient.getQueryState([INBOX])?.dataUpdatedAt,
  });
}

/** Records that a person has seen an alert: here at once, and on the server as soon as it answers. */
export function useOpenAlert(): (alert: ReceivedAlert) => void {
  const { mutate } = useMutation({
    mutationFn: (id: string) => fetchAlert(id, true),
    retry: (_tries, error) => error instanceof ServerError && error.kind === 'unreachable',
  });
  return (alert) => {
    if (markSeen(alert)) mutate(alert.id);
  };
}
