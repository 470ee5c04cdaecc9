import { setSail } from '../../support/watch';

export async function prepare({ owner, pending, active, revoked }) {
  return { trip: await setSail(owner, [pending.email, active.email, revoked.email]) };
}

export const rpcs = {
  watched_mariners: { allowed: ['active'], shows: ({ trip }) => trip.id },
  watch_trip: { args: ({ trip }) => ({ trip_id: trip.id }), allowed: ['active'] },
};
