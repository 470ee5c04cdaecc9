export interface Clock {
  /** The phone's time in milliseconds since 1970. It can be wrong, and it can jump. */
  now(): number;
  /** Runs `action` once, later. Returns a function that calls it off. */
  after(delayMs: number, action: () => void): () => void;
  /** Runs what is overdue. Android freezes timers in the background, so the location task calls this. */
  catchUp(): void;
}

interface Alarm {
  dueAt: number;
  delayMs: number;
  ring(): void;
}

export function createClock(now: Clock['now'], startTimer: Clock['after']): Clock {
  const alarms = new Set<Alarm>();

  return {
    now,
    after(delayMs, action) {
      const alarm = { dueAt: now() + delayMs, delayMs, ring };
      const stopTimer = startTimer(delayMs, ring);
      function callOff(): void {
        alarms.delete(alarm);
        stopTimer();
      }
      function ring(): void {
        callOff();
        action();
      }
      alarms.add(alarm);
      return callOff;
    },
    catchUp() {
      for (const alarm of [...alarms].sort((a, b) => a.dueAt - b.dueAt)) {
        // A clock that is set back must not put an alarm off by as much.
        alarm.dueAt = Math.min(alarm.dueAt, now() + alarm.delayMs);
        if (alarm.dueAt <= now() && alarms.has(alarm)) alarm.ring();
      }
    },
  };
}

export const clock = createClock(
  () => Date.now(),
  (delayMs, action) => {
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
);

/** Waits for `work`, but no longer than `limitMs`. The work itself carries on. */
export function waitAtMost(time: Clock, limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const callOff = time.after(limitMs, resolve);
    work.then(() => resolve(), reject).finally(callOff);
  });
}
