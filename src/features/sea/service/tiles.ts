import { CLOSEST_SEA_ZOOM, SEA_TILE_PIXELS, type SeaAccess, seaAccessSchema } from '@domain/sea-conditions';

import type { TileSource } from '@/shared/chart';
import { database } from '@/shared/database';
import { server } from '@/shared/supabase/client';
import type { CallOptions } from '@/shared/supabase/server';

import { downloadTiles, type Wanted } from './download';
import { getOverviewTiles } from './overview-tiles';
import type { SavedFrame } from './saved-frame';
import { createTileCache, folderOf, keyOf } from './tile-cache';
import { openTile, tileFiles, tileUri } from './tile-files';

export const tileCache = createTileCache(database, tileFiles);

export function loadAccess(call: CallOptions): Promise<SeaAccess> {
  return server.rpc('sea_access', {}, seaAccessSchema, call);
}

/** Downloads `request.tiles`, and then their overviews. */
export async function fetchTiles(request: Wanted, signal: AbortSignal): Promise<void> {
  await downloadTiles(server, tileCache, request, signal);
  await downloadTiles(server, tileCache, { ...request, tiles: getOverviewTiles(request.tiles) }, signal);
}

/** The chart only reads what is on the phone, so it draws the same with or without signal. */
export function overlayOf(frame: SavedFrame): TileSource {
  return {
    id: frame.layer,
    version: frame.version,
    maxZoom: CLOSEST_SEA_ZOOM,
    tileSize: SEA_TILE_PIXELS,
    folder: tileUri(folderOf(frame)),
    load: (tile) => openTile(keyOf(frame, tile)),
  };
}
