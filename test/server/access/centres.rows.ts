import { sql } from '../../../dev/stack';
import { SIGNED_IN } from './cast';

export async function prepare() {
  await sql(`insert into rescue_centres (id, name, country, lat, lon, general_number, vhf_channel, region)
             values ('test-centre', 'Test centre', 'ES', 42, -9, '112', '16', '[]') on conflict do nothing`);
}

// While the table has a row, it replaces the bundled directory for every other test.
export const cleanUp = () => sql(`delete from rescue_centres`);

export const tables = {
  rescue_centres: { row: () => ({ id: 'test-centre' }), readBy: [] },
};

export const rpcs = {
  rescue_directory: { allowed: SIGNED_IN, shows: () => 'Test centre' },
  replace_rescue_centres: { args: () => ({ centres: [] }), allowed: [] },
};
