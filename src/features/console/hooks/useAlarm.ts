import { useEffect, useState } from 'react';

import { useSiren } from '@/shared/hooks/useSiren';

import { useQueue, useWaiting } from './useQueue';

const BURST_MS = 1500;

export interface Alarm {
  sounding: boolean;
  /** The browser would not let it sound. */
  blocked: boolean;
  test: () => void;
}

/** True for a moment whenever `cue` takes a new value other than 0. */
function useBurst(cue: number): boolean {
  const [spent, setSpent] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setSpent(cue), BURST_MS);
    return () => clearTimeout(timer);
  }, [cue]);
  return cue !== 0 && cue !== spent;
}

/** The siren: steady while anything waits, and a short burst at each poll that fails. */
export function useAlarm(): Alarm {
  const { isError, errorUpdateCount } = useQueue();
  const waiting = useWaiting().length > 0;
  const [tests, setTests] = useState(0);
  const testing = useBurst(tests);
  const failing = useBurst(isError ? errorUpdateCount : 0);
  const wanted = waiting || testing || failing;
  const { blocked } = useSiren(wanted);
  return { sounding: wanted && !blocked, blocked, test: () => setTests(tests + 1) };
}
