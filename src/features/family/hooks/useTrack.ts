import type { Track, Voyage } from '@domain/watch';
import { useQuery } from '@tanstack/react-query';

import { useAccountId } from '@/shared/hooks/useAccountId';
import type { SavedQuery } from '@/shared/hooks/useSavedQuery';
import { POLL_MS } from '@/shared/query';

import { fetchTrack } from '../service/watch';
import { useWatchList } from './useWatchList';

export type ShownTrack = Voyage & Pick<Track, 'points' | 'more'>;

const NEXT_PAGE_MS = 100;

/**
 * A shared trip, or null once the server refuses it. A long track comes a page a fetch, so that a poor link loses
 * none of what has come. Until the first, the Family list's saved copy gives the last position.
 */
export function useTrack(tripId: string): SavedQuery<ShownTrack | null> {
  const accountId = useAccountId();
  const list = useWatchList();
  const { data, dataUpdatedAt, error, refetch } = useQuery<Track | null>({
    queryKey: ['track', accountId, tripId],
    queryFn: ({ client, queryKey, signal }) =>
      fetchTrack(tripId, client.getQueryData(queryKey), { accountId, signal }),
    refetchInterval: ({ state }) => (state.data?.more && !state.error ? NEXT_PAGE_MS : POLL_MS),
    // It would compare every point at every poll.
    structuralSharing: false,
  });
  const polling = { error, restoring: false, refetch: () => void refetch() };
  if (data !== undefined) return { ...polling, data, answeredAt: dataUpdatedAt };

  const { mariner, trip } = list.data?.mariners.find(({ trip }) => trip?.id === tripId) ?? {};
  return {
    ...polling,
    data: mariner && trip ? { mariner, trip, points: [], more: true } : undefined,
    answeredAt: list.answeredAt,
  };
}
