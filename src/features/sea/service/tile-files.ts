import { cacheUri, fileExists, removeFile, removeFolder, writeFile } from '@/shared/device/files';

import type { TileFiles } from './tile-cache';

export const tileUri = (path: string): string => cacheUri(`sea/${path}`);

export const tileFiles: TileFiles = {
  write: async (key, png) => writeFile(tileUri(key), png),
  exists: async (key) => fileExists(tileUri(key)),
  remove: async (key) => removeFile(tileUri(key)),
  removeFolder: async (folder) => removeFolder(tileUri(folder)),
};

export async function openTile(key: string): Promise<string | null> {
  return fileExists(tileUri(key)) ? tileUri(key) : null;
}
