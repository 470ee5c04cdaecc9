import type { Clock } from '@/shared/device/clock';
import { LONGEST_TIMEOUT_MS, USUAL_TIMEOUT_MS } from '@/shared/supabase/connection';

/** Suits a lane's requests to the link, going by how the last ones fared. */
export interface Pace {
  /** Runs a try, with the timeout that it is due. */
  time(send: (timeoutMs: number) => Promise<void>): Promise<void>;
  /** How much of a full batch to send. On a thin link, no timeout is long enough for a whole one. */
  share(): number;
}

const SMALLEST_SHARE = 1 / 64;

export function createPace(clock: Clock): Pace {
  let timeoutMs = USUAL_TIMEOUT_MS;
  let share = 1;

  function allowTwice(ms: number): void {
    timeoutMs = Math.min(Math.max(2 * ms, USUAL_TIMEOUT_MS), LONGEST_TIMEOUT_MS);
  }

  return {
    share: () => share,
    async time(send) {
      const startedAt = clock.now();
      const allowedMs = timeoutMs;
      try {
        await send(allowedMs);
      } catch (error) {
        if (clock.now() - startedAt >= allowedMs / 2) share = Math.max(share / 4, SMALLEST_SHARE);
        allowTwice(timeoutMs);
        throw error;
      }
      const tookMs = clock.now() - startedAt;
      if (2 * tookMs < LONGEST_TIMEOUT_MS) share = Math.min(2 * share, 1);
      allowTwice(tookMs);
    },
  };
}
