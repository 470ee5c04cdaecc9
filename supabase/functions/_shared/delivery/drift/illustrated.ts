import QuickLRU from 'quick-lru';

import { type DriftRun, driftRunSchema } from '../../domain/drift.ts';
import { drawBackdrop } from '../../domain/picture/backdrop.ts';
import { drawDrift } from '../../domain/picture/drift-picture.ts';
import { frameDrift, STILL_PIXELS_PER_POINT } from '../../domain/picture/frame.ts';
import { readerFormat } from '../../domain/reader-format.ts';
import { serviceClient } from '../../http/index.ts';
import { loadLand } from '../../sea/store.ts';
import type { Recipient } from '../notice.ts';

interface IllustratedDrift {
  drift: DriftRun;
  pictureFor(reader: Recipient): Uint8Array;
}

async function illustrate(id: string): Promise<IllustratedDrift> {
  const { data } = await serviceClient().from('drift_runs').select().eq('id', id).single().throwOnError();
  const drift = driftRunSchema.parse(data);
  const frame = frameDrift(drift);
  const land = await loadLand(serviceClient(), frame.box);
  const backdrop = drawBackdrop(frame, { encloses: 'land', pieces: [land] }, STILL_PIXELS_PER_POINT);
  const pictures: Record<string, Uint8Array> = {};
  return {
    drift,
    pictureFor: ({ language, time_zone }) =>
      (pictures[`${language} ${time_zone}`] ??= drawDrift(
        backdrop,
        drift,
        readerFormat(language, time_zone),
      ).png()),
  };
}

// A run never changes, so its recipients share one reading of it and one drawing of its coast.
const recent = new QuickLRU<string, Promise<IllustratedDrift>>({ maxSize: 2 });

export function illustratedDrift(id: string): Promise<IllustratedDrift> {
  const illustrated = recent.get(id) ?? illustrate(id);
  recent.set(id, illustrated);
  illustrated.catch(() => recent.delete(id));
  return illustrated;
}
