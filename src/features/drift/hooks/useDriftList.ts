import { DRIFT_PAGE, driftSummariesSchema, type DriftSummary } from '@domain/drift-share';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccountId } from '@/shared/hooks/useAccountId';
import { type SavedQuery, useSavedQuery } from '@/shared/hooks/useSavedQuery';

import { fetchDriftPage } from '../service/drift-list';

export const DRIFTS_QUERY = 'drifts';

/** The latest page of drifts, which opens offline. */
export function useDriftList(): SavedQuery<DriftSummary[]> {
  return useSavedQuery({ name: DRIFTS_QUERY, schema: driftSummariesSchema, ask: fetchDriftPage });
}

function endOf(page: DriftSummary[]): string | undefined {
  return page[DRIFT_PAGE - 1]?.listed_at;
}

interface OlderDrifts {
  drifts: DriftSummary[];
  loading: boolean;
  error: Error | null;
  loadMore: () => void;
}

/** The pages after `latest`, each read when it is asked for. */
export function useOlderDrifts(latest: DriftSummary[]): OlderDrifts {
  const accountId = useAccountId();
  const before = endOf(latest);
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['older-drifts', accountId, before],
    queryFn: ({ pageParam, signal }) => fetchDriftPage({ accountId, signal }, pageParam),
    initialPageParam: before,
    getNextPageParam: endOf,
    enabled: false,
  });
  const hasMore = data ? hasNextPage : before !== undefined;
  return {
    drifts: data?.pages.flat() ?? [],
    loading: isFetching,
    error,
    loadMore() {
      if (hasMore && !isFetching) void fetchNextPage();
    },
  };
}
