import { isForecast, type SeaLayer } from '@domain/sea-layers';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { Tile } from '@/shared/chart';

import { missingTiles, type Wanted } from '../service/download';
import { nearestSavedFrame, type SavedFrame, savedFrame } from '../service/saved-frame';
import { fetchTiles, tileCache } from '../service/tiles';
import type { SeaLink } from './useSeaLink';

/** Every query that reads what is saved starts with this key. */
export const SAVED_SEA = 'saved-sea';
const RETRY_MS = 20_000;
const PROGRESS_MS = 700;

export interface FrameState {
  /** What is on the chart. With no signal it may be of another time than the one wanted. */
  shown: SavedFrame | null;
  loading: boolean;
  /** Nothing newer can be had for now, so the chart has only what was saved. */
  cutOff: boolean;
  error: Error | null;
}

export function wantedOf(layer: SeaLayer, time: number, tiles: Tile[], { editions }: SeaLink): Wanted {
  return isForecast(layer)
    ? { frame: { layer, time }, tiles, edition: editions?.forecast ?? '' }
    : { frame: { layer, time: 0 }, tiles, edition: editions?.seabed ?? '' };
}

/** Downloads what a view lacks of a frame, and tells what the phone holds of it. */
export function useFrame(wanted: Wanted | null, link: SeaLink, latest: number): FrameState {
  const { mayDownload } = link;
  // A change of key cancels the downloads under way.
  const download = useQuery({
    queryKey: [SAVED_SEA, 'download', wanted, mayDownload],
    queryFn: wanted && mayDownload ? ({ signal }) => fetchTiles(wanted, signal).then(() => null) : skipToken,
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
    gcTime: 0,
  });
  const cutOff = !link.live || download.errorUpdatedAt > download.dataUpdatedAt;
  const anyTime = cutOff || link.paused;

  const saved = useQuery({
    queryKey: [SAVED_SEA, 'frame', wanted, anyTime, latest, download.dataUpdatedAt, download.errorUpdatedAt],
    queryFn: wanted
      ? async () => ({
          frame: await (anyTime
            ? nearestSavedFrame(tileCache, wanted.frame, wanted.tiles, latest)
            : savedFrame(tileCache, wanted.frame, wanted.tiles)),
          lacking: (await missingTiles(tileCache, wanted)).length > 0,
        })
      : skipToken,
    // On a slow link, tiles show as they arrive.
    refetchInterval: download.isFetching && PROGRESS_MS,
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  const { frame, lacking = true } = saved.data ?? {};

  return {
    shown: frame && frame.layer === wanted?.frame.layer ? frame : null,
    loading: lacking && (download.isFetching || saved.isFetching),
    cutOff: cutOff || (link.paused && lacking),
    error: download.error ?? saved.error ?? link.error,
  };
}
