import { DRIFT_NOTICE_KIND } from '@domain/drift-share';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useInbox } from '@/features/inbox';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { POLL_MS, queryClient } from '@/shared/query';

import { keepOnly } from '../service/kept-drifts';
import { DRIFTS_QUERY, useDriftList } from './useDriftList';

/** Fetches each drift as soon as it is shared, so that it opens later without signal. Call it once. */
export function useDriftWatch(): void {
  const accountId = useAccountId();
  const { data: drifts, error } = useDriftList();
  const inbox = useInbox();

  const catchUp = useEffectEvent(() => {
    const share = inbox.data?.notices.find(({ kind }) => kind === DRIFT_NOTICE_KIND);
    const listed = drifts?.some(({ notes }) => notes.some(({ notice_id }) => notice_id === share?.id));
    if (error || (share && !listed)) {
      void queryClient.refetchQueries({ queryKey: [DRIFTS_QUERY] }, { cancelRefetch: false });
    }
  });
  useEffect(() => catchUp(), [inbox.answeredAt]);

  const ids = drifts?.map(({ id }) => id);
  useQuery({
    queryKey: ['kept-drifts', accountId, ids],
    queryFn: ids ? ({ signal }) => keepOnly(ids, { accountId, signal }).then(() => null) : skipToken,
    refetchInterval: ({ state }) => state.error !== null && POLL_MS,
    gcTime: 0,
  });
}
