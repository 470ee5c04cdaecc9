import { randomUUID } from 'node:crypto';

import { sql } from '../../../dev/stack';
import { minutesAgo, SPOT } from '../../support/alerts';
import { SIGNED_IN } from './cast';

const id = randomUUID();

export async function prepare() {
  await sql(
    `insert into sea_grids (id, import_id, rank, format, field, name, demo, axes, layouts)
     values ($1, $1, 0, 0, 'wind', 'Unpublished', true, '{}', '[]')`,
    [id],
  );
}

export const cleanUp = () => sql(`delete from sea_grids where id = $1`, [id]);

export const tables = {
  sea_grids: { row: () => ({ id }), readBy: [] },
};

export const rpcs = {
  sea_access: { allowed: SIGNED_IN },
  sea_coverage: { allowed: ['operator'] },
  sea_catalogue: { args: () => ({ format: 0, fields: ['wind'], since: null, until: null }), allowed: [] },
  publish_sea_import: { args: () => ({ import_id: id }), allowed: [] },
};

export const functions = {
  'POST sea': [
    {
      path: () => 'sea/tile',
      body: () => ({ layer: 'wind', at: minutesAgo(0), z: 9, x: 0, y: 256 }),
      allowed: SIGNED_IN,
    },
    { path: () => 'sea/point', body: () => ({ ...SPOT, times: [minutesAgo(0)] }), allowed: SIGNED_IN },
  ],
};
