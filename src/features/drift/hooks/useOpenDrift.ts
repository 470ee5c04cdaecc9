import type { DriftRun } from '@domain/drift';
import type { DriftDetail } from '@domain/drift-share';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccountId } from '@/shared/hooks/useAccountId';
import { replaceAnswer } from '@/shared/hooks/useSavedQuery';
import { queryClient } from '@/shared/query';
import { warn } from '@/shared/warn';

import { queueOpenings, withOpened } from '../service/drift-list';
import { keepDrift, loadDrift } from '../service/kept-drifts';
import { DRIFTS_QUERY, useDriftList } from './useDriftList';

interface OpenDrift {
  drift: DriftDetail | undefined;
  error: Error | null;
  retry: () => void;
}

/** A drift for the screen that shows it. Once it is on show, the rescue team's shares of it count as opened. */
export function useOpenDrift(id: string): OpenDrift {
  const accountId = useAccountId();
  const list = useDriftList();
  const { data, error, refetch } = useQuery({
    queryKey: ['drift', accountId, id],
    queryFn: ({ signal }) => loadDrift(id, { accountId, signal }),
    gcTime: 0,
  });
  // The list has any message that came after the run was kept.
  const notes = list.data?.find((listed) => listed.id === id)?.notes ?? data?.notes ?? [];
  const unopened = notes.filter(({ opened }) => !opened).map(({ notice_id }) => notice_id);

  const markOpened = useEffectEvent(async () => {
    await queueOpenings(accountId, unopened);
    if (list.data) await replaceAnswer(DRIFTS_QUERY, accountId, withOpened(list.data, unopened));
    list.refetch();
  });
  const onShow = useIsFocused() && data ? unopened.join() : '';
  useEffect(() => {
    if (onShow) markOpened().catch(warn('Could not mark a drift opened'));
  }, [onShow]);

  return { drift: data && { ...data, notes }, error, retry: () => void refetch() };
}

/** Keeps a run that was just made, and has the list show it. */
export async function adoptDrift(run: DriftRun): Promise<void> {
  await keepDrift(run.owner_id, { ...run, notes: [] });
  void queryClient.invalidateQueries({ queryKey: [DRIFTS_QUERY] });
}
