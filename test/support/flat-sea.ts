import { formulaGrid } from '../../dev/sea/formula-grid';
import { serviceClient, sql } from '../../dev/stack';
import { evenAxis } from '../../supabase/functions/_shared/sea/axis.ts';
import { DAY_MS } from '../../supabase/functions/_shared/sea/series.ts';
import { publish } from '../../tools/sea/publish';
import { removeGrids } from '../../tools/sea/remove';

export const OPEN_WATER = { lat: -25, lon: -95 };
const name = 'Flat sea';

/** Publishes fields that have one value all round `OPEN_WATER`, for ten days either side of now. */
export function publishFlatSea(fields) {
  const today = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const grids = Object.entries(fields).map(([field, value]) => {
    const [lats, lons] = [OPEN_WATER.lat, OPEN_WATER.lon].map((middle) =>
      evenAxis(middle - 3, middle + 3, 7),
    );
    const times = evenAxis(today - 10 * DAY_MS, today + 10 * DAY_MS, field === 'depth' ? 0 : 21);
    return formulaGrid({ name, field, lats, lons, times }, () => value);
  });
  return publish(serviceClient(), grids);
}

export async function removeFlatSeas() {
  const rows = await sql('select id from sea_grids where name = $1', [name]);
  await removeGrids(
    serviceClient(),
    rows.map(({ id }) => id),
  );
}
