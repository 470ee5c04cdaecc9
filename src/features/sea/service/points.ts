import { distanceNm, type LatLon } from '@domain/geo';
import { type PointRequest, type PointTable, pointTableSchema } from '@domain/sea-conditions';

import { database } from '@/shared/database';
import { parseJson } from '@/shared/parse-json';
import { server } from '@/shared/supabase/client';
import { warn } from '@/shared/warn';

const POINTS_KEPT = 200;
/** No finger finds the same point twice. */
const NEAR_ENOUGH_NM = 5;

export interface SavedPoint {
  table: PointTable;
  fetchedAt: number;
  /** From the position that was asked for. */
  milesAway: number;
}

function save(accountId: string, { lat, lon }: LatLon, table: PointTable): Promise<void> {
  return database.transaction(async (sql) => {
    await sql.run(
      'INSERT OR REPLACE INTO sea_points (account_id, lat, lon, fetched_at, answer) VALUES (?, ?, ?, ?, ?)',
      [accountId, lat, lon, Date.now(), JSON.stringify(table)],
    );
    await sql.run(
      'DELETE FROM sea_points WHERE rowid NOT IN (SELECT rowid FROM sea_points ORDER BY rowid DESC LIMIT ?)',
      [POINTS_KEPT],
    );
  });
}

export async function fetchPoint(
  accountId: string,
  position: LatLon,
  times: number[],
  signal: AbortSignal,
): Promise<PointTable> {
  const request: PointRequest = { ...position, times: times.map((time) => new Date(time).toISOString()) };
  const table = await server.post('sea/point', request, pointTableSchema, { accountId, signal });
  if (!table.on_land) await save(accountId, position, table).catch(warn('The point data was not saved'));
  return table;
}

export async function nearestSavedPoint(accountId: string, position: LatLon): Promise<SavedPoint | null> {
  const places = await database.all<LatLon>('SELECT lat, lon FROM sea_points WHERE account_id = ?', [
    accountId,
  ]);
  const [nearest] = places
    .map((place) => ({ ...place, milesAway: distanceNm(place, position) }))
    .sort((a, b) => a.milesAway - b.milesAway);
  if (!nearest || nearest.milesAway > NEAR_ENOUGH_NM) return null;
  const [row] = await database.all<{ answer: string; fetched_at: number }>(
    'SELECT answer, fetched_at FROM sea_points WHERE account_id = ? AND lat = ? AND lon = ?',
    [accountId, nearest.lat, nearest.lon],
  );
  const table = parseJson(row?.answer, pointTableSchema);
  return table && { table, fetchedAt: row.fetched_at, milesAway: nearest.milesAway };
}

export async function savedPointBytes(): Promise<number> {
  const [{ total }] = await database.all<{ total: number }>(
    'SELECT total(length(answer)) AS total FROM sea_points',
  );
  return total;
}

export function forgetPoints(): Promise<void> {
  return database.run('DELETE FROM sea_points');
}
