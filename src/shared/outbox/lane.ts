import type { Clock } from '@/shared/device/clock';
import { type Limits, LONGEST_TIMEOUT_MS, USUAL_TIMEOUT_MS } from '@/shared/supabase/connection';
import { isRefusal, ServerError, unreachable } from '@/shared/supabase/server-error';
import { warn } from '@/shared/warn';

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
  /** The oldest parcel that has not been passed over in this round. */
  next(passed: ReadonlySet<string>): Promise<Parcel | undefined> | Parcel | undefined;
  onStatus?(status: LaneStatus): void;
}

export const AT_REST: LaneStatus = { trying: false, nextTryAt: null, problem: null };

const FIRST_PAUSE_MS = 10_000;
const LONGEST_PAUSE_MS = 60_000;

function asProblem(error: unknown): ServerError {
  return error instanceof ServerError ? error : (warn('The outbox could not send')(error) ?? unreachable());
}

export function createLane({ clock, next, onStatus }: LaneSetup): Lane {
  let round: AbortController | undefined;
  let resting = Promise.resolve();
  let nudged = false;
  let callOffPause: (() => void) | undefined;
  let pauseMs = FIRST_PAUSE_MS;
  // A restart leaves this alone, or a link that is both slow and flickering would never get a long enough try.
  let timeoutMs = USUAL_TIMEOUT_MS;
  let problem: ServerError | null = null;

  /** Rejects if it has to leave something waiting. */
  async function drain(own: AbortController): Promise<void> {
    const passed = new Map<string, ServerError>();
    while (round === own) {
      nudged = false;
      const parcel = await next(new Set(passed.keys()));
      if (!parcel || round !== own) break;
      onStatus?.({ trying: true, nextTryAt: null, problem });
      try {
        await parcel.send({ timeoutMs, signal: own.signal });
      } catch (error) {
        const failure = asProblem(error);
        if (parcel.refuse && isRefusal(failure)) await parcel.refuse(failure);
        // An SOS that the server chokes on must not hold up a later one.
        else if (!parcel.refuse && failure.code !== 'no_answer') passed.set(parcel.id, failure);
        else throw failure;
      }
    }
    for (const failure of passed.values()) throw failure;
  }

  async function finish(own: AbortController, failure: ServerError | null): Promise<void> {
    if (round !== own) return;
    round = undefined;
    problem = failure;
    if (!failure) {
      pauseMs = FIRST_PAUSE_MS;
      timeoutMs = USUAL_TIMEOUT_MS;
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
    timeoutMs = Math.min(timeoutMs * 2, LONGEST_TIMEOUT_MS);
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
