import type { LatLon } from '@domain/geo';
import { type LoggedTrip, loggedTrackSchema, mergeEntries, SECTIONS } from '@domain/logbook';

import type { Database } from '@/shared/database/database';
import { savedValuesIn } from '@/shared/database/saved-values';
import type { SqlValue } from '@/shared/database/sql';
import { type LogbookCopy, LONG_REPLY_MS, sqlLimit } from '@/shared/logbook/logbook-copy';
import type { Server } from '@/shared/supabase/server';
import { warn } from '@/shared/warn';

/** The server's trips, with those that this phone recorded laid over them. */
export interface TripLog {
  /** Leaves out those that ended before `since`. */
  newest(accountId: string, count: number, since: number): Promise<LoggedTrip[]>;
  find(accountId: string, id: string): Promise<LoggedTrip | null>;
  /** Another phone's track needs signal the first time, and is then kept. */
  track(accountId: string, trip: LoggedTrip, signal?: AbortSignal): Promise<LatLon[]>;
}

interface Setup {
  database: Database;
  server: Server;
  copy: LogbookCopy;
  recorder: { track(tripId: string, afterSeq: number): Promise<LatLon[]> };
}

type TripRow = Omit<LoggedTrip, 'started_at' | 'ended_at'> & { started_at: number; ended_at: number | null };

export function createTripLog({ database, server, copy, recorder }: Setup): TripLog {
  const saved = savedValuesIn(database);

  async function recordedHere(accountId: string, clause: string, value: SqlValue): Promise<LoggedTrip[]> {
    const rows = await database.all<TripRow>(
      `SELECT id, started_at, ended_at, distance_m, aboard,
         (SELECT coalesce(max(seq), 0) FROM trip_fixes WHERE trip_id = trips.id) AS fixes
       FROM trips WHERE account_id = ? ${clause}`,
      [accountId, value],
    );
    return rows.map((row) => ({
      ...row,
      started_at: new Date(row.started_at).toISOString(),
      ended_at: row.ended_at === null ? null : new Date(row.ended_at).toISOString(),
    }));
  }

  async function fetchTrack(accountId: string, id: string, signal?: AbortSignal): Promise<number[][]> {
    const call = { accountId, signal, timeoutMs: LONG_REPLY_MS };
    const track = await server.rpc('logbook_track', { trip_id: id }, loggedTrackSchema, call);
    await saved.write(accountId, `track/${id}`, track).catch(warn('A track was not saved'));
    return track;
  }

  return {
    async newest(accountId, count, since) {
      return mergeEntries(
        SECTIONS.trips.placeOf,
        await copy.first(accountId, 'trips', count),
        await recordedHere(accountId, 'ORDER BY started_at DESC LIMIT ?', sqlLimit(count)),
      )
        .slice(0, count)
        .filter(({ ended_at }) => !ended_at || Date.parse(ended_at) >= since);
    },

    find: async (accountId, id) =>
      (await recordedHere(accountId, 'AND id = ?', id))[0] ?? copy.find(accountId, 'trips', id),

    async track(accountId, { id, fixes }, signal) {
      const recorded = await recorder.track(id, 0);
      if (recorded.length > 0) return recorded;
      const kept = (await saved.read(accountId, `track/${id}`, loggedTrackSchema)) ?? [];
      const track =
        kept.length >= fixes
          ? kept
          : await fetchTrack(accountId, id, signal).catch((error: unknown) => {
              if (kept.length === 0) throw error;
              return kept;
            });
      return track.map(([lat, lon]) => ({ lat, lon }));
    },
  };
}
