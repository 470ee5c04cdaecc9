import type { ConsoleQueue, Incident } from '@domain/console';
import { type DefinedUseQueryResult, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { clock } from '@/shared/device/clock';
import { useNow } from '@/shared/hooks/useNow';
import { POLL_MS } from '@/shared/query';

import { fetchQueue } from '../service/incidents';

type QueueResult = DefinedUseQueryResult<ConsoleQueue | null>;

export const queueQuery = queryOptions({
  queryKey: ['console', 'queue'],
  queryFn: ({ signal }): Promise<ConsoleQueue | null> => fetchQueue(signal),
  // A query with no data at all forgets its error at each new try, and the warning would blink.
  initialData: null,
});

/** Polls the queue. The console's screen calls this once, and its parts read with `useQueue`. */
export function usePolledQueue(): QueueResult {
  return useQuery({ ...queueQuery, refetchInterval: POLL_MS, refetchIntervalInBackground: true });
}

export function useQueue(): QueueResult {
  return useQuery({ ...queueQuery, enabled: false });
}

/** Whether the last poll failed, or three in a row never happened, as while the computer slept. */
export function useQueueStopped(): boolean {
  const { isError, dataUpdatedAt } = useQueue();
  const [outlived, setOutlived] = useState<number>();
  useEffect(() => clock.after(3 * POLL_MS, () => setOutlived(dataUpdatedAt)), [dataUpdatedAt]);
  return isError || outlived === dataUpdatedAt;
}

/** The incidents that nobody has acknowledged, the most urgent first. */
export function useWaiting(): Incident[] {
  return useQueue().data?.incidents.filter(({ state }) => state === 'sent') ?? [];
}

/** The server's time, so that ages are right on a computer whose clock is not. */
export function useServerNow(): number {
  const { data, dataUpdatedAt } = useQueue();
  const now = useNow();
  return data ? Date.parse(data.server_time) + Math.max(0, now - dataUpdatedAt) : now;
}
