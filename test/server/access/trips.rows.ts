import { sql } from '../../../dev/stack';
import { reportedFix, tripReport } from '../../../dev/stack/trips';

export async function prepare({ owner, links }) {
  const [shared, unshared] = await sql(
    `insert into trips (user_id, contact_ids) values ($1, $2), ($1, '{}') returning id`,
    [owner.id, Object.values(links)],
  );
  await sql(`insert into fixes (trip_id, seq, lat, lon, recorded_at) values ($1, 1, 42, -9, now())`, [
    shared.id,
  ]);
  return { shared, unshared };
}

export const tables = {
  trips: [
    { row: ({ shared }) => shared, readBy: ['owner', 'active'] },
    { row: ({ unshared }) => unshared, readBy: ['owner'] },
  ],
  fixes: { row: ({ shared }) => ({ trip_id: shared.id }), readBy: ['owner', 'active'] },
};

export const rpcs = {
  report_trip: {
    args: ({ shared }) => tripReport(shared, [reportedFix(2, { lat: 42, lon: -9 })]),
    allowed: ['owner'],
  },
};
