import type { ReceivedAlert } from '@domain/inbox';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useProfile } from '@/features/account';
import type { SavedQuery } from '@/shared/hooks/useSavedQuery';
import { POLL_MS } from '@/shared/query';
import { ServerError } from '@/shared/supabase/server-error';

import { fetchAlert } from '../service/inbox';
import { markSeen } from '../tellings';
import { INBOX, useInbox } from './useInbox';

/** From the inbox, which shows with no signal. One that it does not hold, as from an old email, is asked for. */
export function useReceivedAlert(id: string): SavedQuery<ReceivedAlert> {
  const inbox = useInbox();
  const held = inbox.data?.alerts.find((alert) => alert.id === id);
  // Loading the profile is what makes a contact of someone who has just signed up from an SOS mail.
  const profile = useProfile();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: [INBOX, 'alert', id],
    queryFn: ({ signal }) => fetchAlert(id, false, signal),
    enabled: !held && (profile.data !== undefined || profile.error !== null),
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
  if (held) return { ...inbox, data: held };
  return { ...inbox, data, error, answeredAt: dataUpdatedAt, refetch: () => void refetch() };
}

/** Records that a person has seen an alert: here at once, and on the server as soon as it answers. */
export function useOpenAlert(): (alert: ReceivedAlert) => void {
  const { refetch } = useInbox();
  const { mutate } = useMutation({
    mutationFn: (id: string) => fetchAlert(id, true),
    retry: (_tries, error) => error instanceof ServerError && error.kind === 'unreachable',
    onSuccess: () => refetch(),
  });
  return (alert) => {
    if (markSeen(alert)) mutate(alert.id);
  };
}
