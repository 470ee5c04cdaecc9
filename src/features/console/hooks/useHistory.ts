import type { Incident } from '@domain/console';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { POLL_MS } from '@/shared/query';

import { fetchHistory } from '../service/incidents';

export const HISTORY_KEY = ['console', 'history'];

/** Closed incidents, the latest first. */
export function useHistory(): UseInfiniteQueryResult<Incident[]> {
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam, signal }) => fetchHistory(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ incidents }) => incidents),
    refetchInterval: POLL_MS,
  });
}
