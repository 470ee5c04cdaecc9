import type { DriftRun } from '@domain/drift';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { newId } from '@/shared/device/ids';

import { runDrift } from '../service/drifts';
import type { DriftChoice } from './useDriftForm';

export function useRunDrift(
  alertId: string | null,
  onMade?: (run: DriftRun) => Promise<void>,
): UseMutationResult<DriftRun, Error, DriftChoice> {
  // A request keeps its id until it is answered, so that trying again after a lost reply counts once.
  const [unanswered] = useState(() => new Map<string, string>());
  return useMutation({
    mutationFn: ({ start, ...choice }) => {
      const request = { ...choice, start_lat: start.lat, start_lon: start.lon, alert_id: alertId };
      const id = unanswered.get(JSON.stringify(request)) ?? newId();
      unanswered.set(JSON.stringify(request), id);
      return runDrift({ id, ...request });
    },
    async onSuccess(run) {
      unanswered.clear();
      await onMade?.(run);
    },
  });
}
