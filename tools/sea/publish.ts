import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import type { SupabaseClient } from '@supabase/supabase-js';
import pMap from 'p-map';

import { ON_NODE } from '../../supabase/functions/_shared/sea/axis.ts';
import { coastCellsOf, encodeLand } from '../../supabase/functions/_shared/sea/coast-cells.ts';
import {
  chunkPath,
  chunksOf,
  COAST_FOLDER,
  coastPath,
  layoutsFor,
  packAxis,
  SEA_BUCKET,
  SEA_FORMAT,
} from '../../supabase/functions/_shared/sea/format.ts';
import { dataOf, type Reply } from '../ops/server';
import { cutChunks, type SourceGrid } from './chunks';
import { landOfCell } from './coastline';
import { removeGrids } from './remove';

const UPLOADS_AT_ONCE = 8;
/** An import makes thousands of requests, and should outlive a dropped connection. */
const RETRY_PAUSES_MS = [200, 1000, 4000];

/** Repeats an idempotent request after each of `RETRY_PAUSES_MS` until it succeeds. `action` names it in the error. */
async function sendWithRetries(
  action: string,
  sendRequest: () => PromiseLike<Reply<unknown>>,
): Promise<void> {
  for (const pauseMs of RETRY_PAUSES_MS) {
    const { error } = await sendRequest();
    if (!error) return;
    await pause(pauseMs);
  }
  dataOf(await sendRequest(), action);
}

const isoOrNull = (time: number | undefined): string | null =>
  time === undefined ? null : new Date(time).toISOString();

function catalogueEntry(grid: SourceGrid): object {
  const { field, name, demo, lats, lons, times } = grid;
  return {
    format: SEA_FORMAT,
    field,
    name,
    demo,
    axes: { lats: packAxis(lats, ON_NODE / 2), lons: packAxis(lons, ON_NODE / 2), times: packAxis(times, 0) },
    layouts: layoutsFor(grid),
    starts_at: isoOrNull(times.at(0)),
    ends_at: isoOrNull(times.at(-1)),
  };
}

async function upload(
  db: SupabaseClient,
  grids: SourceGrid[],
  ids: string[],
  onProgress: (part: number) => void,
): Promise<void> {
  const bucket = db.storage.from(SEA_BUCKET);
  const cells = coastCellsOf(grids);
  for (const { name } of dataOf<{ name: string }[]>(
    await bucket.list(COAST_FOLDER, { limit: 1000 }),
    'list the stored coast',
  ))
    cells.delete(name);

  async function* objects(): AsyncGenerator<[string, ArrayBuffer]> {
    for (const [rank, grid] of grids.entries()) {
      for await (const { layout, block, values } of cutChunks(grid, layoutsFor(grid))) {
        yield [chunkPath(ids[rank], layout, block), values.buffer];
      }
    }
    for (const cell of cells.values()) yield [coastPath(cell), encodeLand(landOfCell(cell)).buffer];
  }

  const total =
    cells.size + grids.flatMap((grid) => layoutsFor(grid).flatMap((layout) => chunksOf(grid, layout))).length;
  const started: Promise<unknown>[] = [];
  let done = 0;
  const store = async ([path, bytes]: [string, ArrayBuffer]): Promise<void> => {
    const stored = sendWithRetries('store the sea data', () =>
      bucket.upload(path, bytes, { contentType: 'application/octet-stream', upsert: true }),
    );
    started.push(stored);
    await stored;
    onProgress(++done / total);
  };
  try {
    await pMap(objects(), store, { concurrency: UPLOADS_AT_ONCE });
  } finally {
    // After a failure, nothing may arrive once the clearing up has begun.
    await Promise.allSettled(started);
  }
}

/** Stores grids with their area's coast. Readers see none of them until one statement shows them all. */
export async function publish(
  db: SupabaseClient,
  grids: SourceGrid[],
  onProgress: (part: number) => void = () => undefined,
): Promise<void> {
  const import_id = randomUUID();
  const ids = grids.map(() => randomUUID());
  const rows = grids.map((grid, rank) => ({ ...catalogueEntry(grid), id: ids[rank], import_id, rank }));
  await sendWithRetries('start the import', () => db.from('sea_grids').upsert(rows));
  try {
    await upload(db, grids, ids, onProgress);
    await sendWithRetries('publish the import', () => db.rpc('publish_sea_import', { import_id }));
  } catch (error) {
    await removeGrids(db, ids).catch(() =>
      console.error('Run "sea prune" tomorrow to clear what was uploaded.'),
    );
    throw error;
  }
}
