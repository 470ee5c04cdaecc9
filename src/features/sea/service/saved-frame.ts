import type { Coverage } from '@domain/sea-conditions';

import { withStandIns } from '@/shared/chart/projection';
import type { Tile } from '@/shared/chart/types';

import { type Frame, keyOf, type TileCache } from './tile-cache';

/** What the phone can show of a frame within one view. */
export interface SavedFrame extends Frame {
  /** When its oldest tile was downloaded. */
  fetchedAt: number;
  /** Changes whenever its tiles do. */
  version: number;
  /** Whether it fills the view. */
  whole: boolean;
  coverage: Coverage;
  demo: boolean;
}

export async function savedFrame(cache: TileCache, frame: Frame, tiles: Tile[]): Promise<SavedFrame | null> {
  const rows = await cache.find(frame, tiles.flatMap(withStandIns));
  const kept = new Map(rows.map((row) => [row.key, row]));
  const shown = tiles.flatMap((tile) =>
    withStandIns(tile)
      .flatMap((each) => kept.get(keyOf(frame, each)) ?? [])
      .slice(0, 1),
  );
  if (shown.length === 0) return null;
  const fetchTimes = shown.map(({ fetched_at }) => fetched_at);
  const [{ coverage }] = shown;
  return {
    ...frame,
    fetchedAt: Math.min(...fetchTimes),
    version: fetchTimes.reduce((sum, time) => sum + time, frame.time),
    whole: shown.length === tiles.length,
    coverage: shown.every((row) => row.coverage === coverage) ? coverage : 'part',
    demo: shown.some(({ demo }) => demo),
  };
}

/** With no signal: the frame itself, or else the nearest in time that was viewed here, up to `latest`. */
export async function nearestSavedFrame(
  cache: TileCache,
  { layer, time }: Frame,
  tiles: Tile[],
  latest: number,
): Promise<SavedFrame | null> {
  const times = (await cache.timesOf(layer, tiles.flatMap(withStandIns))).filter((each) => each <= latest);
  for (const other of times.sort((a, b) => Math.abs(a - time) - Math.abs(b - time))) {
    const saved = await savedFrame(cache, { layer, time: other }, tiles);
    if (saved) return saved;
  }
  return null;
}
