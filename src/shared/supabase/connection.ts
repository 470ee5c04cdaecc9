import type { Clock } from '@/shared/device/clock';

import { unreachable } from './server-error';
import type { ServerSettings } from './settings';

export interface Connection extends ServerSettings {
  clock: Clock;
  fetch: typeof fetch;
}

export const USUAL_TIMEOUT_MS = 15_000;
export const LONGEST_TIMEOUT_MS = 60_000;

export interface Limits {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Ends `work` as unreachable at the timeout or the caller's abort, whichever step of it hangs. */
export function withinLimits<T>(
  clock: Clock,
  { timeoutMs = USUAL_TIMEOUT_MS, signal }: Limits,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const callOff = clock.after(timeoutMs, giveUp);
    function tidy(): void {
      callOff();
      signal?.removeEventListener('abort', giveUp);
    }
    function giveUp(): void {
      tidy();
      reject(unreachable());
      controller.abort();
    }
    signal?.addEventListener('abort', giveUp);
    if (signal?.aborted) giveUp();
    else work(controller.signal).finally(tidy).then(resolve, reject);
  });
}
