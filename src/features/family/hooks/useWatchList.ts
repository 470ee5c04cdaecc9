import { type WatchList, watchListSchema } from '@domain/watch';

import { useAccountId } from '@/shared/hooks/useAccountId';
import { type SavedQuery, useSavedQuery } from '@/shared/hooks/useSavedQuery';
import { POLL_MS, queryClient } from '@/shared/query';

import { fetchWatchList } from '../service/watch';

const NAME = 'watch-list';

/** Most mariners watch nobody, and have little signal to spare. */
const IDLE_POLL_MS = 60_000;

export function useWatchList({ inSight = false } = {}): SavedQuery<WatchList> {
  const accountId = useAccountId();
  const isEmpty = (): boolean =>
    queryClient.getQueryData<WatchList>([NAME, accountId])?.mariners.length === 0;
  return useSavedQuery({
    name: NAME,
    schema: watchListSchema,
    ask: fetchWatchList,
    refetchInterval: () => (!inSight && isEmpty() ? IDLE_POLL_MS : POLL_MS),
  });
}
