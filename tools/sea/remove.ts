import type { SupabaseClient } from '@supabase/supabase-js';

import {
  catalogueRowSchema,
  chunkPath,
  chunksOf,
  SEA_BUCKET,
} from '../../supabase/functions/_shared/sea/format.ts';
import { type Grid, ranges } from '../../supabase/functions/_shared/sea/grid.ts';
import { periodLeft } from '../../supabase/functions/_shared/sea/sampler.ts';
import { DAY_MS, lastOf } from '../../supabase/functions/_shared/sea/series.ts';
import { openSea } from '../../supabase/functions/_shared/sea/store.ts';
import { dataOf } from '../ops/server';

const REMOVALS_AT_ONCE = 500;

/** Hidden first and forgotten last, so that an interruption leaves neither holes nor unlisted chunks. */
export async function removeGrids(db: SupabaseClient, ids: string[]): Promise<void> {
  for (const id of ids) {
    const hidden = await db.from('sea_grids').update({ imported_at: null }).eq('id', id).select();
    const paths = catalogueRowSchema
      .array()
      .parse(dataOf(hidden, 'withdraw the sea data'))
      .flatMap(({ axes, layouts }) =>
        layouts.flatMap((layout) => chunksOf(axes, layout).map((block) => chunkPath(id, layout, block))),
      );
    for (const batch of ranges(paths.length, REMOVALS_AT_ONCE)) {
      dataOf(await db.storage.from(SEA_BUCKET).remove(paths.slice(...batch)), 'remove the sea data');
    }
    dataOf(await db.from('sea_grids').delete().eq('id', id), 'remove the sea data');
  }
}

/** Drops what ended before a time or was wholly replaced, and gives it. Also clears interrupted imports. */
export async function prune(db: SupabaseClient, before: number): Promise<Grid[]> {
  const yesterday = new Date(Date.now() - DAY_MS).toISOString();
  const abandoned = dataOf(
    await db.from('sea_grids').select('id').is('imported_at', null).lt('created_at', yesterday),
    'read the catalogue',
  );
  const { grids } = await openSea(db);
  const spent = grids.filter((grid, rank) => {
    const [from, to] = [grid.times[0], lastOf(grid.times)];
    return to < before || periodLeft(grid, grids.slice(0, rank), Math.max(from, before), to) === null;
  });
  await removeGrids(
    db,
    [...abandoned, ...spent].map(({ id }) => id),
  );
  return spent;
}
