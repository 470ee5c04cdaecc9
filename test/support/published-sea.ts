import { serviceClient, sql } from '../../dev/stack';
import { removeGrids } from '../../tools/sea/remove';

export async function removeSeaData() {
  const rows = await sql('select id from sea_grids');
  await removeGrids(
    serviceClient(),
    rows.map(({ id }) => id),
  );
}
