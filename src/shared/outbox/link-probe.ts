import type { Clock } from '@/shared/device/clock';
import type { Server } from '@/shared/supabase/server';

import type { LaneStatus } from './lane';

const PROBE_EVERY_MS = 10_000;

export interface LinkProbe {
  /** Probes for as long as the status shows an SOS waiting. */
  follow(status: LaneStatus): void;
  /** Resolves when the probe in flight, and the tries that it set off, have ended. */
  settled(): Promise<void>;
}

/** Notices a link that returns with no word from NetInfo, as when a harbour's Wi-Fi gets its internet back. */
export function createLinkProbe(clock: Clock, server: Server, onReturn: () => Promise<void>): LinkProbe {
  let callOff: (() => void) | undefined;
  let wasDown = false;
  let latest = Promise.resolve();

  function schedule(): void {
    callOff = clock.after(PROBE_EVERY_MS, () => {
      latest = server.probe({ timeoutMs: PROBE_EVERY_MS }).then(async (answered) => {
        if (!callOff) return;
        const returned = answered && wasDown;
        wasDown = !answered;
        if (returned) await onReturn();
      });
      schedule();
    });
  }

  return {
    settled: () => latest,
    follow({ trying, problem }) {
      if (trying || problem) {
        if (!trying && problem?.code === 'no_answer') wasDown = true;
        if (!callOff) schedule();
      } else {
        callOff?.();
        callOff = undefined;
        wasDown = false;
        latest = Promise.resolve();
      }
    },
  };
}
