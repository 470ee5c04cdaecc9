import type { DeviceFix } from '@/shared/device/fix';

/** GPS counts weeks in ten bits, so an old receiver's date is out by a multiple of this. */
const ROLLOVER_MS = 1024 * 7 * 86_400_000;
const SAME_LAG_MS = 5000;
const STEADY_FOR_MS = 10_000;
const USUAL_LAG_MS = 60_000;

export type FixDater = (fixes: DeviceFix[], now: number) => DeviceFix[];

/**
 * Puts each batch on the phone's clock, oldest first. A late batch keeps its times. Fixes that keep
 * arriving equally late, or that come from the future, are dated by another clock than the phone's.
 */
export function createFixDater(): FixDater {
  let seen = { lagMs: 0, since: 0 };
  let receiverBehindMs = 0;

  return (fixes, now) => {
    const dated = fixes
      .map((fix) => ({ ...fix, at: fix.at + Math.round((now - fix.at) / ROLLOVER_MS) * ROLLOVER_MS }))
      .sort((a, b) => a.at - b.at);
    const newest = dated.at(-1);
    if (!newest) return [];

    const lagMs = now - newest.at;
    if (Math.abs(lagMs - seen.lagMs) > SAME_LAG_MS) seen = { lagMs, since: now };
    else if (now - seen.since >= STEADY_FOR_MS) receiverBehindMs = lagMs > USUAL_LAG_MS ? lagMs : 0;
    return dated.map((fix) => ({ ...fix, at: fix.at + Math.min(receiverBehindMs, lagMs) }));
  };
}
