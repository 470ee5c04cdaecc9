import type { SupabaseClient } from '@supabase/supabase-js';

import { evenAxis } from '../../supabase/functions/_shared/sea/axis.ts';
import type { Box } from '../../supabase/functions/_shared/sea/box.ts';
import type { Field } from '../../supabase/functions/_shared/sea/fields.ts';
import { DAY_MS, HOUR_MS, lastOf } from '../../supabase/functions/_shared/sea/series.ts';
import { openSea } from '../../supabase/functions/_shared/sea/store.ts';
import { publish } from '../../tools/sea/publish';
import { removeGrids } from '../../tools/sea/remove';
import { formulaGrid } from './formula-grid';
import { distancesOffshore } from './offshore';
import { WEATHER } from './weather';

export const DEMO_AREA: Box = { south: 39, north: 45, west: -13, east: -7 };
const NODES_PER_DEGREE = 60;

/** Publishes generated data for the widest plan's window, marked DEMO, unless today's is already there. */
export async function publishDemoSea(db: SupabaseClient): Promise<void> {
  const today = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  // A day more either way covers the local days of any time zone.
  const [from, to] = [today - 8 * DAY_MS, today + 7 * DAY_MS];
  const earlier = (await openSea(db)).grids.filter((grid) => grid.demo);
  if (earlier.some(({ times }) => lastOf(times) === to)) return;

  const { south, north, west, east } = DEMO_AREA;
  const side = (north - south) * NODES_PER_DEGREE + 1;
  const distances = await distancesOffshore(DEMO_AREA, side);
  const grids = Object.entries(WEATHER).map(([field, weather]) =>
    formulaGrid(
      {
        field: field as Field,
        name: 'DEMO (generated, not a forecast)',
        demo: true,
        lats: evenAxis(south, north, weather.side),
        lons: evenAxis(west, east, weather.side),
        times: evenAxis(from, to, weather.stepHours ? (to - from) / (weather.stepHours * HOUR_MS) + 1 : 0),
      },
      (lat, lon, time) => {
        const km =
          distances[
            Math.round((lat - south) * NODES_PER_DEGREE) * side + Math.round((lon - west) * NODES_PER_DEGREE)
          ];
        return km > 0 || weather.coversLand ? weather.at({ lat, lon, km }, time / HOUR_MS) : [];
      },
    ),
  );
  await publish(db, grids);
  await removeGrids(
    db,
    earlier.map(({ id }) => id),
  );
}
