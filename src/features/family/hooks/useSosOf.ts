import { isOpen } from '@domain/alert';
import type { ReceivedAlert } from '@domain/inbox';

import { useInbox } from '@/features/inbox';

/** Finds a mariner's open SOS, which every contact gets, with or without a trip. */
export function useSosOf(): (mariner: { id: string }) => ReceivedAlert | undefined {
  const alerts = useInbox().data?.alerts;
  return ({ id }) =>
    alerts?.find(({ kind, state, mariner }) => kind === 'sos' && isOpen(state) && mariner?.id === id);
}
