import type { LatLon } from '@domain/geo';

import type { Sql } from '@/shared/database/sql';
import { parseJson } from '@/shared/parse-json';
import { type OwnTrip, ownTripSchema, type TripFix } from '@/store/useTripStore';

/** The last trip recorded here with that id or account. Rows keep their order whatever the clock does. */
export async function readTrip(sql: Sql, by: 'id' | 'account_id', value: string): Promise<OwnTrip | null> {
  const [row] = await sql.all<{ recording: string }>(
    `SELECT recording FROM trips WHERE ${by} = ? AND recording IS NOT NULL ORDER BY rowid DESC LIMIT 1`,
    [value],
  );
  return parseJson(row?.recording, ownTripSchema);
}

export async function writeTrip(sql: Sql, trip: OwnTrip, fixes: TripFix[] = []): Promise<void> {
  const { id, accountId, startedAt, endedAt, intervalS, aboard, distanceM } = trip;
  await sql.run(
    `INSERT INTO trips (id, account_id, started_at, ended_at, interval_s, aboard, distance_m, recording)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET ended_at = excluded.ended_at, distance_m = excluded.distance_m, recording = excluded.recording`,
    [id, accountId, startedAt, endedAt, intervalS, aboard, distanceM, JSON.stringify(trip)],
  );
  if (fixes.length === 0) return;
  await sql.run(
    `INSERT INTO trip_fixes (account_id, trip_id, seq, lat, lon, accuracy_m, speed_ms, battery_pct, recorded_at)
     SELECT ?, ?, value ->> 'seq', value ->> 'lat', value ->> 'lon', value ->> 'accuracyM', value ->> 'speedMs',
            value ->> 'batteryPct', value ->> 'at'
     FROM json_each(?)`,
    [accountId, id, JSON.stringify(fixes)],
  );
}

export function readTrack(sql: Sql, tripId: string, afterSeq: number): Promise<LatLon[]> {
  return sql.all('SELECT lat, lon FROM trip_fixes WHERE trip_id = ? AND seq > ? ORDER BY seq', [
    tripId,
    afterSeq,
  ]);
}
