import type { Clock } from '@/shared/device/clock';
import type { Limits } from '@/shared/supabase/connection';
import { isRefusal, ServerError, unreachable } from '@/shared/supabase/server-error';
import { warn } from '@/shared/warn';

import { createPace } from './pace';

/** One request's worth of what waits. */
export interface Parcel {
  id: string;
  /** Sends it, and takes it out of the queue once the server has it. */
  send(limits: Limits): Promise<void>;
  /** Marks it failed. An SOS has none, and stays in the queue whatever the server says. */
  refuse?(refusal: ServerError): Promise<void>;
}

export interface LaneStatus {
  trying: boolean;
  nextTryAt: number | null;
  /** Why the last try failed. */
  problem: ServerError | null;
}

export interface Lane {
  /** Sends what waits, unless the lane is between retries. Resolves when it rests. Never rejects. */
  step(): Promise<void>;
  /** Lets the next step try at once, past any try that hangs, and starts the retry series anew. */
  restart(): void;
  /** Breaks off the try in flight, with no pause to follow. */
  interrupt(): void;
}

interface LaneSetup {
  clock: Clock;
  /** The oldest parcel that this round has not passed over, holding at most that share of a full batch. */
  next(passed: ReadonlySet<string>, share: number): Promise<Parcel | undefined> | Parcel | undefined;
  onStatus?(status: LaneStatus): void;
}

export const AT_REST: LaneStatus = { trying: false, nextTryAt: null, problem: null };

const FIRST_PAUSE_MS = 10_000;
const LONGEST_PAUSE_MS = 60_000;

function asProblem(error: unknown): ServerError {
  return error instanceof ServerError ? error : (warn('The outbox could not send')(error) ?? unreachable());
}

export function createLane({ clock, next, onStatus }: LaneSetup): Lane {
  // A restart leaves it alone, or a link that is both slow and flickering would never get a long enough try.
  const pace = createPace(clock);
  let round: AbortController | undefined;
  let resting = Promise.resolve();
  let nudged = false;
  let callOffPause: (() => void) | undefined;
  let pauseMs = FIRST_PAUSE_MS;
  let problem: ServerError | null = null;

  /** Rejects if it has to leave something waiting. */
  async function drain(own: AbortController): Promise<void> {
    const passed = new Map<string, ServerError>();
    while (round === own) {
      nudged = false;
      const parcel = await next(new Set(passed.keys()), pace.share());
      if (!parcel || round !== own) break;
      onStatus?.({ trying: true, nextTryAt: null, problem });
      try {
        await pace.time((timeoutMs) => parcel.send({ timeoutMs, signal: own.signal }));
      } catch (error) {
        const failure = asProblem(error);
        // An SOS that is never confirmed must not hold up a later one.
        if (!parcel.refuse) passed.set(parcel.id, failure);
        else if (isRefusal(failure)) await parcel.refuse(failure);
        else throw failure;
      }
    }
    for (const failure of passed.values()) throw failure;
  }

  async function finish(own: AbortController, failure: ServerError | null): Promise<void> {
    // A try that was overtaken may have taken on a change that the lane, now at rest, has not seen.
    if (round !== own) return step();
    round = undefined;
    problem = failure;
    if (!failure) {
      pauseMs = FIRST_PAUSE_MS;
      onStatus?.(AT_REST);
      if (nudged) await step();
      return;
    }
    callOffPause = clock.after(pauseMs, () => {
      callOffPause = undefined;
      void step();
    });
    const nextTryAt = clock.now() + pauseMs;
    pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
    onStatus?.({ trying: false, nextTryAt, problem });
  }

  async function step(): Promise<void> {
    nudged = true;
    if (callOffPause) return;
    if (!round) {
      const own = (round = new AbortController());
      resting = drain(own).then(
        () => finish(own, null),
        (error: unknown) => finish(own, asProblem(error)),
      );
    }
    await resting;
  }

  return {
    step,
    // The overtaken try runs on: on a slow link it may be the one that gets through.
    restart() {
      callOffPause?.();
      callOffPause = undefined;
      pauseMs = FIRST_PAUSE_MS;
      round = undefined;
    },
    interrupt() {
      const broken = round;
      round = undefined;
      broken?.abort();
    },
  };
}
