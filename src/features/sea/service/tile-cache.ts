import type { Coverage, SeaTile } from '@domain/sea-conditions';
import type { SeaLayer } from '@domain/sea-layers';

import { STAND_IN_ZOOMS } from '@/shared/chart/projection';
import type { Tile } from '@/shared/chart/types';
import type { Sql } from '@/shared/database/sql';

export const CACHE_LIMIT_BYTES = 500_000_000;
/** A file takes whole blocks of the disk. */
const BLOCK_BYTES = 4096;
/** Files are removed this many at a time, so that an SOS never waits long for the database or the screen. */
const BATCH = 100;

/** One layer at one time. The seabed's time is 0. */
export interface Frame {
  layer: SeaLayer;
  time: number;
}

export interface CachedTile extends Frame, Tile {
  key: string;
  edition: string;
  coverage: Coverage;
  demo: 0 | 1;
  bytes: number;
  fetched_at: number;
}

/** Where the pictures are kept, by key. */
export interface TileFiles {
  /** All of the picture, or none of it. */
  write(key: string, png: SeaTile['png']): Promise<void>;
  exists(key: string): Promise<boolean>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

export interface TileCache {
  /** Those of the tiles that are kept, of whatever edition. */
  find(frame: Frame, tiles: Tile[]): Promise<CachedTile[]>;
  /** The times at which a layer has any of these tiles. */
  timesOf(layer: SeaLayer, tiles: Tile[]): Promise<number[]>;
  keep(frame: Frame, tile: Tile, edition: string, picture: SeaTile): Promise<void>;
  bytes(): Promise<number>;
  /** Removes the oldest tiles until the rest fit. */
  trimTo(limitBytes: number): Promise<void>;
}

export const folderOf = ({ layer, time }: Frame): string => `${layer}/${time}`;
export const keyOf = (frame: Frame, { z, x, y }: Tile): string => `${folderOf(frame)}/${z}/${x}/${y}`;

export function createTileCache(sql: Sql, files: TileFiles): TileCache {
  async function drop(rows: CachedTile[]): Promise<void> {
    if (rows.length === 0) return;
    for (const { key } of rows) await files.remove(key);
    const keys = JSON.stringify(rows.map(({ key }) => key));
    await sql.run('DELETE FROM sea_tiles WHERE key IN (SELECT value FROM json_each(?))', [keys]);
    for (const folder of new Set(rows.map(folderOf))) {
      const left = await sql.all('SELECT 1 FROM sea_tiles WHERE key GLOB ? LIMIT 1', [`${folder}/*`]);
      if (left.length === 0) await files.removeFolder(folder);
    }
  }

  async function bytes(): Promise<number> {
    const [{ total }] = await sql.all<{ total: number }>('SELECT total(bytes) AS total FROM sea_tiles');
    return total;
  }

  return {
    bytes,

    async find(frame, tiles) {
      const rows = await sql.all<CachedTile>(
        'SELECT * FROM sea_tiles WHERE key IN (SELECT value FROM json_each(?))',
        [JSON.stringify(tiles.map((tile) => keyOf(frame, tile)))],
      );
      // The system may empty the folder when storage runs low.
      const present = await Promise.all(rows.map(({ key }) => files.exists(key)));
      await drop(rows.filter((_, index) => !present[index]));
      return rows.filter((_, index) => present[index]);
    },

    async timesOf(layer, tiles) {
      const rows = await sql.all<{ time: number }>(
        `SELECT DISTINCT time FROM json_each(?) wanted CROSS JOIN sea_tiles
         WHERE layer = ? AND z = wanted.value ->> 'z' AND x = wanted.value ->> 'x' AND y = wanted.value ->> 'y'`,
        [JSON.stringify(tiles), layer],
      );
      return rows.map(({ time }) => time);
    },

    async keep({ layer, time }, { z, x, y }, edition, { png, coverage, demo }) {
      const key = keyOf({ layer, time }, { z, x, y });
      const size = Math.ceil(png.length / BLOCK_BYTES) * BLOCK_BYTES;
      await files.write(key, png);
      await sql.run(
        `INSERT OR REPLACE INTO sea_tiles (key, layer, time, z, x, y, edition, coverage, demo, bytes, fetched_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [key, layer, time, z, x, y, edition, coverage, Number(demo), size, Date.now()],
      );
      // A phone's map prefers closer tiles, and would show an earlier import's over this one.
      await drop(
        await sql.all<CachedTile>(
          `SELECT * FROM sea_tiles
           WHERE key GLOB ?1 AND edition <> ?2 AND z - ?3 BETWEEN 1 AND ?4 AND x >> (z - ?3) = ?5 AND y >> (z - ?3) = ?6`,
          [`${folderOf({ layer, time })}/*`, edition, z, STAND_IN_ZOOMS, x, y],
        ),
      );
    },

    async trimTo(limitBytes) {
      let excess = (await bytes()) - limitBytes;
      while (excess > 0) {
        const oldest = await sql.all<CachedTile>('SELECT * FROM sea_tiles ORDER BY fetched_at LIMIT ?', [
          BATCH,
        ]);
        if (oldest.length === 0) return;
        let count = 0;
        while (count < oldest.length && excess > 0) excess -= oldest[count++].bytes;
        await drop(oldest.slice(0, count));
      }
    },
  };
}
