import type { Clock } from '@/shared/device/clock';

export interface ControlledClock extends Pick<Clock, 'now' | 'after'> {
  /** Moves on from timer to timer, and stands still at each until `settle` resolves. */
  advance(ms: number, settle: () => Promise<void>): Promise<void>;
}

export function createControlledClock(start = Date.now()): ControlledClock {
  const timers = new Set<{ at: number; action(): void }>();
  let now = start;

  return {
    now: () => now,
    after(delayMs, action) {
      const timer = { at: now + delayMs, action };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms, settle) {
      const end = now + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        now = next.at;
        next.action();
      }
      now = end;
    },
  };
}
