import {
  type Coords,
  type DoneCallback,
  GridLayer,
  type GridLayerOptions,
  type Map as LeafletMap,
} from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

import { warn } from '@/shared/warn';

import { withStandIns } from '../projection';
import type { Tile, TileSource } from '../types';

/** Tiles are canvases and not images, so that they can still be captured once their URLs are revoked. */
class SourceLayer extends GridLayer {
  /** Each canvas with its latest request, so that a slower, earlier one cannot paint over it. */
  private readonly requests = new Map<HTMLCanvasElement, Tile>();

  constructor(
    private readonly source: Pick<TileSource, 'load' | 'tileSize'>,
    options: GridLayerOptions,
  ) {
    super(options);
    this.on('tileunload', ({ tile }) => this.requests.delete(tile as unknown as HTMLCanvasElement));
  }

  /** Unlike `redraw`, leaves each picture until the next is ready, so playback does not flicker. */
  repaint(): void {
    for (const [canvas, tile] of this.requests) void this.paint(canvas, tile);
  }

  protected createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = this.source.tileSize;
    void this.paint(canvas, coords).then(() => done(undefined, canvas));
    return canvas;
  }

  private async paint(canvas: HTMLCanvasElement, { z, x, y }: Tile): Promise<void> {
    const request = { z, x, y };
    this.requests.set(canvas, request);
    const found = await this.find(request).catch(warn('A tile could not be read'));
    if (this.requests.get(canvas) !== request) return;
    const { width } = canvas;
    const context = canvas.getContext('2d');
    context?.clearRect(0, 0, width, width);
    if (!found) return;
    const { image, scale } = found;
    context?.drawImage(image, -(x % scale) * width, -(y % scale) * width, scale * width, scale * width);
  }

  private async find(tile: Tile): Promise<{ image: HTMLImageElement; scale: number } | null> {
    for (const each of withStandIns(tile)) {
      const url = await this.source.load(each);
      if (!url) continue;
      const image = new Image();
      image.src = url;
      await image.decode().finally(() => URL.revokeObjectURL(url));
      return { image, scale: 2 ** (tile.z - each.z) };
    }
    return null;
  }
}

interface Props extends TileSource {
  map: LeafletMap;
  level: number;
}

export function Tiles({ map, level, id, version, maxZoom, tileSize, load }: Props): null {
  const loadLatest = useEffectEvent(load);
  const layer = useRef<SourceLayer>(null);
  useEffect(() => layer.current?.repaint(), [version]);
  useEffect(() => {
    const added = new SourceLayer(
      { tileSize, load: (tile) => loadLatest(tile) },
      { className: `chart-tiles-${id}`, zIndex: level, maxNativeZoom: maxZoom, updateWhenIdle: false },
    ).addTo(map);
    layer.current = added;
    return () => void added.remove();
  }, [map, level, id, maxZoom, tileSize]);
  return null;
}
