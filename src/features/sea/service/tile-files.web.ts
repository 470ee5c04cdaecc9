import type { TileFiles } from './tile-cache';

let opened: Promise<Cache> | undefined;
const store = (): Promise<Cache> => (opened ??= caches.open('sea'));

export const tileUri = (path: string): string => `/sea/${path}`;

export const tileFiles: TileFiles = {
  write: async (key, png) =>
    (await store()).put(tileUri(key), new Response(png, { headers: { 'Content-Type': 'image/png' } })),
  exists: async (key) => (await (await store()).match(tileUri(key))) !== undefined,
  remove: async (key) => void (await (await store()).delete(tileUri(key))),
  // A browser's cache has no folders.
  removeFolder: () => Promise.resolve(),
};

export async function openTile(key: string): Promise<string | null> {
  const kept = await (await store()).match(tileUri(key));
  return kept ? URL.createObjectURL(await kept.blob()) : null;
}
