import type { Tile } from '../types';
import { packedTileOf } from './pack';
import { openAllPacks, openPack } from './packs';
import { paintTile } from './paint';

export function baseFolder(): string {
  return '';
}

/** The web build keeps its base tiles in memory, so there are no files to delete. */
export function removeBaseTiles(): void {}

export async function loadBaseTile(tile: Tile): Promise<string> {
  const pack = await openPack(packedTileOf(tile).z);
  // The other zooms follow the one in sight, while there is still a connection.
  openAllPacks();
  return URL.createObjectURL(new Blob([paintTile(pack, tile)], { type: 'image/png' }));
}
