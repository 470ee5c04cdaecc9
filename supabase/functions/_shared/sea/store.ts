import type { SupabaseClient } from '@supabase/supabase-js';
import QuickLRU from 'quick-lru';
import { z } from 'zod';

import type { Box } from './box.ts';
import { cellName, coastCellsOf, decodeLand, gatherLand } from './coast-cells.ts';
import { type Field, FIELD_WIDTHS, FIELDS } from './fields.ts';
import {
  catalogueRowSchema,
  CHUNK_NODES,
  chunkPath,
  chunksOf,
  coastPath,
  SEA_BUCKET,
  SEA_FORMAT,
} from './format.ts';
import { type Block, copyShared, type Grid, nodeCount, type Sea } from './grid.ts';
import type { Land } from './land.ts';
import { DAY_MS } from './series.ts';

const publishedSchema = catalogueRowSchema.extend({ imported_at: z.string() });
type Published = z.infer<typeof publishedSchema>;

export interface StoredSea extends Sea {
  grids: (Grid & { id: string })[];
}

// A stored object never changes. Full, these hold about 100 MB of a function's 256.
const chunks = new QuickLRU<string, Promise<Float32Array>>({ maxSize: 160 });
const coasts = new QuickLRU<string, Promise<Land>>({ maxSize: 64 });

function download<T>(
  db: SupabaseClient,
  cache: QuickLRU<string, Promise<T>>,
  path: string,
  decode: (bytes: ArrayBuffer) => T,
): Promise<T> {
  const fetchObject = async (): Promise<T> => {
    try {
      const { data, error } = await db.storage.from(SEA_BUCKET).download(path);
      if (error) throw error;
      return decode(await data.arrayBuffer());
    } catch (cause) {
      cache.delete(path);
      throw new Error(`Storage did not give the sea data at ${path}`, { cause });
    }
  };
  const object = cache.get(path) ?? fetchObject();
  cache.set(path, object);
  return object;
}

/** A request costs about as much as moving a full chunk. */
function costOf(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + CHUNK_NODES + nodeCount(block), 0);
}

async function readBlock(
  db: SupabaseClient,
  row: Published,
  block: Block,
  every: number,
): Promise<Float32Array> {
  const [{ layout, blocks }] = row.layouts
    .filter((each) => each.every === every)
    .map((each) => ({ layout: each, blocks: chunksOf(row.axes, each, block) }))
    .sort((one, other) => costOf(one.blocks) - costOf(other.blocks));
  const width = FIELD_WIDTHS[row.field];
  const values = new Float32Array(nodeCount(block) * width).fill(NaN);
  await Promise.all(
    blocks.map(async (chunk) => {
      const stored = await download(
        db,
        chunks,
        chunkPath(row.id, layout, chunk),
        (bytes) => new Float32Array(bytes),
      );
      if (stored.length === nodeCount(chunk) * width) copyShared(stored, chunk, values, block, width);
    }),
  );
  return values;
}

/** The published grids of some fields around a period: by default all of them. */
export async function openSea(
  db: SupabaseClient,
  { fields = FIELDS, from, to }: { fields?: readonly Field[]; from?: number; to?: number } = {},
): Promise<StoredSea> {
  // A day more either way finds an import that ends just before the period and joins another.
  const { data } = await db
    .rpc('sea_catalogue', {
      format: SEA_FORMAT,
      fields,
      since: from === undefined ? null : new Date(from - DAY_MS).toISOString(),
      until: to === undefined ? null : new Date(to + DAY_MS).toISOString(),
    })
    .throwOnError();
  const grids = z
    .array(publishedSchema)
    .parse(data)
    .map((row) => ({
      ...row.axes,
      id: row.id,
      field: row.field,
      name: row.name,
      demo: row.demo,
      importedAt: new Date(row.imported_at).toISOString(),
      overviews: row.layouts.map((layout) => layout.every),
      read: (block: Block, every: number) => readBlock(db, row, block, every),
    }));
  const published = coastCellsOf(grids);
  const landOfCell = async (cell: Box): Promise<Land> =>
    published.has(cellName(cell)) ? await download(db, coasts, coastPath(cell), decodeLand) : [];
  return { grids, land: (box) => gatherLand(box, landOfCell) };
}

/** The land in a box, wherever an import has ever been: the coast stays when its data is pruned. */
export function loadLand(db: SupabaseClient, box: Box): Promise<Land> {
  return gatherLand(box, async (cell) => {
    const path = coastPath(cell);
    const isStored = coasts.has(path) || (await db.storage.from(SEA_BUCKET).exists(path)).data;
    return isStored ? download(db, coasts, path, decodeLand) : [];
  });
}
