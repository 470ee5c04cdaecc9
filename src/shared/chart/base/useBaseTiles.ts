import { useEffect, useState } from 'react';

import { MAX_ZOOM } from '../projection';
import type { TileSource } from '../types';
import { BASE_TILE_PIXELS } from './paint';
import { baseFolder, loadBaseTile } from './source';

const RETRY_MS = 10_000;

/** Sea and land. A chart without them looks like open water, so a failure is reported and tried again. */
export function useBaseTiles(): { source: TileSource; failed: boolean } {
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();
  const failed = failedAttempt === attempt;

  useEffect(() => {
    if (!failed) return;
    const timer = setTimeout(() => setAttempt((count) => count + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [failed]);

  const source: TileSource = {
    id: 'base',
    version: attempt,
    maxZoom: MAX_ZOOM,
    tileSize: BASE_TILE_PIXELS,
    folder: baseFolder(),
    load: (tile) =>
      loadBaseTile(tile).catch(() => {
        setFailedAttempt(attempt);
        return null;
      }),
  };
  return { source, failed };
}
