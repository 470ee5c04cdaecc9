import { FIELD_WIDTHS } from '../../supabase/functions/_shared/sea/fields.ts';
import { type Grid, nodeCount } from '../../supabase/functions/_shared/sea/grid.ts';

/** A node's numbers, or none where it is missing. */
export type Formula = (lat: number, lon: number, time: number) => number[];

export function formulaGrid(
  grid: Pick<Grid, 'field' | 'lats' | 'lons' | 'times'> & Partial<Grid>,
  formula: Formula,
): Grid {
  const width = FIELD_WIDTHS[grid.field];
  return {
    name: 'Formula',
    importedAt: new Date().toISOString(),
    demo: false,
    overviews: [1],
    async read(block) {
      const values = new Float32Array(nodeCount(block) * width);
      let at = 0;
      for (let step = block.steps[0]; step < block.steps[1]; step++) {
        for (const lat of grid.lats.subarray(...block.rows)) {
          for (const lon of grid.lons.subarray(...block.columns)) {
            const numbers = formula(lat, lon, grid.times[step]);
            for (let part = 0; part < width; part++) values[at++] = numbers[part] ?? NaN;
          }
        }
      }
      return values;
    },
    ...grid,
  };
}
