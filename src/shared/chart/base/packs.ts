/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset where it is required. */
import { readBundledFile } from '@/shared/device/files';

import type { PackZoom } from './pack';

const FILES: Record<PackZoom, () => number> = {
  0: () => require('@assets/chart/zoom0.pack'),
  2: () => require('@assets/chart/zoom2.pack'),
  4: () => require('@assets/chart/zoom4.pack'),
  6: () => require('@assets/chart/zoom6.pack'),
  8: () => require('@assets/chart/zoom8.pack'),
};
const opened = new Map<PackZoom, Promise<Uint8Array>>();

/** Reads a pack once. A failed read is forgotten, so that the next call tries again. */
export function openPack(zoom: PackZoom): Promise<Uint8Array> {
  let pack = opened.get(zoom);
  if (!pack) {
    pack = readBundledFile(FILES[zoom]());
    opened.set(zoom, pack);
    pack.catch(() => opened.delete(zoom));
  }
  return pack;
}

export function openAllPacks(): void {
  for (const zoom of Object.keys(FILES)) void openPack(Number(zoom) as PackZoom);
}
