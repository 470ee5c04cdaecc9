import { MIN_ZOOM } from '@/shared/chart/projection';
import type { Tile } from '@/shared/chart/types';

/** The map upscales an overview for the zoom level in between, so every second level is enough. */
const OVERVIEW_ZOOM_OFFSETS = [2, 4];

/** The distinct lower-zoom ancestors of `tiles` that keep a layer visible when zooming out offline. */
export function getOverviewTiles(tiles: Tile[]): Tile[] {
  const ancestors = OVERVIEW_ZOOM_OFFSETS.flatMap((offset) =>
    tiles
      .filter(({ z }) => z - offset >= MIN_ZOOM)
      .map(({ z, x, y }) => ({ z: z - offset, x: x >> offset, y: y >> offset })),
  );
  return [...new Map(ancestors.map((tile) => [`${tile.z}/${tile.x}/${tile.y}`, tile])).values()];
}
