import { randomUUID } from 'node:crypto';

import type { LatLon } from '@domain/geo';
import type { ReportedFix, TripReport } from '@domain/trip';

type Trip = TripReport['trip'];

export function reportedFix(seq: number, position: LatLon, details: Partial<ReportedFix> = {}): ReportedFix {
  const at = new Date().toISOString();
  return { seq, ...position, at, accuracy_m: 8, speed_ms: 3, battery_pct: 80, ...details };
}

/** The arguments of `report_trip`, as a phone with the right time composes them. */
export function tripReport(trip: Partial<Trip> = {}, fixes: ReportedFix[] = []): TripReport {
  const clock = new Date().toISOString();
  return {
    clock,
    fixes,
    trip: {
      id: randomUUID(),
      revision: 1,
      started_at: clock,
      expected_return_at: null,
      ended_at: null,
      interval_s: 60,
      aboard: null,
      contact_ids: [],
      distance_m: 0,
      last_fix: fixes.at(-1) ?? null,
      ...trip,
    },
  };
}
