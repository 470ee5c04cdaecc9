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
 * The native map reads tiles from files, so this has the base write those in view. It returns a count
 * that rises whenever the map should read them again.
 */
export function useTileFiles(base: TileSource, view: ChartView | undefined): number {
  const [revision, setRevision] = useState(0);
  const shown = useRef(new Set<string>());

  const prepare = useEffectEvent(async (inSight: ChartView, signal: AbortSignal) => {
    const files = await Promise.all(tilesToShow(inSight, base).map(base.load));
    const count = shown.current.size;
    for (const file of files) if (file) shown.current.add(file);
    if (shown.current.size > count) setRevision((last) => last + 1);
    for (const tile of surroundings(inSight)) if (!signal.aborted) await base.load(tile);
  });

  useEffect(() => {
    if (!view) return;
    const leaving = new AbortController();
    void prepare(view, leaving.signal);
    return () => leaving.abort();
  }, [base.version, view]);

  return revision;
}
