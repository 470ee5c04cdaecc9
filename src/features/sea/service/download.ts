import { tileReplySchema, type TileRequest } from '@domain/sea-conditions';
import { isForecast } from '@domain/sea-layers';

import type { Tile } from '@/shared/chart/types';
import type { Server } from '@/shared/supabase/server';

import { CACHE_LIMIT_BYTES, type Frame, keyOf, type TileCache } from './tile-cache';

/** Fewer than a phone's connections to one host, so that one is always free for an alert. */
const AT_ONCE = 3;

export interface Wanted {
  frame: Frame;
  tiles: Tile[];
  /** A kept tile of any other edition is downloaded again, and shows until then. */
  edition: string;
}

export async function missingTiles(cache: TileCache, { frame, tiles, edition }: Wanted): Promise<Tile[]> {
  const current = (await cache.find(frame, tiles)).filter((row) => row.edition === edition);
  return tiles.filter((tile) => !current.some(({ key }) => key === keyOf(frame, tile)));
}

/** Stops at the first failure, and keeps what came before it. */
export async function downloadTiles(
  server: Server,
  cache: TileCache,
  wanted: Wanted,
  signal?: AbortSignal,
): Promise<void> {
  const { frame, edition } = wanted;
  const queue = await missingTiles(cache, wanted);
  if (queue.length === 0) return;
  const at = isForecast(frame.layer) ? new Date(frame.time).toISOString() : undefined;
  const failures: unknown[] = [];

  async function work(): Promise<void> {
    for (let tile = queue.shift(); tile && failures.length === 0; tile = queue.shift()) {
      const request: TileRequest = { layer: frame.layer, at, ...tile };
      await cache.keep(
        frame,
        tile,
        edition,
        await server.post('sea/tile', request, tileReplySchema, { signal }),
      );
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, () => work().catch((cause) => failures.push(cause))));
  await cache.trimTo(CACHE_LIMIT_BYTES);
  if (failures.length > 0) throw failures[0];
}
