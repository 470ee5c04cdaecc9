import { distanceMetres } from '@domain/geo';

import type { DeviceFix } from '@/shared/device/fix';
import type { OwnTrip, TripFix } from '@/store/useTripStore';

/** The system opens with whatever fix it holds, which may be from another day and place. */
const OLDEST_FIRST_FIX_MS = 10_000;
/** Wider than a receiver's wander, and than a small boat's swing at anchor. */
const SHORTEST_LEG_M = 100;
const ROUGHEST_COUNTED_M = 100;

/**
 * The fixes to keep: each the nearest to one interval after the last. How early one may be follows from
 * how fast they come, so `heardAt` is the time of the one before these, kept or not.
 */
export function thin(trip: OwnTrip, fixes: DeviceFix[], heardAt: number, now: number): DeviceFix[] {
  const opensAt = Math.min(trip.startedAt, now) - OLDEST_FIRST_FIX_MS;
  // A last fix in the future means that the clock was set back.
  let keptAt = trip.lastFix && trip.lastFix.at <= now ? trip.lastFix.at : -Infinity;
  const kept: DeviceFix[] = [];
  for (const [index, fix] of fixes.entries()) {
    const pace = Math.max(0, fix.at - Math.max(fixes[index - 1]?.at ?? heardAt, keptAt));
    if (fix.at < opensAt || fix.at + pace / 2 < keptAt + trip.intervalS * 1000) continue;
    kept.push(fix);
    keptAt = fix.at;
  }
  return kept;
}

/** A move counts as distance only once it is longer than the two fixes' errors could make it. */
export function withFix(trip: OwnTrip, fix: TripFix): OwnTrip {
  const next = { ...trip, lastFix: fix };
  const from = trip.countedTo;
  if ((fix.accuracyM ?? 0) > ROUGHEST_COUNTED_M) return next;
  if (!from) return { ...next, countedTo: fix };
  const leg = distanceMetres(from, fix);
  const doubt = 2 * ((from.accuracyM ?? 0) + (fix.accuracyM ?? 0));
  if (leg < Math.max(SHORTEST_LEG_M, doubt)) return next;
  return { ...next, countedTo: fix, distanceM: trip.distanceM + leg };
}
