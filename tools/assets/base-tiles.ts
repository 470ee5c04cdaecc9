import GeoJSONVT from 'geojson-vt';

import { CLOSEST_PACK_ZOOM, PACK_EXTENTS, writePack } from '@/shared/chart/base/pack';

import { loadSeas } from '../seas';

/** Cuts the outline of the seas into tiles, simplified at the far zooms to what can be seen. */
export function baseTileFiles(): Record<string, Uint8Array> {
  const seas = loadSeas();
  return Object.fromEntries(
    Object.entries(PACK_EXTENTS).map(([zoom, extent]) => {
      // The buffer puts the edges that cutting makes out of sight. Nothing is simplified at `maxZoom`.
      const tiles = new GeoJSONVT(seas, { extent, buffer: extent / 128, tolerance: 2, maxZoom: CLOSEST_PACK_ZOOM });
      const pack = writePack(Number(zoom), ({ z, x, y }) =>
        (tiles.getTileRaw(z, x, y)?.features ?? []).flatMap((sea) => (sea.type === 3 ? sea.geometry : [])),
      );
      return [`chart/zoom${zoom}.pack`, pack];
    }),
  );
}
