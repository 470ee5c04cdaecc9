import { thinned } from '../../supabase/functions/_shared/sea/axis.ts';
import { FIELD_WIDTHS } from '../../supabase/functions/_shared/sea/fields.ts';
import { chunksOf, type Layout } from '../../supabase/functions/_shared/sea/format.ts';
import {
  type Block,
  copyShared,
  type Grid,
  nodeCount,
  ranges,
  span,
  stepCount,
} from '../../supabase/functions/_shared/sea/grid.ts';
import { Scratch } from './scratch';

/** About how many nodes are read from a file at once. It bounds an import's memory. */
const NODES_AT_ONCE = 4_000_000;

export type SourceGrid = Omit<Grid, 'importedAt' | 'overviews'> & { stepsTogether?: number };

export interface Chunk {
  layout: Layout;
  block: Block;
  values: Float32Array<ArrayBuffer>;
}

/** Reads a grid once, in the order that suits its files, onto disk, where any order is cheap. */
async function spool(grid: SourceGrid, scratch: Scratch): Promise<void> {
  const [height, length] = [grid.lats.length, grid.lons.length];
  const line = length * FIELD_WIDTHS[grid.field];
  const lines = Math.ceil(NODES_AT_ONCE / length);
  const together = Math.min(grid.stepsTogether ?? 1, stepCount(grid), lines);
  const depth = together * Math.max(1, Math.floor(lines / height / together));
  for (const steps of ranges(stepCount(grid), depth)) {
    for (const rows of ranges(height, Math.ceil(lines / depth))) {
      const values = await grid.read({ steps, rows, columns: [0, length] }, 1);
      const size = span(rows) * line;
      for (let step = 0; step < span(steps); step++) {
        scratch.write(
          ((steps[0] + step) * height + rows[0]) * line,
          values.subarray(step * size, (step + 1) * size),
        );
      }
    }
  }
}

/** Whole rows of the overview that keeps each `every`th node. */
function readBand(grid: SourceGrid, scratch: Scratch, every: number, band: Block): Float32Array {
  const width = FIELD_WIDTHS[grid.field];
  const rows = thinned(grid.lats.length, every).slice(...band.rows);
  const columns = thinned(grid.lons.length, every);
  const line = new Float32Array(grid.lons.length * width);
  const values = new Float32Array(nodeCount(band) * width);
  let at = 0;
  for (let step = band.steps[0]; step < band.steps[1]; step++) {
    for (const row of rows) {
      scratch.read((step * grid.lats.length + row) * line.length, line);
      for (const column of columns) {
        for (let part = 0; part < width; part++) values[at++] = line[column * width + part];
      }
    }
  }
  return values;
}

export async function* cutChunks(grid: SourceGrid, layouts: Layout[]): AsyncGenerator<Chunk> {
  const width = FIELD_WIDTHS[grid.field];
  const scratch = new Scratch();
  try {
    await spool(grid, scratch);
    for (const layout of layouts) {
      const columns = [0, thinned(grid.lons.length, layout.every).length] as const;
      let band: Float32Array = new Float32Array();
      for (const block of chunksOf(grid, layout)) {
        if (block.columns[0] === 0) band = readBand(grid, scratch, layout.every, { ...block, columns });
        const values = new Float32Array(nodeCount(block) * width);
        copyShared(band, { ...block, columns }, values, block, width);
        yield { layout, block, values: values.every(Number.isNaN) ? Float32Array.of(NaN) : values };
      }
    }
  } finally {
    scratch.close();
  }
}
