import {
  type Coords,
  type DoneCallback,
  GridLayer,
  type GridLayerOptions,
  type Map as LeafletMap,
} from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

import type { TileSource } from '../types';

/** Tiles are canvases and not images, so that they can still be captured once their URLs are revoked. */
class SourceLayer extends GridLayer {
  constructor(
    private readonly source: Pick<TileSource, 'load' | 'tileSize'>,
    options: GridLayerOptions,
  ) {
    super(options);
  }

  protected createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = this.source.tileSize;
    this.draw(canvas, coords).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }

  private async draw(canvas: HTMLCanvasElement, { z, x, y }: Coords): Promise<void> {
    const url = await this.source.load({ z, x, y });
    if (!url) return;
    const image = new Image();
    image.src = url;
    await image.decode().finally(() => URL.revokeObjectURL(url));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  }
}

interface Props extends TileSource {
  map: LeafletMap;
  level: number;
}

export function Tiles({ map, level, id, maxZoom, tileSize, load }: Props): null {
  const loadLatest = useEffectEvent(load);
  useEffect(() => {
    const layer = new SourceLayer(
      { tileSize, load: (tile) => loadLatest(tile) },
      { zIndex: level, maxNativeZoom: maxZoom, updateWhenIdle: false },
    ).addTo(map);
    return () => void layer.remove();
  }, [map, level, id, maxZoom, tileSize]);
  return null;
}
