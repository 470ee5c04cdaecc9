import { focusManager } from '@tanstack/react-query';

import { onForegroundChange } from '@/shared/device/app-state';
import { onReconnect } from '@/shared/device/network';
import { queryClient } from '@/shared/query';
import { useSessionStore } from '@/store/useSessionStore';

function retryFailed(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.error !== null });
}

/** Tells TanStack Query what it cannot see for itself on a phone. Returns the way to stop. */
export function keepQueriesFresh(): () => void {
  const stops = [
    onForegroundChange((inForeground) => focusManager.setFocused(inForeground)),
    onReconnect(retryFailed),
    useSessionStore.subscribe((now, before) => {
      if (before.account && now.account?.id !== before.account.id) queryClient.removeQueries();
      else if (before.status === 'lapsed') retryFailed();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
