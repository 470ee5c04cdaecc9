import type { Incident } from '@domain/console';
import { positionTextSchema } from '@domain/coordinates';
import type { DriftRun } from '@domain/drift';
import type { LatLon } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import { useEffect } from 'react';

import { useDriftForm } from '@/features/drift';

import { deskActions, useDesk } from './useDesk';

/** The drift form, with its start tied to the chart: a click fills the field, and typing moves the mark. */
export function useRescueDriftForm(
  incident: Incident | undefined,
  revised: DriftRun | undefined,
): ReturnType<typeof useDriftForm> {
  const clicked = useDesk(({ point }) => point);
  const form = useDriftForm(
    revised
      ? {
          start: { lat: revised.start_lat, lon: revised.start_lon },
          startAt: revised.start_at,
          objectType: revised.object_type,
          hours: revised.hours,
        }
      : {
          start: clicked ?? incident?.fix ?? undefined,
          startAt: incident?.fix?.at,
          objectType: incident?.target_type === 'vessel' ? 'boat' : 'person',
        },
  );
  const { subscribe, getValues, setValue } = form;

  useEffect(() => {
    let typed: LatLon | null = null;
    function markTyped(): void {
      typed = positionTextSchema.safeParse(getValues('start')).data ?? null;
      deskActions.mark(typed);
    }
    markTyped();
    const stopTyping = subscribe({ name: 'start', formState: { values: true }, callback: markTyped });
    const stopClicks = useDesk.subscribe(({ point }) => {
      if (point && point !== typed) setValue('start', formatPosition(point), { shouldValidate: true });
    });
    return () => {
      stopTyping();
      stopClicks();
    };
  }, [subscribe, getValues, setValue]);

  return form;
}
