import { z } from 'zod';

import type { LatLon } from './geo.ts';
import type { TripInterval } from './profile.ts';
import { idSchema } from './wire.ts';

/** How long a trip may go without a fix before its contacts are told, as `private.is_silent` has it. */
export function silentAfterS(interval: TripInterval): number {
  return Math.max(3 * interval, 600);
}

export interface ReportedFix extends LatLon {
  /** Its place in the track, from 1. A fix that is sent twice is stored once. */
  seq: number;
  at: string;
  accuracy_m: number | null;
  speed_ms: number | null;
  battery_pct: number | null;
}

/** The arguments of `report_trip`: the trip as it stands now, and the oldest fixes that still wait. */
export interface TripReport {
  trip: {
    id: string;
    /** From 1. It rises with each change to the return time or the end. */
    revision: number;
    started_at: string;
    expected_return_at: string | null;
    ended_at: string | null;
    interval_s: TripInterval;
    aboard: number | null;
    contact_ids: string[];
    distance_m: number;
    /** So that a moment of coverage says where the boat is now, however long the backlog. */
    last_fix: ReportedFix | null;
  };
  fixes: ReportedFix[];
  /** The phone's clock at this try. Every time above is by that clock, and the server corrects them. */
  clock: string;
}

export const tripReceiptSchema = z.object({
  id: idSchema,
  /** How many of the chosen contacts are still linked. */
  contacts: z.int(),
});
