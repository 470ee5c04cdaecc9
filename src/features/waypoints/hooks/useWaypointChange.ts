import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountId } from '@/shared/hooks/useAccountId';
import { rereadLogbook } from '@/shared/logbook';

/** A write to SQLite that has succeeded only once the screens show it. */
export function useWaypointChange<Values = void>(
  write: (accountId: string, values: Values) => Promise<unknown>,
): UseMutationResult<void, Error, Values> {
  const accountId = useAccountId();
  return useMutation({
    mutationFn: async (values) => {
      await write(accountId, values);
      await rereadLogbook('waypoints');
    },
  });
}
