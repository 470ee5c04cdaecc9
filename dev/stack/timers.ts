import { sweep } from './clients';

export type Stop = () => Promise<void>;

const SWEEP_INTERVAL_MS = 10_000;

/** Does `work` now, and then at an interval. The first failure is thrown, and later ones are printed. */
export async function repeat(intervalMs: number, work: () => Promise<unknown>): Promise<Stop> {
  await work();
  let latest: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    latest = work().catch((error: Error) => console.error(error.message));
  }, intervalMs);
  return async () => {
    clearInterval(timer);
    await latest;
  };
}

/** Does locally what pg_cron does on a hosted project. */
export function startSweepTimer(): Promise<Stop> {
  return repeat(SWEEP_INTERVAL_MS, sweep);
}
