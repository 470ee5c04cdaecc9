import { latitudeAt } from '../domain/mercator.ts';
import { SEA_TILE_PIXELS as SIZE, type TileRequest } from '../domain/sea-conditions.ts';

/** Where the middle of each of a tile's pixels lies. It goes on past the tile's edges. */
export interface TilePlace {
  lat(row: number): number;
  lon(column: number): number;
}

export function placeOf({ z, x, y }: TileRequest): TilePlace {
  return {
    lat: (row) => latitudeAt((y + (row + 0.5) / SIZE) / 2 ** z),
    lon: (column) => ((x + (column + 0.5) / SIZE) / 2 ** z) * 360 - 180,
  };
}
