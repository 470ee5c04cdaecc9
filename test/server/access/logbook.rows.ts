import { randomUUID } from 'node:crypto';

import { rpc, sql } from '../../../dev/stack';
import { addPastTrips } from '../../../dev/stack/logbook';
import { SPOT } from '../../support/alerts';
import { SIGNED_IN } from './cast';

const newWaypoint = () => ({ id: randomUUID(), name: 'Reef', ...SPOT });
const section = (name, shows) => ({ args: () => ({ section: name }), shows, allowed: ['owner'] });

export async function prepare({ owner, links }) {
  const waypoint = newWaypoint();
  await rpc(owner, 'save_waypoint', { waypoint });
  const [tripId] = await addPastTrips(owner, [1]);
  await sql('update trips set contact_ids = $2 where id = $1', [tripId, Object.values(links)]);
  return { waypoint, tripId };
}

export const tables = {
  waypoints: { row: ({ waypoint }) => ({ id: waypoint.id }), readBy: [] },
};

export const rpcs = {
  read_logbook: [
    section('trips', ({ tripId }) => tripId),
    section('alerts', ({ sos }) => sos.id),
    section('waypoints', ({ waypoint }) => waypoint.id),
  ],
  logbook_track: { args: ({ tripId }) => ({ trip_id: tripId }), allowed: ['owner'] },
  save_waypoint: [
    { args: () => ({ waypoint: newWaypoint() }), allowed: SIGNED_IN },
    { args: ({ waypoint }) => ({ waypoint }), allowed: ['owner'] },
  ],
  delete_waypoint: { args: ({ waypoint }) => ({ waypoint_id: waypoint.id }), allowed: ['owner'] },
};
