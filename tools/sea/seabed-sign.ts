import { thinned } from '../../supabase/functions/_shared/sea/axis.ts';
import { boxAround } from '../../supabase/functions/_shared/sea/box.ts';
import { isOnLand } from '../../supabase/functions/_shared/sea/land.ts';
import { landIn } from './coastline';
import { isSeabed } from './read/quantities';
import type { Reading } from './read/reading';

const SOUNDINGS_A_SIDE = 5;

const spreadOver = (axis: Float64Array): number[] =>
  thinned(axis.length, Math.ceil(axis.length / SOUNDINGS_A_SIDE));

/** Surveys count up or down whatever their names say, so a seabed is held against the coast. */
export async function checkSeabedSign(reading: Reading, path: string): Promise<void> {
  const { quantity, variable, lats, lons } = reading;
  if (!isSeabed(quantity)) return;
  const down = quantity === 'depth' ? 1 : -1;
  let balance = 0;
  for (const row of spreadOver(lats)) {
    for (const column of spreadOver(lons)) {
      const [value] = await reading.read({
        steps: [0, 1],
        rows: [row, row + 1],
        columns: [column, column + 1],
      });
      const node = { lat: lats[row], lon: lons[column] };
      if (value && !isOnLand(await landIn(boxAround(node, 1)), node)) balance += down * value;
    }
  }
  if (balance < 0) {
    throw new Error(
      `In ${path}, ${variable} puts the seabed above the sea. If it is the seabed, set its attribute "positive" to "${down > 0 ? 'up' : 'down'}".`,
    );
  }
}
