import type { Incident, IncidentDetail } from '@domain/console';
import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { POLL_MS, queryClient } from '@/shared/query';

import { fetchIncident } from '../service/incidents';
import { HISTORY_KEY } from './useHistory';
import { queueQuery, useQueue } from './useQueue';

interface IncidentView {
  /** The newer of the queue's entry and the detail, so that the two panes never disagree. */
  incident: Incident | undefined;
  detail: IncidentDetail | undefined;
  error: Error | null;
  retry: () => void;
}

export const INCIDENTS_KEY = ['console', 'incident'];

export function useIncident(id: string | null): IncidentView {
  const { data: queue } = useQueue();
  const {
    data: detail,
    error,
    refetch,
  } = useQuery({
    queryKey: [...INCIDENTS_KEY, id],
    queryFn: id ? ({ signal }) => fetchIncident(id, signal) : skipToken,
    refetchInterval: POLL_MS,
  });
  const queued = queue?.incidents.find((incident) => incident.id === id);
  const detailIsNewer = detail && queue && Date.parse(detail.server_time) >= Date.parse(queue.server_time);
  return {
    incident: detailIsNewer ? detail : (queued ?? detail),
    detail,
    error,
    retry: () => void refetch(),
  };
}

/** Changes an incident, and shows the change everywhere. */
export function useIncidentAction<Input = void>(
  id: string,
  act: (id: string, input: Input) => Promise<IncidentDetail>,
  onDone?: (detail: IncidentDetail, input: Input) => void,
): UseMutationResult<IncidentDetail, Error, Input> {
  const queryKey = [...INCIDENTS_KEY, id];
  return useMutation({
    mutationFn: (input) => act(id, input),
    async onSuccess(detail, input) {
      // A poll that left before the change must not undo it on screen.
      await queryClient.cancelQueries({ queryKey });
      onDone?.(detail, input);
      queryClient.setQueryData(queryKey, detail);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey }),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queueQuery.queryKey });
      void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    },
  });
}
