// A past, written straight into the tables.
import { OFF_VIGO } from '../demo/waters';
import type { Login } from './accounts';
import { sql } from './database';

/** Adds a trip of 6 hours and 20 NM that ended each of those days ago. Gives their ids, in that order. */
export async function addPastTrips({ id }: Login, daysAgo: number[]): Promise<string[]> {
  const trips = await sql<{ id: string }>(
    `insert into trips (user_id, state, started_at, ended_at, distance_m, aboard)
     select $1, 'ended', ended - interval '6 hours', ended, 20 * 1852, 2
     from unnest($2::float8[]) days, lateral (select now() - days * interval '24 hours') at (ended)
     returning id`,
    [id, daysAgo],
  );
  return trips.map((trip) => trip.id);
}

/** Gives a trip a track of that many fixes: out to sea and most of the way back. */
export async function addTrack(tripId: string, fixes: number): Promise<void> {
  await sql(
    `with counted as (update trips set last_seq = $2 where id = $1)
     insert into fixes (trip_id, seq, lat, lon, recorded_at)
     select $1, seq, $3::float8 + 0.04 * sin(5.5 * seq / $2), $4::float8 - 0.1 + 0.1 * cos(5.5 * seq / $2), now()
     from generate_series(1, $2::integer) seq`,
    [tripId, fixes, OFF_VIGO.lat, OFF_VIGO.lon],
  );
}

/** Adds "Mark 1", the newest, to "Mark COUNT", in a spiral off Vigo. */
export async function addWaypoints({ id }: Login, count: number): Promise<void> {
  await sql(
    `insert into waypoints (id, user_id, name, lat, lon, created_at)
     select gen_random_uuid(), $1, 'Mark ' || n, $3::float8 + 0.02 * sqrt(n) * sin(2.4 * n),
            $4::float8 + 0.03 * sqrt(n) * cos(2.4 * n), now() - n * interval '1 hour'
     from generate_series(1, $2::integer) n`,
    [id, count, OFF_VIGO.lat, OFF_VIGO.lon],
  );
}

export function everyDay(count: number): number[] {
  return Array.from({ length: count }, (_, day) => day + 0.5);
}
