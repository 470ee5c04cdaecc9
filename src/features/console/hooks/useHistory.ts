import type { Incident } from '@domain/console';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { POLL_MS } from '@/shared/query';

import { fetchHistory } from '../service/incidents';

export const HISTORY_KEY = ['console', 'history'];

/** Closed incidents, the latest first. */
export function useHistory(search: string): UseInfiniteQueryResult<Incident[]> {
  return useInfiniteQuery({
    queryKey: [...HISTORY_KEY, search],
    queryFn: ({ pageParam, signal }) => fetchHistory(search, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ incidents }) => incidents),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_MS,
  });
}
