import { type Inbox, inboxSchema } from '@domain/inbox';
import { Platform } from 'react-native';

import { isInForeground } from '@/shared/device/app-state';
import { useNow } from '@/shared/hooks/useNow';
import { type SavedQuery, useSavedQuery } from '@/shared/hooks/useSavedQuery';
import { POLL_MS } from '@/shared/query';

import { fetchInbox } from '../service/inbox';

export const INBOX = 'inbox';

/** A phone in a pocket has pushes, and a battery that must last the trip. */
const POCKET_POLL_MS = 60_000;

/** What others have sent to this account. Polling finds it even if the push never comes. */
export function useInbox(): SavedQuery<Inbox> {
  return useSavedQuery({
    name: INBOX,
    schema: inboxSchema,
    ask: fetchInbox,
    staleTime: 1000,
    refetchInterval: () => (isInForeground() || Platform.OS === 'web' ? POLL_MS : POCKET_POLL_MS),
    refetchIntervalInBackground: true,
  });
}

/** The server's clock, by which received times are given. This phone's may be wrong. */
export function useServerNow(): number {
  const { data, answeredAt } = useInbox();
  return useNow() + (data && answeredAt ? Date.parse(data.server_time) - answeredAt : 0);
}
