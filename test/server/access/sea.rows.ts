import { randomUUID } from 'node:crypto';

import { sql } from '../../../dev/stack';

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
  sea_coverage: { allowed: ['operator'] },
  sea_catalogue: { args: () => ({ format: 0, fields: ['wind'], since: null, until: null }), allowed: [] },
  publish_sea_import: { args: () => ({ import_id: id }), allowed: [] },
};
