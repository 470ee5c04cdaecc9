import Constants from 'expo-constants';

import { cacheUri, fileExists, removeFolder, writeFile } from '@/shared/device/files';

import type { Tile } from '../types';
import { packedTileOf } from './pack';
import { openPack } from './packs';
import { paintTile } from './paint';

const CACHE_DIRECTORY = 'chart';

/** Each release has its own folder, since it may draw the coast differently. */
export function baseFolder(): string {
  return cacheUri(`${CACHE_DIRECTORY}/${Constants.expoConfig?.version}`);
}

/** Deletes the rendered tiles of every release. */
export function removeBaseTiles(): void {
  removeFolder(cacheUri(CACHE_DIRECTORY));
}

let lastTurn = Promise.resolve();

/** Gives each tile a turn of the event loop to itself, so that a press is handled before the next is drawn. */
function nextTurn(): Promise<void> {
  lastTurn = lastTurn.then(() => new Promise((resolve) => setTimeout(resolve)));
  return lastTurn;
}

export async function loadBaseTile(tile: Tile): Promise<string> {
  const uri = `${baseFolder()}/${tile.z}/${tile.x}/${tile.y}`;
  if (fileExists(uri)) return uri;
  const pack = await openPack(packedTileOf(tile).z);
  await nextTurn();
  // An earlier turn may have drawn the same tile.
  if (!fileExists(uri)) writeFile(uri, paintTile(pack, tile));
  return uri;
}
