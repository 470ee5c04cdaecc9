import type { ReceivedAlert } from '@domain/inbox';
import { create } from 'zustand';

import { useSessionStore } from '@/store/useSessionStore';

/** Names one telling of an alert to this account. Its end, or its reopening, is another. */
function tellingOf({ id, told_at }: ReceivedAlert): string {
  return `${useSessionStore.getState().account?.id} ${id} ${told_at}`;
}

/** What a person has seen here, which the server may not have heard yet. */
const useSeen = create<Record<string, true>>(() => ({}));

/** False if it had been seen before. */
export function markSeen(alert: ReceivedAlert): boolean {
  if (alert.opened_at || useSeen.getState()[tellingOf(alert)]) return false;
  useSeen.setState({ [tellingOf(alert)]: true });
  return true;
}

export function useIsUnseen(): (alert: ReceivedAlert) => boolean {
  const seen = useSeen();
  return (alert) => !alert.opened_at && !seen[tellingOf(alert)];
}
