import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { tilesInView } from '../projection';
import type { ChartView, Tile, TileSource } from '../types';

/** The platforms differ in which zoom they ask for, and enlarge a farther tile where one is missing. */
function tilesToShow(view: ChartView, { maxZoom }: TileSource): Tile[] {
  const z = Math.max(1, Math.min(maxZoom, Math.round(view.zoom)));
  return [...tilesInView(view, z - 1), ...tilesInView(view, z)];
}

/** Coarser and coarser tiles around the view, which stand in while the user drags or pinches. */
function surroundings(view: ChartView): Tile[] {
  const tiles: Tile[] = [];
  for (let z = Math.round(view.zoom) - 2; z >= 0; z -= 2) tiles.push(...tilesInView(view, z, 1));
  return tiles;
}

/**
 * The native map reads tiles from files, so this has the sources write those in view. It returns a
 * count that rises whenever the map should read them again.
 */
export function useTileFiles(sources: readonly TileSource[], view: ChartView | undefined): number {
  const [revision, setRevision] = useState(0);
  const shown = useRef(new Map<string, Set<string>>());

  const prepare = useEffectEvent((inSight: ChartView, signal: AbortSignal) => {
    const before = shown.current;
    shown.current = new Map();
    sources.forEach(async (source, index) => {
      const known = before.get(source.id) ?? new Set();
      shown.current.set(source.id, known);
      const loads = await Promise.allSettled(tilesToShow(inSight, source).map((tile) => source.load(tile)));
      const count = known.size;
      for (const load of loads) if (load.status === 'fulfilled' && load.value) known.add(load.value);
      if (known.size > count) setRevision((last) => last + 1);

      // Only the base is free to load ahead: overlays come over the network.
      if (index > 0) return;
      for (const tile of surroundings(inSight)) if (!signal.aborted) await source.load(tile);
    });
  });

  const ids = sources.map(({ id }) => id).join();
  useEffect(() => {
    if (!view) return;
    const leaving = new AbortController();
    prepare(view, leaving.signal);
    return () => leaving.abort();
  }, [ids, view]);

  return revision;
}
