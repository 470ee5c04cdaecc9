import type { Inbox } from '@domain/inbox';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useNow } from '@/shared/hooks/useNow';
import { POLL_MS } from '@/shared/query';

import { fetchInbox } from '../service/inbox';

export const INBOX = 'inbox';

/** What others have sent to this account. Polling finds it even if the push never comes. */
export function useInbox(): UseQueryResult<Inbox> {
  return useQuery({
    queryKey: [INBOX],
    queryFn: ({ signal }) => fetchInbox(signal),
    refetchInterval: POLL_MS,
    refetchIntervalInBackground: true,
  });
}

/** The server's clock, by which received times are given. This phone's may be wrong. */
export function useServerNow(): number {
  const { data, dataUpdatedAt } = useInbox();
  return useNow() + (data ? Date.parse(data.server_time) - dataUpdatedAt : 0);
}
