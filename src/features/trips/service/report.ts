import type { ReportedFix, TripReport } from '@domain/trip';

import type { OwnTrip, TripFix } from '@/store/useTripStore';

const iso = (at: number): string => new Date(at).toISOString();

/** One absurd figure from a receiver must not have a whole batch refused. */
function plausible(figure: number | null, most: number): number | null {
  return figure === null || figure > most ? null : Number(figure.toFixed(1));
}

function reported(fix: TripFix): ReportedFix {
  return {
    seq: fix.seq,
    at: iso(fix.at),
    lat: Number(fix.lat.toFixed(6)),
    lon: Number(fix.lon.toFixed(6)),
    accuracy_m: plausible(fix.accuracyM, 1e7),
    speed_ms: plausible(fix.speedMs, 1000),
    battery_pct: fix.batteryPct,
  };
}

export function composeReport(trip: OwnTrip, fixes: TripFix[], now: number): TripReport {
  return {
    clock: iso(now),
    fixes: fixes.map(reported),
    trip: {
      id: trip.id,
      revision: trip.revision,
      started_at: iso(trip.startedAt),
      expected_return_at: trip.returnAt === null ? null : iso(trip.returnAt),
      ended_at: trip.endedAt === null ? null : iso(trip.endedAt),
      interval_s: trip.intervalS,
      aboard: trip.aboard,
      contact_ids: trip.contactIds,
      distance_m: Math.round(trip.distanceM),
      last_fix: trip.lastFix && reported(trip.lastFix),
    },
  };
}
