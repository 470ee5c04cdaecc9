import { CLOSEST_SEA_ZOOM } from '@domain/sea-conditions';
import type { ColouredLayer } from '@domain/sea-layers';
import { clamp } from '@domain/mercator';
import { useState } from 'react';

import { useEntitlement } from '@/features/account';
import { type ChartView, type Tile, tilesInView, type TileSource } from '@/shared/chart';
import { useNow } from '@/shared/hooks/useNow';

import { forecastTimes } from '../forecast-times';
import { fetchTiles, overlayOf } from '../service/tiles';
import { type FrameState, useFrame, wantedOf } from './useFrame';
import { useLayerChoice } from './useLayerChoice';
import { useSeaLink } from './useSeaLink';
import { type Timeline, useTimeline } from './useTimeline';

/** A phone reports a whole zoom a shade under or over. */
const ZOOM_SLACK = 0.01;

export interface SeaLayers {
  /** For the chart. */
  overlays: TileSource[];
  onViewChange: (view: ChartView) => void;
  /** What colours the sea. Depth does when it is on by itself. */
  coloured: ColouredLayer | null;
  colours: FrameState;
  /** Null while depth is off. */
  contours: FrameState | null;
  paused: boolean;
  timeline: Timeline;
}

export function useSeaLayers(inSight: boolean): SeaLayers {
  const { limits } = useEntitlement();
  const [choice] = useLayerChoice();
  const [tiles, setTiles] = useState<Tile[]>([]);
  const now = useNow(30_000);

  const { layer } = choice;
  const depth = choice.depth && limits.depth;
  const coloured = layer ?? (depth ? 'depth' : null);
  const link = useSeaLink(inSight && coloured !== null, now);
  const times = forecastTimes(limits, now);
  const timeline = useTimeline({
    times,
    now,
    mayPlay: inSight && layer !== null && !link.paused,
    async loadAhead(time, signal) {
      if (layer && link.live) await fetchTiles(wantedOf(layer, time, tiles, link), signal);
    },
  });

  const latest = times[times.length - 1];
  const colours = useFrame(coloured && wantedOf(coloured, times[timeline.step], tiles, link), link, latest);
  const contours = useFrame(depth ? wantedOf('contours', 0, tiles, link) : null, link, latest);

  return {
    overlays: [colours, contours].flatMap(({ shown }) => (shown ? overlayOf(shown) : [])),
    onViewChange: (view) =>
      setTiles(tilesInView(view, clamp(Math.floor(view.zoom + ZOOM_SLACK), 0, CLOSEST_SEA_ZOOM))),
    coloured,
    colours,
    contours: depth ? contours : null,
    paused: link.paused,
    timeline,
  };
}
