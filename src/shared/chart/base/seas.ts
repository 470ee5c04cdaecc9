import { latitudeAt } from '@domain/mercator';

import { tilesInView } from '../projection';
import type { ChartView } from '../types';
import { PACK_EXTENTS, packedTileOf, readRings } from './pack';
import { openPack } from './packs';

/** The sea's outline in each tile that a view touches, as rings of lon, lat, lon, lat… in the view's longitudes. */
export async function seasInView(view: Omit<ChartView, 'zoom'>): Promise<Float64Array[][]> {
  const zoom = Math.ceil(Math.log2(360 / (view.east - view.west)));
  const { z } = packedTileOf({ z: Math.max(0, zoom), x: 0, y: 0 });
  const pack = await openPack(z);
  return tilesInView({ ...view, zoom }, z).map((tile) => {
    const world = (tiles: number, units: number): number => (tiles + units / PACK_EXTENTS[z]) / 2 ** z;
    const middle = (view.west + view.east) / 2 / 360 + 0.5;
    const turns = Math.round(middle - world(tile.x + 0.5, 0));
    return readRings(pack, tile).map((ring) =>
      Float64Array.from(ring, (units, at) =>
        at % 2 ? latitudeAt(world(tile.y, units)) : (world(tile.x, units) + turns - 0.5) * 360,
      ),
    );
  });
}
