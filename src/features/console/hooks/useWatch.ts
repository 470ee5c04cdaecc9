import type { Health } from '@domain/health';
import { useEffect, useState } from 'react';

import { clock } from '@/shared/device/clock';
import { useSiren } from '@/shared/hooks/useSiren';
import { useSessionStore } from '@/store/useSessionStore';

import { useQueue, useQueueStopped, useWaiting } from './useQueue';

const BURST_MS = 1500;

type ServerFault = 'sweep' | `${'push' | 'mail'}_${'unset' | 'failing'}`;
export type Fault = 'lapsed' | 'polling' | 'sound' | ServerFault;

export interface Watch {
  /** What is wrong with the watch itself, the gravest first. */
  faults: Fault[];
  sounding: boolean;
  testAlarm: () => void;
}

function serverFaults(health: Health): ServerFault[] {
  const senders = (['push', 'mail'] as const).flatMap((sender): ServerFault[] => {
    const state = health[sender];
    return state === 'unset' || state === 'failing' ? [`${sender}_${state}`] : [];
  });
  return health.sweep_running ? senders : ['sweep', ...senders];
}

/** True for a moment whenever `cue` takes a new value other than 0 or nothing. */
function useBurst(cue: number | string): boolean {
  const [spent, setSpent] = useState<number | string>();
  useEffect(() => clock.after(BURST_MS, () => setSpent(cue)), [cue]);
  return !!cue && cue !== spent;
}

/** The siren is steady while anything waits, and gives a burst for each failed poll and each new server fault. */
export function useWatch(): Watch {
  const lapsed = useSessionStore(({ status }) => status === 'lapsed');
  const { data, errorUpdateCount } = useQueue();
  const stopped = useQueueStopped();
  const waiting = useWaiting().length > 0;
  const onServer = data ? serverFaults(data.health) : [];
  const [tests, setTests] = useState(0);

  const bursts = [useBurst(tests), useBurst(stopped ? errorUpdateCount + 1 : 0), useBurst(onServer.join())];
  const wanted = waiting || bursts.includes(true);
  const { blocked } = useSiren(wanted);

  const atDesk: Fault[] = [];
  if (lapsed || stopped) atDesk.push(lapsed ? 'lapsed' : 'polling');
  if (blocked) atDesk.push('sound');
  return {
    faults: [...atDesk, ...onServer],
    sounding: wanted && !blocked,
    testAlarm: () => setTests(tests + 1),
  };
}
