import { sql } from '../../../dev/stack';

export async function prepare({ owner, links }) {
  const [shared, unshared] = await sql(
    `insert into trips (user_id, contact_ids) values ($1, $2), ($1, '{}') returning id`,
    [owner.id, Object.values(links)],
  );
  await sql(`insert into fixes (trip_id, lat, lon, recorded_at) values ($1, 42, -9, now())`, [shared.id]);
  return { shared, unshared };
}

export const tables = {
  trips: [
    { row: ({ shared }) => shared, readBy: ['owner', 'active'] },
    { row: ({ unshared }) => unshared, readBy: ['owner'] },
  ],
  fixes: { row: ({ shared }) => ({ trip_id: shared.id }), readBy: ['owner', 'active'] },
};
