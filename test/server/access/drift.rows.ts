import { randomUUID } from 'node:crypto';

import { serviceClient } from '../../../dev/stack';
import { minutesAgo, SPOT } from '../../support/alerts';
import { SIGNED_IN } from './cast';

const driftRequest = (changes = {}) => ({
  id: randomUUID(),
  start_lat: SPOT.lat,
  start_lon: SPOT.lon,
  start_at: minutesAgo(0),
  object_type: 'person',
  hours: 6,
  ...changes,
});

const RESULT = {
  outcome: 'no_data',
  path: [],
  areas: [],
  search_area: [],
  area_cut_short: false,
  data: [],
  demo: true,
};

async function storedFor({ id }) {
  const request = driftRequest();
  await serviceClient()
    .rpc('store_drift', { run: { ...request, ...RESULT, owner_id: id } })
    .throwOnError();
  return request;
}

export async function prepare({ owner, operator }) {
  return { ownDrift: await storedFor(owner), rescueDrift: await storedFor(operator) };
}

export const tables = {
  drift_runs: [
    { row: ({ ownDrift }) => ({ id: ownDrift.id }), readBy: ['owner'] },
    { row: ({ rescueDrift }) => ({ id: rescueDrift.id }), readBy: ['operator'] },
  ],
};

export const rpcs = {
  check_drift: [
    { args: () => ({ request: driftRequest() }), allowed: SIGNED_IN },
    { args: ({ ownDrift }) => ({ request: ownDrift }), allowed: ['owner'] },
    { args: ({ sos }) => ({ request: driftRequest({ alert_id: sos.id }) }), allowed: ['operator'] },
  ],
  store_drift: {
    args: (_cast, caller) => ({ run: { ...driftRequest(), ...RESULT, owner_id: caller.id } }),
    allowed: [],
  },
};

export const functions = {
  // A repeated request answers with the stored run, so this needs no sea data.
  'POST drift': { body: ({ ownDrift }) => ownDrift, allowed: ['owner'] },
};
